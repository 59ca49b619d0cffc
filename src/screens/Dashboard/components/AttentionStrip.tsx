import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import Touchable from "../../../components/ui/Touchable";
import { useColors } from "../../../context/PaletteContext";
import type { OperationsSummaryResponse } from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { radii, spacing } from "../../../theme/metrics";
import { listAttentionItems, type AttentionItem } from "../attentionRules";

type Props = { summary: OperationsSummaryResponse };

export default function AttentionStrip({ summary }: Props) {
  const navigation = useNavigation();
  const colors = useColors();

  function openScreen(screen: AttentionItem["screen"]): void {
    if (screen === "Review") {
      navigation.navigate("Tabs", { screen });
    } else {
      navigation.navigate(screen);
    }
  }

  return (
    <View style={layout.wrappingRow}>
      {listAttentionItems(summary).map(({ message, icon, tone, screen }) => (
        <Touchable
          key={message}
          onPress={() => openScreen(screen)}
          style={[
            layout.row,
            styles.item,
            {
              backgroundColor: colors[`${tone}Tint`],
              borderColor: colors[tone],
            },
          ]}
        >
          <Icon name={icon} color={tone} />
          <AppText variant="label" color={tone} style={layout.shrink}>
            {message}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
