import type { IconName } from "../../components/ui/Icon";
import type { Badge } from "../../components/ui/StatusBadge";
import type {
  OwnProfileResponse,
  PaymentMethod,
  SaleResponse,
  SaleStatus,
  UnlockCodeResponse,
} from "../../services/data/generatedApi";
import { formatDateTime } from "../../utils/dates";

export const PAYMENT_METHODS: Record<
  PaymentMethod,
  { label: string; icon: IconName }
> = {
  cash: { label: "Cash", icon: "cash-outline" },
  card: { label: "Card", icon: "card-outline" },
};

const STATUS_BADGES: Record<SaleStatus, Badge> = {
  paid: { label: "Paid", tone: "success" },
  pending: { label: "Awaiting card", tone: "info" },
  failed: { label: "Not paid", tone: "danger" },
  refunded: { label: "Refunded", tone: "neutral" },
};

export function getSaleBadge(sale: SaleResponse): Badge {
  if (sale.conflictReason) {
    return { label: "Needs attention", tone: "warning" };
  }
  const hasVoidCode = sale.codes.some(({ status }) => status === "void");
  return sale.status === "paid" && hasVoidCode
    ? { label: "Partly refunded", tone: "info" }
    : STATUS_BADGES[sale.status];
}

export function getCodeBadge(
  code: UnlockCodeResponse,
  timezone: string,
): Badge {
  if (code.status === "void") {
    return { label: "Refunded, no longer works", tone: "neutral" };
  }
  return code.redeemedAt
    ? {
        label: `Used ${formatDateTime(code.redeemedAt, timezone)}`,
        tone: "info",
      }
    : { label: "Not used yet", tone: "success" };
}

function canManageSale(
  sale: SaleResponse,
  { role, locationIds }: OwnProfileResponse,
): boolean {
  return (
    role === "director" ||
    (role === "operator" && locationIds.includes(sale.locationId))
  );
}

export function canAcceptSale(
  sale: SaleResponse,
  profile: OwnProfileResponse,
): boolean {
  return sale.conflictReason !== null && canManageSale(sale, profile);
}

export function canRefundSale(
  sale: SaleResponse,
  profile: OwnProfileResponse,
): boolean {
  return sale.conflictReason
    ? sale.staffId === profile.id || canManageSale(sale, profile)
    : sale.status === "paid" && canManageSale(sale, profile);
}
