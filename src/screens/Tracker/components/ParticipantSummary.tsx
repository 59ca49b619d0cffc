import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import IconText from "../../../components/ui/IconText";
import ProgressBar from "../../../components/ui/ProgressBar";
import type { ParticipantDetailResponse } from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { formatNumber } from "../../../utils/numbers";
import { formatEventTime, formatStopProgress } from "../trackerText";

type Props = { participant: ParticipantDetailResponse; timezone: string };

export default function ParticipantSummary({ participant, timezone }: Props) {
  const { completedStopCount, stopCount, finishedAt } = participant;
  return (
    <Card>
      <View style={layout.tightStack}>
        <AppText variant="overline" color="muted">
          Rank {participant.rank}
        </AppText>
        <AppText role="heading" variant="title">
          {participant.displayName}
        </AppText>
      </View>
      <View style={layout.tightStack}>
        <View style={layout.spreadRow}>
          <AppText variant="display" color="brand">
            {formatNumber(participant.xpTotal)} XP
          </AppText>
          <AppText variant="strong">
            {formatStopProgress(completedStopCount, stopCount)}
          </AppText>
        </View>
        <ProgressBar
          value={completedStopCount}
          maximum={stopCount}
          tone={finishedAt ? "success" : "brand"}
        />
      </View>
      <View style={layout.tightStack}>
        <IconText
          icon="enter-outline"
          text={`Joined ${formatEventTime(participant.joinedAt, timezone)}`}
        />
        <IconText
          icon="pulse"
          text={`Last active ${formatEventTime(participant.lastActiveAt, timezone)}`}
        />
        {finishedAt !== null && (
          <IconText
            icon="trophy-outline"
            color="success"
            text={`Finished ${formatEventTime(finishedAt, timezone)}`}
          />
        )}
      </View>
    </Card>
  );
}
