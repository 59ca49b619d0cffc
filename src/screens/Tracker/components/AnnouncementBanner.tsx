import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import Touchable from "../../../components/ui/Touchable";
import { createThemedStyles } from "../../../context/PaletteContext";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import type { AnnouncementResponse } from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { spacing } from "../../../theme/metrics";
import { formatEventTime } from "../trackerText";

type Props = {
  announcement: AnnouncementResponse;
  timezone: string;
  onPress: () => void;
};

export default function AnnouncementBanner({
  announcement: { message, createdAt },
  timezone,
  onPress,
}: Props) {
  const styles = useStyles();
  const label = `Latest announcement: ${message}`;
  useAnnouncement(label);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[layout.row, styles.banner]}
    >
      <Icon name="megaphone" size="sm" color="info" />
      <AppText
        variant="label"
        color="info"
        numberOfLines={2}
        style={layout.fill}
      >
        {message}
      </AppText>
      <AppText variant="caption" color="info">
        {formatEventTime(createdAt, timezone)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.infoTint,
  },
}));
