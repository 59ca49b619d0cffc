import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/PaletteContext";
import type { Tone } from "../../theme/colors";
import { layout } from "../../theme/layout";
import { radii, spacing } from "../../theme/metrics";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

type Props = {
  tone: Tone;
  message: string;
  icon?: IconName;
  numberOfLines?: number;
  onPress?: () => void;
};

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

export default function Notice({
  tone,
  message,
  icon = TONE_ICONS[tone] ?? "information-circle",
  numberOfLines,
  onPress,
}: Props) {
  const colors = useColors();
  const notice = (
    <View
      style={[
        layout.row,
        styles.notice,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} color={tone} />
      <AppText
        variant="label"
        color={tone}
        numberOfLines={numberOfLines}
        style={layout.fill}
      >
        {message}
      </AppText>
      {onPress && <Icon name="chevron-forward" size="sm" color={tone} />}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{notice}</Touchable> : notice;
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.md },
});
