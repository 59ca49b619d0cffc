import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import ListFilters from "../../components/list/ListFilters";
import QueryList from "../../components/list/QueryList";
import EmptyView from "../../components/ui/EmptyView";
import FilterChips from "../../components/ui/FilterChips";
import FloatingButton from "../../components/ui/FloatingButton";
import { HUNT_STATUS_BADGES } from "../../components/ui/huntBadges";
import Screen from "../../components/ui/Screen";
import SearchBox from "../../components/ui/SearchBox";
import { isManager, useProfile } from "../../context/ProfileContext";
import { useAutoRefetch } from "../../hooks/useAutoRefetch";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import type {
  HuntResponse,
  HuntStatus,
  ListHuntsApiArg,
} from "../../services/data/generatedApi";
import { createPagedQuery } from "../../services/data/pagedQuery";
import { buildOptions } from "../../utils/options";
import HuntCard from "./components/HuntCard";
import RejectedChallengesNotice from "./components/RejectedChallengesNotice";

const useHuntPages = createPagedQuery<HuntResponse, ListHuntsApiArg>({
  name: "listHuntPages",
  tags: ["hunts"],
  buildRequest: (params) => ({ url: "/hunts", params }),
});

const STATUS_OPTIONS = [
  { value: undefined, label: "All" },
  ...buildOptions(HUNT_STATUS_BADGES),
];

const EMPTY_VIEWS = {
  filtered: (
    <EmptyView
      icon="search"
      title="No hunts match"
      message="Try another search or status."
    />
  ),
  manager: (
    <EmptyView
      icon="map-outline"
      title="No hunts yet — create your first hunt"
      message="Tap New, then add stops and challenges."
    />
  ),
  onSite: (
    <EmptyView
      icon="map-outline"
      title="No hunts assigned"
      message="Your hunts appear here once an Operator sets them up."
    />
  ),
};

export default function HuntsScreen() {
  const navigation = useNavigation();
  const canManage = isManager(useProfile().role);
  const [status, setStatus] = useState<HuntStatus>();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const hunts = useHuntPages({ status: status && [status], search });
  useAutoRefetch(hunts.refetch);
  const roleEmptyView = canManage ? EMPTY_VIEWS.manager : EMPTY_VIEWS.onSite;

  return (
    <Screen
      title={canManage ? "Hunts" : "My Hunts"}
      subtitle={canManage ? "Build and run" : "On site"}
    >
      <ListFilters>
        <SearchBox
          label="Search hunts"
          value={searchText}
          onChange={setSearchText}
        />
        <FilterChips
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      </ListFilters>
      <QueryList
        query={hunts}
        header={canManage ? <RejectedChallengesNotice /> : undefined}
        renderItem={(hunt) => <HuntCard hunt={hunt} />}
        emptyView={status || search ? EMPTY_VIEWS.filtered : roleEmptyView}
      />
      {canManage && (
        <FloatingButton
          label="New"
          icon="add"
          onPress={() => navigation.navigate("HuntEditor")}
        />
      )}
    </Screen>
  );
}
