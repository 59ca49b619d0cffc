import {
  getAmountCents,
  getEntryStatus,
  type QueueEntry,
} from "../../services/saleQueue/queueEntry";
import { formatDateTime } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import { formatCount } from "../../utils/numbers";
import type { Badge } from "../ui/StatusBadge";

export function formatEntryAmount(entry: QueueEntry): string {
  return formatMoney(getAmountCents(entry), entry);
}

/** Formats `entry` as "2 tickets · Sat 20 Mar, 14:05". */
export function formatEntrySummary(entry: QueueEntry): string {
  return `${formatCount(entry.quantity, "ticket")} · ${formatDateTime(entry.soldAt, entry.timezone)}`;
}

export function getEntryBadge(entry: QueueEntry): Badge {
  switch (getEntryStatus(entry)) {
    case "refused":
      return { label: "Not recorded", tone: "danger" };
    case "interrupted":
      return { label: "Unfinished", tone: "danger" };
    default:
      return { label: "pending sync", tone: "warning" };
  }
}
