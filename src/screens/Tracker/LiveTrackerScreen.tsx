import { useState } from "react";
import QueryContent from "../../components/ui/QueryContent";
import Screen from "../../components/ui/Screen";
import Skeleton from "../../components/ui/Skeleton";
import { combineQueries } from "../../services/data/combineQueries";
import {
  useGetHuntQuery,
  useListStopsQuery,
} from "../../services/data/generatedApi";
import type { StackScreenProps } from "../../types/routes";
import { formatTime } from "../../utils/dates";
import Announcements from "./components/Announcements";
import TrackerTabs from "./components/TrackerTabs";
import { useLiveRanking } from "./useLiveRanking";
import { useLiveRefetch } from "./useLiveRefetch";

export default function LiveTrackerScreen({
  route,
}: StackScreenProps<"LiveTracker">) {
  const { huntId } = route.params;
  const live = useLiveRanking(huntId);
  const huntQuery = useGetHuntQuery({ huntId });
  const stopsQuery = useListStopsQuery({ huntId });
  useLiveRefetch(combineQueries(huntQuery, stopsQuery), live.huntRevision);
  const [isAnnouncementSheetOpen, setIsAnnouncementSheetOpen] = useState(false);
  const timezone = huntQuery.currentData?.timezone;
  const query = combineQueries(live.query, huntQuery, stopsQuery);

  return (
    <Screen
      title="Live Tracker"
      subtitle={huntQuery.currentData?.name}
      actions={[
        {
          label: "Announcements",
          icon: "megaphone-outline",
          isDisabled: !query.currentData,
          onPress: () => setIsAnnouncementSheetOpen(true),
        },
      ]}
      isDisconnected={live.isPolling}
      offlineMessage={
        live.currentAt && timezone
          ? `Offline — showing data from ${formatTime(live.currentAt, timezone)}`
          : "Offline"
      }
    >
      <QueryContent
        query={query}
        skeleton={<Skeleton lineCounts={[0, 7, 2, 2, 2]} />}
      >
        {([ranking, hunt, stops]) => (
          <>
            <Announcements
              hunt={hunt}
              revision={live.announcementRevision}
              isSheetOpen={isAnnouncementSheetOpen}
              onSheetOpenChange={setIsAnnouncementSheetOpen}
            />
            <TrackerTabs
              hunt={hunt}
              stops={stops.items}
              ranking={ranking.items}
              huntRevision={live.huntRevision}
              onRefresh={query.refetch}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
