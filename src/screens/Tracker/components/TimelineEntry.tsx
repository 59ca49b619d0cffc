import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import { CHALLENGE_TYPES } from "../../../components/ui/challengeBadges";
import IconTile from "../../../components/ui/IconTile";
import StatusBadge from "../../../components/ui/StatusBadge";
import Touchable from "../../../components/ui/Touchable";
import { createThemedStyles } from "../../../context/PaletteContext";
import type { CompletionDetailResponse } from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { spacing } from "../../../theme/metrics";
import { formatCompletionContext } from "../trackerText";
import Thumbnail from "./Thumbnail";

type Props = {
  completion: CompletionDetailResponse;
  timezone: string;
  canRevoke: boolean;
  onOpenPhoto: () => void;
  onRevoke: () => void;
};

const CONNECTOR_WIDTH = 2;

export default function TimelineEntry({
  completion,
  timezone,
  canRevoke,
  onOpenPhoto,
  onRevoke,
}: Props) {
  const styles = useStyles();
  const { challengeTitle, challengeType, xpAwarded } = completion;
  const isRevoked = completion.revokedAt !== null;
  return (
    <View style={styles.entry}>
      <View style={styles.axis}>
        <IconTile icon={CHALLENGE_TYPES[challengeType].icon} tone="neutral" />
        <View style={styles.connector} />
      </View>
      <View style={[layout.fill, layout.tightStack]}>
        <View accessible>
          <AppText variant="strong">{challengeTitle}</AppText>
          <AppText variant="detail" color="secondary">
            {formatCompletionContext(completion, timezone)}
          </AppText>
        </View>
        {completion.thumbnailUrl !== null && (
          <Thumbnail completion={completion} onPress={onOpenPhoto} />
        )}
        <View style={layout.spreadRow}>
          <StatusBadge
            label={isRevoked ? `${xpAwarded} XP revoked` : `+${xpAwarded} XP`}
            tone={isRevoked ? "danger" : "success"}
          />
          {canRevoke && (
            <Touchable
              aria-label={`Revoke ${challengeTitle}`}
              onPress={onRevoke}
              style={layout.row}
            >
              <AppText variant="label" color="danger">
                Revoke
              </AppText>
            </Touchable>
          )}
        </View>
        {isRevoked && (
          <AppText variant="detail" color="danger">
            Reason: {completion.revokeReason}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  entry: { flexDirection: "row", gap: spacing.md },
  axis: { alignItems: "center", gap: spacing.sm },
  connector: {
    flex: 1,
    width: CONNECTOR_WIDTH,
    backgroundColor: colors.separator,
  },
}));
