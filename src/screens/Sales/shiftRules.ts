import type { Badge } from "../../components/ui/StatusBadge";
import type {
  HuntResponse,
  LocationResponse,
  ShiftResponse,
} from "../../services/data/generatedApi";
import { formatDateTime, formatTimeRange } from "../../utils/dates";
import { formatMoney, type Currency } from "../../utils/money";

export type SellingLocation = Currency & { id: string; name: string };

/** A Concierge also sells at the location of each assigned hunt. */
export function getSellingLocations(
  locations: LocationResponse[],
  hunts: HuntResponse[],
): SellingLocation[] {
  const locationsById = new Map<string, SellingLocation>(
    locations.map((location) => [location.id, location]),
  );
  for (const {
    locationId: id,
    locationName,
    currency,
    currencyDecimals,
  } of hunts) {
    locationsById.set(id, {
      id,
      name: locationName,
      currency,
      currencyDecimals,
    });
  }
  return [...locationsById.values()];
}

/** `differenceCents` is counted less expected cash. */
export function getDifferenceBadge(
  differenceCents: number,
  currency: Currency,
): Badge {
  if (differenceCents === 0) {
    return { label: "Balanced", tone: "success" };
  }
  const amount = formatMoney(Math.abs(differenceCents), currency);
  return differenceCents < 0
    ? { label: `${amount} short`, tone: "danger" }
    : { label: `${amount} over`, tone: "warning" };
}

export function getShiftBadge(shift: ShiftResponse): Badge {
  return shift.differenceCents === null
    ? { label: "Open", tone: "info" }
    : getDifferenceBadge(shift.differenceCents, shift);
}

export function formatShiftTimes({
  openedAt,
  closedAt,
  timezone,
}: ShiftResponse): string {
  return closedAt
    ? formatTimeRange(openedAt, closedAt, timezone)
    : `Since ${formatDateTime(openedAt, timezone)}`;
}
