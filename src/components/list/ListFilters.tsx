import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/metrics";

/** Holds the search box and the chips above a list. */
export default function ListFilters({ children }: PropsWithChildren) {
  return <View style={styles.filters}>{children}</View>;
}

const styles = StyleSheet.create({
  filters: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
