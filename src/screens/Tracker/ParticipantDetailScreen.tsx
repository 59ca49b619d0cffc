import Notice from "../../components/ui/Notice";
import QueryContent from "../../components/ui/QueryContent";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import Skeleton from "../../components/ui/Skeleton";
import { useAutoRefetch } from "../../hooks/useAutoRefetch";
import { combineQueries } from "../../services/data/combineQueries";
import {
  useGetHuntQuery,
  useGetParticipantQuery,
  useListStopsQuery,
} from "../../services/data/generatedApi";
import type { StackScreenProps } from "../../types/routes";
import ParticipantSummary from "./components/ParticipantSummary";
import RemainingStops from "./components/RemainingStops";
import Timeline from "./components/Timeline";

export default function ParticipantDetailScreen({
  route,
}: StackScreenProps<"ParticipantDetail">) {
  const { huntId, participantId } = route.params;
  const huntQuery = useGetHuntQuery({ huntId });
  const query = combineQueries(
    useGetParticipantQuery({ participantId }),
    huntQuery,
    useListStopsQuery({ huntId }),
  );
  useAutoRefetch(query.refetch);

  return (
    <Screen title="Participant" subtitle={huntQuery.currentData?.name}>
      <QueryContent query={query} skeleton={<Skeleton lineCounts={[4, 6]} />}>
        {([participant, hunt, stops]) => (
          <ScrollContent onRefresh={query.refetch}>
            {participant.isRefunded && (
              <Notice
                tone="warning"
                message="This ticket was refunded, so they can't complete anything more."
              />
            )}
            <ParticipantSummary
              participant={participant}
              timezone={hunt.timezone}
            />
            <Timeline hunt={hunt} completions={participant.completions} />
            <RemainingStops
              stops={stops.items}
              completedStopIds={participant.completedStopIds}
            />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
