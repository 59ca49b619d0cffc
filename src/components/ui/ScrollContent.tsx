import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useBottomInset } from "../../hooks/useBottomInset";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import { spacing } from "../../theme/metrics";

type Props = PropsWithChildren<{ onRefresh?: () => unknown }>;

/** The scrolling body of a detail screen or a form. */
export default function ScrollContent({ onRefresh, children }: Props) {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
