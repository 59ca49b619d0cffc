import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import QueryList from "../../../components/list/QueryList";
import EmptyView from "../../../components/ui/EmptyView";
import FilterChips from "../../../components/ui/FilterChips";
import SearchBox from "../../../components/ui/SearchBox";
import { useProfile } from "../../../context/ProfileContext";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import {
  useGetInactivityQuery,
  type HuntResponse,
  type ParticipantResponse,
} from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { spacing } from "../../../theme/metrics";
import { formatNumber } from "../../../utils/numbers";
import {
  buildRankingEntries,
  canModerateHunt,
  createNameMatcher,
  type TrackedStop,
} from "../trackerRules";
import { useLiveRefetch } from "../useLiveRefetch";
import OverviewCard from "./OverviewCard";
import RankingRow from "./RankingRow";
import WrongAnswers from "./WrongAnswers";

type Props = {
  hunt: HuntResponse;
  stops: TrackedStop[];
  ranking: ParticipantResponse[];
  huntRevision: number;
  onRefresh: () => unknown;
};

type Filter = "all" | "inactive";

const EMPTY_VIEWS = {
  all: (
    <EmptyView
      icon="people-outline"
      title="Nobody has joined yet"
      message="Participants appear here as they enter their unlock codes."
    />
  ),
  inactive: (
    <EmptyView
      icon="checkmark-done"
      title="Nobody is stuck"
      message="Participants appear here when they stop making progress."
    />
  ),
  search: (
    <EmptyView
      icon="search"
      title="No participants match"
      message="Try another name or filter."
    />
  ),
};

export default function RankingTab({
  hunt,
  stops,
  ranking,
  huntRevision,
  onRefresh,
}: Props) {
  const canModerate = canModerateHunt(hunt, useProfile().role);
  const inactivityQuery = useGetInactivityQuery({ huntId: hunt.id });
  useLiveRefetch(inactivityQuery, huntRevision);
  const inactivity = inactivityQuery.currentData;
  const [filter, setFilter] = useState<Filter>("all");
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const matchesName = useMemo(() => createNameMatcher(search), [search]);

  const allEntries = buildRankingEntries(ranking, inactivity);
  const inactiveEntries = allEntries.filter((entry) => entry.isInactive);
  const items = (filter === "all" ? allEntries : inactiveEntries).filter(
    ({ participant }) => matchesName(participant.displayName),
  );

  const header = (
    <View style={[layout.stack, styles.header]}>
      <SearchBox
        label="Search participants"
        value={searchText}
        onChange={setSearchText}
      />
      {/* Hidden during a search, so that the results fit above the keyboard. */}
      <View style={search === "" ? layout.stack : styles.hidden}>
        <OverviewCard
          hunt={hunt}
          stops={stops}
          participantCount={ranking.length}
          finisherCount={ranking.filter((item) => item.finishedAt).length}
        />
        {canModerate && (
          <WrongAnswers huntId={hunt.id} huntRevision={huntRevision} />
        )}
      </View>
      {inactivity && ranking.length > 0 && (
        <FilterChips<Filter>
          label="Participants"
          options={[
            { value: "all", label: "Everyone" },
            {
              value: "inactive",
              label: `Inactive ${inactivity.thresholdMinutes}+ min (${formatNumber(inactiveEntries.length)})`,
            },
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
    </View>
  );

  return (
    <QueryList
      query={{ currentData: { items }, isFetching: false, refetch: onRefresh }}
      header={header}
      emptyView={EMPTY_VIEWS[search === "" ? filter : "search"]}
      renderItem={({ participant, rank, isInactive }) => (
        <RankingRow
          participant={participant}
          rank={rank}
          isInactive={isInactive}
          stopCount={stops.length}
          timezone={hunt.timezone}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  hidden: { display: "none" },
});
