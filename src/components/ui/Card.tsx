import { View, type ViewProps } from "react-native";
import { createThemedStyles } from "../../context/PaletteContext";
import { radii, shadows, spacing } from "../../theme/metrics";

export default function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
