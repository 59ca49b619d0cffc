import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ContourLines from "../../../components/header/ContourLines";
import AppText from "../../../components/ui/AppText";
import { createThemedStyles } from "../../../context/PaletteContext";
import { layout } from "../../../theme/layout";
import { radii, sizes, spacing } from "../../../theme/metrics";
import BrandMark from "./BrandMark";

type Props = PropsWithChildren<{ title: string }>;

/** The frame of every signed-out screen: brand artwork above a rounded panel. */
export default function AuthLayout({ title, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={2 * sizes.control}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.artwork}>
          <ContourLines />
          <View>
            <BrandMark />
          </View>
          <AppText variant="display" color="onFill">
            Huntdesk
          </AppText>
          <AppText
            variant="overline"
            color="headerSubtitle"
            style={layout.centeredText}
          >
            For staff and partners
          </AppText>
        </View>
        <View
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1 },
  artwork: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xxl,
  },
  panel: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
}));
