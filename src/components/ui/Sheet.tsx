import {
  useRef,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../../context/PaletteContext";
import { useFocusedFieldScroll } from "../../hooks/useFocusedFieldScroll";
import { layout } from "../../theme/layout";
import { radii, sizes, spacing } from "../../theme/metrics";
import AppText from "./AppText";
import Backdrop from "./Backdrop";
import IconButton from "./IconButton";
import ToastHost from "./ToastHost";

type Props = PropsWithChildren<{
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** A modal covers the app's toasts. Set this if a toast can appear while the sheet stays open. */
  hostsToasts?: boolean;
}>;

/** A bottom sheet. It is open while it is mounted. */
export default function Sheet({
  title,
  onClose,
  footer,
  hostsToasts,
  children,
}: Props) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const fieldScroll = useFocusedFieldScroll((y) =>
    scrollViewRef.current?.scrollTo({ y, animated: false }),
  );
  return (
    <Backdrop justifyContent="flex-end" onClose={onClose}>
      <View style={[styles.sheet, { paddingBottom }]}>
        <View style={styles.handle} />
        <View style={[layout.row, styles.header]}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            style={layout.fill}
          >
            {title}
          </AppText>
          <IconButton label="Close" icon="close" onPress={onClose} />
        </View>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onScroll={({ nativeEvent }) =>
            fieldScroll.onScrollOffsetChange(nativeEvent.contentOffset.y)
          }
          onLayout={({ nativeEvent }) =>
            fieldScroll.onViewportHeightChange(nativeEvent.layout.height)
          }
        >
          <View {...fieldScroll.contentProps} style={styles.content}>
            {children}
          </View>
        </ScrollView>
        {footer && (
          <View style={[styles.content, styles.footer]}>{footer}</View>
        )}
      </View>
      {hostsToasts && <ToastHost />}
    </Backdrop>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: "center",
    width: sizes.touchTarget,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: { padding: spacing.xs, paddingLeft: spacing.lg },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
}));
