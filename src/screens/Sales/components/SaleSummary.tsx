import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import IconText from "../../../components/ui/IconText";
import Notice from "../../../components/ui/Notice";
import type { SaleResponse } from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { formatDateTime, formatTime } from "../../../utils/dates";
import { formatMoney } from "../../../utils/money";
import { getSaleBadge, PAYMENT_METHODS } from "../saleRules";
import AmountHeadline from "./AmountHeadline";

type Props = { sale: SaleResponse };

export default function SaleSummary({ sale }: Props) {
  return (
    <Card>
      <AmountHeadline
        label={`${PAYMENT_METHODS[sale.method].label} sale`}
        amount={formatMoney(sale.amountCents, sale)}
        badge={getSaleBadge(sale)}
      />
      <View style={layout.tightStack}>
        <AppText role="heading" variant="heading">
          {sale.huntName}
        </AppText>
        <IconText icon="location-outline" text={sale.locationName} />
        <IconText
          icon="time-outline"
          text={formatDateTime(sale.createdAt, sale.timezone)}
        />
        <IconText icon="person-outline" text={`Sold by ${sale.sellerName}`} />
      </View>
      {sale.status === "pending" && sale.reservedUntil !== null && (
        <Notice
          tone="info"
          message={`Waiting for the card terminal's result. The places are held until ${formatTime(sale.reservedUntil, sale.timezone)}.`}
        />
      )}
      {sale.status === "failed" && (
        <Notice
          tone="neutral"
          message="The card payment was declined, cancelled or never confirmed. This sale has no codes and isn't in any total."
        />
      )}
    </Card>
  );
}
