import Section from "../../../components/ui/Section";
import type { SaleResponse } from "../../../services/data/generatedApi";
import { formatMoney } from "../../../utils/money";
import { PAYMENT_METHODS } from "../saleRules";
import FactRow from "./FactRow";

type Props = { sale: SaleResponse };

export default function PaymentSection({ sale }: Props) {
  return (
    <Section title="Payment" icon={PAYMENT_METHODS[sale.method].icon}>
      <FactRow
        label="Tickets"
        value={`${sale.quantity} × ${formatMoney(sale.unitPriceCents, sale)}`}
      />
      {sale.tenderedCents !== null && (
        <FactRow
          label="Tendered"
          value={formatMoney(sale.tenderedCents, sale)}
        />
      )}
      {sale.changeCents !== null && (
        <FactRow label="Change" value={formatMoney(sale.changeCents, sale)} />
      )}
      {sale.paymentRef !== null && (
        <FactRow label="Payment reference" value={sale.paymentRef} />
      )}
      {sale.refundedCents > 0 && (
        <FactRow
          isTotal
          label="Total after refunds"
          value={formatMoney(sale.amountCents - sale.refundedCents, sale)}
        />
      )}
    </Section>
  );
}
