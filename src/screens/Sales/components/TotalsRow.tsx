import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import type { CurrencySalesTotal } from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { formatMoney } from "../../../utils/money";
import { formatCount } from "../../../utils/numbers";
import type { TotalsGroup } from "../reportRules";

type Props = Omit<TotalsGroup, "id">;

function formatBreakdown(total: CurrencySalesTotal): string {
  const methods = `Cash ${formatMoney(total.cashNetCents, total)} · Card ${formatMoney(total.cardNetCents, total)}`;
  return total.refundedCents > 0
    ? `${methods} · after ${formatMoney(total.refundedCents, total)} refunded`
    : methods;
}

/** The net sales of a day or a location, per currency and method. */
export default function TotalsRow({ title, totals }: Props) {
  return (
    <View style={layout.tightStack}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {totals.map((total) => (
        <View key={total.currency} accessible>
          <View style={layout.spreadRow}>
            <AppText variant="label">
              {total.currency} · {formatCount(total.saleCount, "sale")}
            </AppText>
            <AppText variant="strong" style={layout.shrink}>
              {formatMoney(total.netCents, total)}
            </AppText>
          </View>
          <AppText variant="detail" color="secondary">
            {formatBreakdown(total)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
