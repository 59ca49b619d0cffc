import { View } from "react-native";
import NumberPin from "../../../components/map/NumberPin";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import { createThemedStyles } from "../../../context/PaletteContext";
import { radii, spacing } from "../../../theme/metrics";
import { formatNumber } from "../../../utils/numbers";
import type { TrackedStop } from "../trackerRules";

type Props = { stop: TrackedStop };

export default function StopMarker({ stop }: Props) {
  const styles = useStyles();
  const pin = <NumberPin number={stop.order} />;
  if (stop.completedParticipantCount === undefined) {
    return pin;
  }
  return (
    <View style={styles.marker}>
      {pin}
      <Icon name="checkmark" size="sm" color="success" />
      <AppText variant="caption">
        {formatNumber(stop.completedParticipantCount)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
