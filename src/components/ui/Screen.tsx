import type { ComponentProps, PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { createThemedStyles } from "../../context/PaletteContext";
import { useBottomInset } from "../../hooks/useBottomInset";
import { useIsOnline } from "../../store/hooks";
import { layout } from "../../theme/layout";
import { spacing } from "../../theme/metrics";
import Header from "../header/Header";
import OfflineBanner from "./OfflineBanner";

export type ScreenProps = PropsWithChildren<ComponentProps<typeof Header>> & {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  offlineMessage?: string;
  /** Shows the offline banner although the server is reachable. */
  isDisconnected?: boolean;
};

export default function Screen({
  footer,
  offlineMessage = "Offline — showing saved data",
  isDisconnected,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={styles.screen}
    >
      <Header {...headerProps} />
      {(!isOnline || isDisconnected) && (
        <OfflineBanner message={offlineMessage} />
      )}
      <View style={layout.fill}>{children}</View>
      {footer && (
        <View
          style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
}));
