import { View } from "react-native";
import LargeAmount from "../../../components/sales/LargeAmount";
import AppText from "../../../components/ui/AppText";
import StatusBadge, { type Badge } from "../../../components/ui/StatusBadge";
import { layout } from "../../../theme/layout";

type Props = { label: string; amount: string; badge?: Badge };

/** The main figure of a hero card. */
export default function AmountHeadline({ label, amount, badge }: Props) {
  return (
    <View>
      <View style={layout.spreadRow}>
        <AppText
          aria-hidden
          variant="overline"
          color="muted"
          style={layout.shrink}
        >
          {label}
        </AppText>
        {badge && <StatusBadge {...badge} />}
      </View>
      <LargeAmount aria-label={`${label}: ${amount}`}>{amount}</LargeAmount>
    </View>
  );
}
