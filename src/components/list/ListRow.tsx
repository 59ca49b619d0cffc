import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "../../theme/layout";
import { sizes, spacing } from "../../theme/metrics";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

type Props = PropsWithChildren<{
  title: string;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}>;

/** A row inside a card or a section. `children` appear under the title. */
export default function ListRow({
  title,
  description,
  leading,
  trailing,
  onPress,
  children,
}: Props) {
  const row = (
    <View style={styles.row}>
      {leading}
      <View style={layout.fill}>
        <AppText variant="strong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="detail" color="secondary">
            {description}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
      {onPress && <Icon name="chevron-forward" size="sm" />}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
});
