import { Text, type TextProps } from "react-native";
import { useColors } from "../../context/PaletteContext";
import type { ColorName } from "../../theme/colors";
import {
  MAX_FONT_SCALE,
  textVariants,
  type TextVariant,
} from "../../theme/typography";

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

export default function AppText({
  variant = "body",
  color = "text",
  style,
  ...textProps
}: Props) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textVariants[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
