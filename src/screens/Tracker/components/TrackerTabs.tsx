import { useMemo, useState } from "react";
import ListFilters from "../../../components/list/ListFilters";
import SegmentedControl from "../../../components/ui/SegmentedControl";
import {
  useListStopProgressQuery,
  type HuntResponse,
  type ParticipantResponse,
  type StopResponse,
} from "../../../services/data/generatedApi";
import { buildOptions } from "../../../utils/options";
import { buildTrackedStops } from "../trackerRules";
import { RANKING_REFETCH_DELAY_MS, useLiveRefetch } from "../useLiveRefetch";
import PhotosTab from "./PhotosTab";
import RankingTab from "./RankingTab";
import StopsTab from "./StopsTab";

type Props = {
  hunt: HuntResponse;
  stops: StopResponse[];
  ranking: ParticipantResponse[];
  huntRevision: number;
  onRefresh: () => unknown;
};

const TABS = {
  ranking: { label: "Ranking" },
  stops: { label: "Stops" },
  photos: { label: "Photos" },
};

export default function TrackerTabs({
  hunt,
  stops,
  ranking,
  huntRevision,
  onRefresh,
}: Props) {
  const [tab, setTab] = useState<keyof typeof TABS>("ranking");
  const progress = useListStopProgressQuery({ huntId: hunt.id });
  useLiveRefetch(progress, ranking, RANKING_REFETCH_DELAY_MS);
  const trackedStops = useMemo(
    () => buildTrackedStops(stops, progress.currentData?.items),
    [stops, progress.currentData],
  );
  const refetchAll = () => Promise.all([onRefresh(), progress.refetch()]);

  return (
    <>
      <ListFilters>
        <SegmentedControl
          label="View"
          options={buildOptions(TABS)}
          value={tab}
          onChange={setTab}
        />
      </ListFilters>
      {tab === "ranking" && (
        <RankingTab
          hunt={hunt}
          stops={trackedStops}
          ranking={ranking}
          huntRevision={huntRevision}
          onRefresh={refetchAll}
        />
      )}
      {tab === "stops" && (
        <StopsTab
          stops={trackedStops}
          participantCount={ranking.length}
          onRefresh={refetchAll}
        />
      )}
      {tab === "photos" && <PhotosTab hunt={hunt} ranking={ranking} />}
    </>
  );
}
