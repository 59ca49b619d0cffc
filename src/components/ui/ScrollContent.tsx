import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useBottomInset } from "../../hooks/useBottomInset";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import { sizes, spacing } from "../../theme/metrics";

type Props = PropsWithChildren<{ onRefresh?: () => unknown }>;

// Keeps the focused field above the footer, which sits on the keyboard.
const KEYBOARD_CLEARANCE = 3 * sizes.control;

/** The scrolling body of a detail screen or a form. */
export default function ScrollContent({ onRefresh, children }: Props) {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
