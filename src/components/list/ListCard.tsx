import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, useColors } from "../../context/PaletteContext";
import { layout } from "../../theme/layout";
import { spacing } from "../../theme/metrics";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import StatusBadge, { type Badge } from "../ui/StatusBadge";
import Touchable from "../ui/Touchable";

type Props = PropsWithChildren<{
  title: string;
  badge: Badge;
  footer?: ReactNode;
  onPress: () => void;
}>;

export default function ListCard({
  title,
  badge,
  footer,
  onPress,
  children,
}: Props) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <View
          style={[styles.stripe, { backgroundColor: colors[badge.tone] }]}
        />
        <View style={layout.spreadRow}>
          <AppText variant="heading" numberOfLines={3} style={layout.shrink}>
            {title}
          </AppText>
          <StatusBadge {...badge} />
        </View>
        <View style={layout.tightStack}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { overflow: "hidden", gap: spacing.sm, paddingVertical: spacing.md },
  stripe: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    width: spacing.xs,
  },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
}));
