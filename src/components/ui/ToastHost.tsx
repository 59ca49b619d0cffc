import { Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from "react-native-toast-message";
import { radii, shadows, sizes, spacing } from "../../theme/metrics";
import Notice from "./Notice";

// A refused Publish has one line per stop.
const MAX_LINE_COUNT = 6;

function renderToast({
  type,
  text1 = "",
  isVisible,
  hide,
}: ToastConfigParams<unknown>) {
  return (
    isVisible && (
      <Pressable
        role="status"
        onPress={() => hide()}
        style={[styles.toast, type === "success" && styles.successToast]}
      >
        <Notice
          tone={type === "error" ? "danger" : "success"}
          message={text1}
          numberOfLines={MAX_LINE_COUNT}
        />
      </Pressable>
    )
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

/** Hosts the toast that `showToast` opens. */
export default function ToastHost() {
  const topOffset = useSafeAreaInsets().top + sizes.header + spacing.md;
  return <Toast config={TOAST_CONFIG} topOffset={topOffset} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: "stretch",
    marginHorizontal: spacing.lg,
    borderRadius: radii.md,
    boxShadow: shadows.floating,
  },
  // It slides across the header, where it would take the user's next tap.
  successToast: { pointerEvents: "none" },
});
