import type { ShiftResponse } from "../../../services/data/generatedApi";
import { formatMoney } from "../../../utils/money";
import { getShiftBadge } from "../shiftRules";
import Divider from "./Divider";
import FactRow from "./FactRow";

type Props = { shift: ShiftResponse };

export default function ShiftFigures({ shift }: Props) {
  const formatAmount = (cents: number): string => formatMoney(cents, shift);
  return (
    <>
      <FactRow
        label="Opening cash"
        value={formatAmount(shift.openingCashCents)}
      />
      <FactRow label="Cash sales" value={formatAmount(shift.cashGrossCents)} />
      <FactRow
        label="Cash refunds"
        value={formatAmount(-shift.cashRefundedCents)}
      />
      <FactRow
        isTotal
        label="Expected cash"
        value={formatAmount(shift.expectedCashCents)}
      />
      {shift.countedCashCents !== null && (
        <>
          <FactRow
            isTotal
            label="Counted cash"
            value={formatAmount(shift.countedCashCents)}
          />
          <FactRow
            isTotal
            label="Difference"
            value={getShiftBadge(shift).label}
          />
        </>
      )}
      <Divider />
      <FactRow label="Card sales" value={formatAmount(shift.cardGrossCents)} />
      <FactRow
        label="Card refunds"
        value={formatAmount(-shift.cardRefundedCents)}
      />
      <FactRow
        isTotal
        label="Card total"
        value={formatAmount(shift.cardGrossCents - shift.cardRefundedCents)}
      />
    </>
  );
}
