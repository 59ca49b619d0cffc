import { getEntryBadge } from "../../components/sales/entryText";
import type { Badge } from "../../components/ui/StatusBadge";
import type { SaleResponse } from "../../services/data/generatedApi";
import type { QueueEntry } from "../../services/saleQueue/queueEntry";

type ReceiptStatus = { badge: Badge; advice?: string };

/** `sale` is undefined until the server has `entry`. */
export function getReceiptStatus(
  entry: QueueEntry,
  sale: SaleResponse | undefined,
): ReceiptStatus {
  if (!sale) {
    return {
      badge: getEntryBadge(entry),
      advice:
        entry.refusalMessage === null
          ? "Saved on this phone. The codes appear here once it has synced."
          : undefined,
    };
  }
  if (sale.conflictReason) {
    return {
      badge: { label: "Needs attention", tone: "warning" },
      advice:
        "The payment is recorded, but no codes were issued. Open the sale to see why, and to have it accepted or refunded.",
    };
  }
  return sale.status === "refunded"
    ? { badge: { label: "Refunded", tone: "neutral" } }
    : { badge: { label: "Paid", tone: "success" } };
}
