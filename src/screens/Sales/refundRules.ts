import type {
  SaleDetailResponse,
  SaleResponse,
  UnlockCodeResponse,
} from "../../services/data/generatedApi";
import { formatMoney } from "../../utils/money";

export type RefundOutcome = { tone: "success" | "warning"; message: string };

export function getRefundableCodes(sale: SaleResponse): UnlockCodeResponse[] {
  return sale.codes.filter(({ status }) => status !== "void");
}

/** A conflict has no codes and is refunded in full. */
export function countRefundedTickets(
  sale: SaleResponse,
  codeIds: string[],
): number {
  return sale.conflictReason ? sale.quantity : codeIds.length;
}

/**
 * Says how much money to return. The server skips a ticket that is already refunded, so the amount
 * comes from the refunds that `staffId` added to `previousSale`, not from the request.
 */
export function getRefundOutcome({
  previousSale,
  sale,
  staffId,
  requestedTicketCount,
}: {
  previousSale: SaleDetailResponse;
  sale: SaleDetailResponse;
  staffId: string;
  requestedTicketCount: number;
}): RefundOutcome {
  const ticketCount = sale.refunds
    .slice(previousSale.refunds.length)
    .filter((refund) => refund.staffId === staffId)
    .reduce((sum, refund) => sum + refund.ticketCount, 0);
  if (ticketCount === 0) {
    return {
      tone: "warning",
      message:
        "A colleague had already made this refund. Don't return the money again.",
    };
  }
  const amount = formatMoney(ticketCount * sale.unitPriceCents, sale);
  const instruction =
    sale.method === "cash"
      ? `Return ${amount} in cash.`
      : `Check that the card terminal refunded ${amount}.`;
  return ticketCount < requestedTicketCount
    ? {
        tone: "warning",
        message: `A colleague had already refunded some of these tickets. ${instruction}`,
      }
    : { tone: "success", message: `Refund recorded. ${instruction}` };
}
