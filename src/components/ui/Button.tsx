import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useColors } from "../../context/PaletteContext";
import type { ColorName } from "../../theme/colors";
import { layout } from "../../theme/layout";
import { radii, sizes, spacing } from "../../theme/metrics";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { background: "brandFill", border: "brandFill", content: "onFill" },
  success: {
    background: "successFill",
    border: "successFill",
    content: "onFill",
  },
  danger: { background: "dangerFill", border: "dangerFill", content: "onFill" },
  tinted: { background: "brandTint", border: "brandTint", content: "brand" },
  secondary: { background: "surface", border: "border", content: "text" },
  secondaryDanger: {
    background: "surface",
    border: "border",
    content: "danger",
  },
} satisfies Record<string, Record<string, ColorName>>;

export type ButtonVariant = keyof typeof VARIANTS;

type Props = {
  label: string;
  /** Replaces `label` for a screen reader. */
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  variant = "primary",
  isBusy,
  isDisabled,
  style,
}: Props) {
  const colors = useColors();
  const { background, border, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        layout.row,
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      <AppText
        variant="strong"
        color={content}
        style={[layout.shrink, layout.centeredText]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
});
