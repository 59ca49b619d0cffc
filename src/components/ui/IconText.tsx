import { StyleSheet, View } from "react-native";
import type { ColorName } from "../../theme/colors";
import { layout } from "../../theme/layout";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";

type Props = { icon: IconName; text: string; color?: ColorName };

export default function IconText({ icon, text, color = "secondary" }: Props) {
  return (
    <View style={[layout.row, styles.row]}>
      <Icon name={icon} size="sm" color={color} />
      <AppText variant="detail" color={color} style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { maxWidth: "100%" } });
