import type { IconName } from "../../components/ui/Icon";
import type { OperationsSummaryResponse } from "../../services/data/generatedApi";
import { SERVICE_LABELS } from "../../services/data/serviceLabels";
import type { Tone } from "../../theme/colors";
import { formatCount } from "../../utils/numbers";

export type AttentionItem = {
  message: string;
  icon: IconName;
  tone: Tone;
  screen: "Operations" | "Review";
};

const COUNTERS = [
  {
    field: "saleConflictCount",
    noun: "sale conflict",
    icon: "receipt-outline",
    tone: "danger",
    screen: "Operations",
  },
  {
    field: "pendingReviewCount",
    noun: "pending review",
    icon: "shield-checkmark-outline",
    tone: "info",
    screen: "Review",
  },
  {
    field: "failedMailCount",
    noun: "failed email",
    icon: "mail-unread-outline",
    tone: "warning",
    screen: "Operations",
  },
  {
    field: "suspendedHuntCount",
    noun: "suspended hunt",
    icon: "ban-outline",
    tone: "warning",
    screen: "Operations",
  },
] as const;

const NOTHING_PENDING: AttentionItem = {
  message: "Nothing needs attention",
  icon: "checkmark-circle",
  tone: "success",
  screen: "Operations",
};

/** Returns at least one item, the most urgent first. */
export function listAttentionItems(
  summary: OperationsSummaryResponse,
): AttentionItem[] {
  const outages = summary.services
    .filter(({ isAvailable }) => !isAvailable)
    .map(({ name }): AttentionItem => ({
      message: `${SERVICE_LABELS[name]} is down`,
      icon: "server-outline",
      tone: "danger",
      screen: "Operations",
    }));
  const counts = COUNTERS.filter(({ field }) => summary[field] > 0).map(
    ({ field, noun, ...item }) => ({
      ...item,
      message: formatCount(summary[field], noun),
    }),
  );
  const items = [...outages, ...counts];
  return items.length > 0 ? items : [NOTHING_PENDING];
}
