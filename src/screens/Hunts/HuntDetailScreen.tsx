import AppText from "../../components/ui/AppText";
import Notice from "../../components/ui/Notice";
import QueryContent from "../../components/ui/QueryContent";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import Section from "../../components/ui/Section";
import Skeleton from "../../components/ui/Skeleton";
import { isManager, useProfile } from "../../context/ProfileContext";
import { useAutoRefetch } from "../../hooks/useAutoRefetch";
import { combineQueries } from "../../services/data/combineQueries";
import {
  useGetHuntQuery,
  useListStopsQuery,
} from "../../services/data/generatedApi";
import type { StackScreenProps } from "../../types/routes";
import HuntActions from "./components/HuntActions";
import HuntSummary from "./components/HuntSummary";
import PublishBlockers from "./components/PublishBlockers";
import StopsSection from "./components/StopsSection";

export default function HuntDetailScreen({
  route,
}: StackScreenProps<"HuntDetail">) {
  const { huntId } = route.params;
  const canManage = isManager(useProfile().role);
  const query = combineQueries(
    useGetHuntQuery({ huntId }),
    useListStopsQuery({ huntId }),
  );
  useAutoRefetch(query.refetch);

  return (
    <Screen title="Hunt" subtitle="Details">
      <QueryContent
        query={query}
        skeleton={<Skeleton lineCounts={[5, 0, 4]} />}
      >
        {([hunt, stops]) => (
          <ScrollContent onRefresh={query.refetch}>
            {hunt.suspensionReason !== null && (
              <Notice
                tone="danger"
                message={`Suspended by a Director: ${hunt.suspensionReason}`}
              />
            )}
            <HuntSummary hunt={hunt} />
            <HuntActions hunt={hunt} />
            {canManage && hunt.publishBlockers.length > 0 && (
              <PublishBlockers hunt={hunt} />
            )}
            <StopsSection hunt={hunt} stops={stops.items} />
            <Section title="Concierges" icon="people-outline">
              <AppText color="secondary">
                {hunt.concierges.map(({ name }) => name).join(", ") ||
                  "Nobody is assigned."}
              </AppText>
            </Section>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
