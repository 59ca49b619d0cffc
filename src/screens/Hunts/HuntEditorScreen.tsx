import { skipToken } from "@reduxjs/toolkit/query/react";
import EmptyView from "../../components/ui/EmptyView";
import LoadingScreen from "../../components/ui/LoadingScreen";
import Screen from "../../components/ui/Screen";
import { useProfile } from "../../context/ProfileContext";
import {
  useGetHuntQuery,
  useListLocationsQuery,
} from "../../services/data/generatedApi";
import type { StackScreenProps } from "../../types/routes";
import HuntForm from "./components/HuntForm";

export default function HuntEditorScreen({
  route,
  navigation,
}: StackScreenProps<"HuntEditor">) {
  const isDirector = useProfile().role === "director";
  const locations = useListLocationsQuery();
  const hunt = useGetHuntQuery(route.params ?? skipToken);
  const title = route.params ? "Edit hunt" : "New hunt";

  if (!locations.currentData) {
    return <LoadingScreen title={title} query={locations} />;
  }
  if (route.params && !hunt.currentData) {
    return <LoadingScreen title={title} query={hunt} />;
  }
  if (locations.currentData.items.length === 0) {
    return (
      <Screen title={title}>
        <EmptyView
          icon="location-outline"
          title="A hunt needs a location"
          message={
            isDirector
              ? "Add the place where your hunts run."
              : "Ask a Director to give you a location."
          }
          action={
            isDirector
              ? {
                  label: "Add location",
                  icon: "add",
                  onPress: () => navigation.navigate("LocationEditor"),
                }
              : undefined
          }
        />
      </Screen>
    );
  }
  return (
    <HuntForm
      title={title}
      hunt={hunt.currentData}
      locations={locations.currentData.items}
    />
  );
}
