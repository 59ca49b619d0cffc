import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import ProgressBar from "../../../components/ui/ProgressBar";
import type { Badge } from "../../../components/ui/StatusBadge";
import Touchable from "../../../components/ui/Touchable";
import type { ParticipantResponse } from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { spacing } from "../../../theme/metrics";
import { formatNumber } from "../../../utils/numbers";
import { formatEventTime, formatStopProgress } from "../trackerText";
import RankTile from "./RankTile";

type Props = {
  participant: ParticipantResponse;
  rank: number;
  isInactive: boolean;
  stopCount: number;
  timezone: string;
};

function describeActivity({ participant, isInactive, timezone }: Props): Badge {
  const { finishedAt, lastActiveAt } = participant;
  const time = formatEventTime(finishedAt ?? lastActiveAt, timezone);
  if (finishedAt) {
    return { label: `Finished ${time}`, tone: "success" };
  }
  return isInactive
    ? { label: `Inactive since ${time}`, tone: "warning" }
    : { label: `Last active ${time}`, tone: "neutral" };
}

export default memo(function RankingRow(props: Props) {
  const { participant, rank, stopCount } = props;
  const { id, huntId, displayName, completedStopCount } = participant;
  const navigation = useNavigation();
  const xp = `${formatNumber(participant.xpTotal)} XP`;
  const progress = formatStopProgress(completedStopCount, stopCount);
  const activity = describeActivity(props);
  return (
    <Touchable
      aria-label={`Rank ${rank}, ${displayName}, ${xp}, ${progress}, ${activity.label}`}
      onPress={() =>
        navigation.navigate("ParticipantDetail", { huntId, participantId: id })
      }
    >
      <Card style={styles.card}>
        <RankTile rank={rank} hasXp={participant.xpTotal > 0} />
        <View style={[layout.fill, layout.tightStack]}>
          <View style={layout.spreadRow}>
            <AppText variant="strong" numberOfLines={2} style={layout.shrink}>
              {displayName}
            </AppText>
            <AppText variant="heading">{xp}</AppText>
          </View>
          <ProgressBar
            value={completedStopCount}
            maximum={stopCount}
            tone={participant.finishedAt ? "success" : "brand"}
          />
          <View style={layout.spreadRow}>
            <AppText variant="detail" color="secondary">
              {progress}
            </AppText>
            <AppText
              variant="detail"
              color={activity.tone}
              style={layout.shrink}
            >
              {activity.label}
            </AppText>
          </View>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.md },
});
