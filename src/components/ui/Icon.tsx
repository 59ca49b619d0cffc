import {
  Ionicons,
  type IoniconsIconName,
} from "@react-native-vector-icons/ionicons/static";
import { useColors } from "../../context/PaletteContext";
import type { ColorName } from "../../theme/colors";
import { iconSizes } from "../../theme/metrics";

export type IconName = IoniconsIconName;

type Props = {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
};

/** Decorative: the control or text beside it carries the label. */
export default function Icon({ name, size = "md", color = "muted" }: Props) {
  const colors = useColors();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={colors[color]}
    />
  );
}
