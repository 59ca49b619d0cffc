import { useState } from "react";
import ListFilters from "../../components/list/ListFilters";
import QueryList from "../../components/list/QueryList";
import EmptyView from "../../components/ui/EmptyView";
import FilterChips from "../../components/ui/FilterChips";
import FloatingButton from "../../components/ui/FloatingButton";
import Screen from "../../components/ui/Screen";
import SearchBox from "../../components/ui/SearchBox";
import SegmentedControl from "../../components/ui/SegmentedControl";
import { useAutoRefetch } from "../../hooks/useAutoRefetch";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useStaffPages } from "../../hooks/useStaffPages";
import type { StaffRole, StaffStatus } from "../../services/data/generatedApi";
import type { StackScreenProps } from "../../types/routes";
import { buildOptions } from "../../utils/options";
import { STAFF_ROLES } from "../../services/data/staffRoles";
import StaffCard from "./components/StaffCard";
import { STAFF_STATUSES } from "./staffRules";

const ROLE_OPTIONS = [
  { value: undefined, label: "All" },
  ...buildOptions(STAFF_ROLES),
];
const STATUS_OPTIONS = [
  { value: undefined, label: "Any" },
  ...buildOptions(STAFF_STATUSES),
];

export default function StaffScreen({ navigation }: StackScreenProps<"Staff">) {
  const [role, setRole] = useState<StaffRole>();
  const [status, setStatus] = useState<StaffStatus>();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const staff = useStaffPages({ role, status, search });
  useAutoRefetch(staff.refetch);

  return (
    <Screen title="Staff" subtitle="Roles and access">
      <ListFilters>
        <SearchBox
          label="Search name or email"
          value={searchText}
          onChange={setSearchText}
        />
        <FilterChips
          label="Role"
          options={ROLE_OPTIONS}
          value={role}
          onChange={setRole}
        />
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      </ListFilters>
      <QueryList
        query={staff}
        renderItem={(member) => <StaffCard member={member} />}
        emptyView={
          <EmptyView
            icon="search"
            title="No staff match"
            message="Try another search, role or status."
          />
        }
      />
      <FloatingButton
        label="Invite"
        icon="person-add"
        onPress={() => navigation.navigate("StaffEditor")}
      />
    </Screen>
  );
}
