import { View } from "react-native";
import ListRow from "../../../components/list/ListRow";
import QueryList from "../../../components/list/QueryList";
import NumberPin from "../../../components/map/NumberPin";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import EmptyView from "../../../components/ui/EmptyView";
import ProgressBar from "../../../components/ui/ProgressBar";
import { layout } from "../../../theme/layout";
import { formatNumber } from "../../../utils/numbers";
import type { TrackedStop } from "../trackerRules";

type Props = {
  stops: TrackedStop[];
  participantCount: number;
  onRefresh: () => unknown;
};

export default function StopsTab({
  stops,
  participantCount,
  onRefresh,
}: Props) {
  return (
    <QueryList
      query={{
        currentData: { items: stops },
        isFetching: false,
        refetch: onRefresh,
      }}
      emptyView={
        <EmptyView icon="flag-outline" title="This hunt has no stops" />
      }
      renderItem={({ title, order, completedParticipantCount }) => (
        <Card>
          <ListRow title={title} leading={<NumberPin number={order} />}>
            {completedParticipantCount !== undefined && (
              <View style={layout.tightStack}>
                <AppText variant="detail" color="secondary">
                  Completed by {formatNumber(completedParticipantCount)} of{" "}
                  {formatNumber(participantCount)}
                </AppText>
                <ProgressBar
                  value={completedParticipantCount}
                  maximum={participantCount}
                  tone="success"
                />
              </View>
            )}
          </ListRow>
        </Card>
      )}
    />
  );
}
