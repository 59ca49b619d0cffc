import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { opacities, sizes } from "../../theme/metrics";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a thumb-sized target with a pressed and a disabled state. */
export default function Touchable({ style, ...pressableProps }: Props) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
