import Card from "../../../components/ui/Card";
import EmptyView from "../../../components/ui/EmptyView";
import type { SalesReportResponse } from "../../../services/data/generatedApi";
import { formatMoney } from "../../../utils/money";
import { formatCount } from "../../../utils/numbers";
import { groupByDay, groupByLocation } from "../reportRules";
import AmountHeadline from "./AmountHeadline";
import Divider from "./Divider";
import FactRow from "./FactRow";
import TotalsSection from "./TotalsSection";

type Props = { report: SalesReportResponse };

export default function ReportTotals({ report }: Props) {
  if (report.totals.length === 0) {
    return (
      <EmptyView
        icon="bar-chart-outline"
        title="No sales in this period"
        message="Try a longer period or another location."
      />
    );
  }
  return (
    <>
      {report.totals.map((total) => (
        <Card key={total.currency}>
          <AmountHeadline
            label={`Net sales in ${total.currency}`}
            amount={formatMoney(total.netCents, total)}
          />
          <FactRow
            label={`Taken in ${formatCount(total.saleCount, "sale")}`}
            value={formatMoney(total.grossCents, total)}
          />
          <FactRow
            label="Refunds"
            value={formatMoney(-total.refundedCents, total)}
          />
          <Divider />
          <FactRow
            label="Net cash"
            value={formatMoney(total.cashNetCents, total)}
          />
          <FactRow
            label="Net card"
            value={formatMoney(total.cardNetCents, total)}
          />
        </Card>
      ))}
      <TotalsSection
        groupName="location"
        icon="location-outline"
        groups={groupByLocation(report)}
      />
      <TotalsSection
        groupName="day"
        icon="calendar-outline"
        groups={groupByDay(report)}
      />
    </>
  );
}
