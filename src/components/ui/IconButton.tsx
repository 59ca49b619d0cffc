import { StyleSheet } from "react-native";
import type { ColorName } from "../../theme/colors";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

export type Action = {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
};

type Props = Action & { color?: ColorName };

export default function IconButton({
  label,
  icon,
  onPress,
  isDisabled,
  color,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size="lg" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
