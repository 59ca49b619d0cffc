import { StyleSheet } from "react-native";
import { spacing } from "./metrics";

/** Flexbox arrangements that do not depend on the theme. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  spreadRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.xs },
  centeredText: { textAlign: "center" },
});
