import ListRow from "../../../components/list/ListRow";
import AppText from "../../../components/ui/AppText";
import Section from "../../../components/ui/Section";
import type { SaleDetailResponse } from "../../../services/data/generatedApi";
import { formatDateTime } from "../../../utils/dates";
import { formatMoney } from "../../../utils/money";
import { formatCount } from "../../../utils/numbers";

type Props = { sale: SaleDetailResponse };

export default function RefundsSection({ sale }: Props) {
  return (
    <Section title="Refunds" icon="arrow-undo-outline" tone="danger">
      {sale.refunds.map((refund) => (
        <ListRow
          key={refund.id}
          title={`${formatMoney(refund.amountCents, sale)} for ${formatCount(refund.ticketCount, "ticket")}`}
          description={`${refund.staffName} · ${formatDateTime(refund.createdAt, sale.timezone)}`}
        >
          <AppText>{refund.reason}</AppText>
        </ListRow>
      ))}
    </Section>
  );
}
