import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import { layout } from "../../../theme/layout";

type Props = { label: string; value: string; isTotal?: boolean };

export default function FactRow({ label, value, isTotal }: Props) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={layout.spreadRow}>
      <AppText
        variant={isTotal ? "strong" : "body"}
        color={isTotal ? "text" : "secondary"}
        style={layout.shrink}
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? "heading" : "strong"} style={layout.shrink}>
        {value}
      </AppText>
    </View>
  );
}
