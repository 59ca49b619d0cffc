import { StyleSheet, View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import { getHuntBadge } from "../../../components/ui/huntBadges";
import StatusBadge from "../../../components/ui/StatusBadge";
import type { HuntResponse } from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { spacing } from "../../../theme/metrics";
import { formatCount, formatNumber } from "../../../utils/numbers";
import type { TrackedStop } from "../trackerRules";
import StopsMap from "./StopsMap";

type Props = {
  hunt: HuntResponse;
  stops: TrackedStop[];
  participantCount: number;
  finisherCount: number;
};

export default function OverviewCard({
  hunt,
  stops,
  participantCount,
  finisherCount,
}: Props) {
  return (
    <Card style={styles.card}>
      <StopsMap stops={stops} />
      <View style={[layout.spreadRow, styles.summary]}>
        <AppText variant="label" color="secondary" style={layout.shrink}>
          {formatCount(participantCount, "participant")} ·{" "}
          {formatNumber(finisherCount)} finished
        </AppText>
        <StatusBadge {...getHuntBadge(hunt)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  summary: { padding: spacing.sm },
});
