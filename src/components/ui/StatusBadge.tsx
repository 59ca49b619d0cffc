import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/PaletteContext";
import type { Tone } from "../../theme/colors";
import { layout } from "../../theme/layout";
import { radii, spacing } from "../../theme/metrics";
import AppText from "./AppText";

export type Badge = { label: string; tone: Tone };

const DOT_SIZE = 6;

export default function StatusBadge({ label, tone }: Badge) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      <AppText variant="caption" color={tone} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
});
