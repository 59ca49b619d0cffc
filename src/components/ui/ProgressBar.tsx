import { View } from "react-native";
import { createThemedStyles, useColors } from "../../context/PaletteContext";
import type { Tone } from "../../theme/colors";
import { radii } from "../../theme/metrics";

type Props = { value: number; maximum: number; tone?: Tone };

const BAR_HEIGHT = 6;

/** Decorative: show the same figures as text beside it. */
export default function ProgressBar({ value, maximum, tone = "brand" }: Props) {
  const colors = useColors();
  const styles = useStyles();
  const percentage = maximum > 0 ? Math.min(100, (100 * value) / maximum) : 0;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${percentage}%`, backgroundColor: colors[tone] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.neutralTint },
  fill: { height: BAR_HEIGHT, borderRadius: radii.pill },
}));
