import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import StatusBadge, { type Badge } from "../../../components/ui/StatusBadge";
import { layout } from "../../../theme/layout";

type Props = { label: string; amount: string; badge?: Badge };

// A longer amount in the display size overflows a 320-point screen at 150% text size.
const MAX_DISPLAY_LENGTH = 10;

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
      <AppText
        aria-label={`${label}: ${amount}`}
        variant={amount.length > MAX_DISPLAY_LENGTH ? "title" : "display"}
      >
        {amount}
      </AppText>
    </View>
  );
}
