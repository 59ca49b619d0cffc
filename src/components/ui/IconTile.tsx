import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/PaletteContext";
import type { Tone } from "../../theme/colors";
import { radii, sizes } from "../../theme/metrics";
import Icon, { type IconName } from "./Icon";

type Props = { icon: IconName; tone?: Tone };

export default function IconTile({ icon, tone = "brand" }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.md,
    alignItems: "center",
    justifyContent: "center",
  },
});
