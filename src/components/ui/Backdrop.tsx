import type { PropsWithChildren } from "react";
import { Modal, Pressable, StyleSheet, type ViewStyle } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fixedColors } from "../../theme/colors";
import { spacing } from "../../theme/metrics";

type Props = PropsWithChildren<{
  justifyContent: ViewStyle["justifyContent"];
  onClose: () => void;
}>;

/** A dimmed modal layer. A tap outside `children`, Android's back or VoiceOver's escape calls `onClose`. */
export default function Backdrop({ justifyContent, onClose, children }: Props) {
  const paddingTop = useSafeAreaInsets().top + spacing.lg;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { justifyContent, paddingTop }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: fixedColors.backdrop },
});
