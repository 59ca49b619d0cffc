import { skipToken } from "@reduxjs/toolkit/query/react";
import LoadingScreen from "../../components/ui/LoadingScreen";
import {
  useGetStaffMemberQuery,
  useListLocationsQuery,
} from "../../services/data/generatedApi";
import type { StackScreenProps } from "../../types/routes";
import StaffForm from "./components/StaffForm";

export default function StaffEditorScreen({
  route,
}: StackScreenProps<"StaffEditor">) {
  const locations = useListLocationsQuery();
  const member = useGetStaffMemberQuery(route.params ?? skipToken);
  const title = route.params ? "Staff member" : "Invite staff";

  if (route.params && !member.currentData) {
    return <LoadingScreen title={title} query={member} />;
  }
  if (!locations.currentData) {
    return <LoadingScreen title={title} query={locations} />;
  }
  return (
    <StaffForm
      title={title}
      member={member.currentData}
      locations={locations.currentData.items}
    />
  );
}
