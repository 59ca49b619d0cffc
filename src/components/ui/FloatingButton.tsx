import { StyleSheet } from "react-native";
import { useBottomInset } from "../../hooks/useBottomInset";
import { radii, shadows, spacing } from "../../theme/metrics";
import Button from "./Button";
import type { Action } from "./IconButton";

export default function FloatingButton(action: Action) {
  const bottom = useBottomInset() + spacing.md;
  return <Button {...action} style={[styles.button, { bottom }]} />;
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
