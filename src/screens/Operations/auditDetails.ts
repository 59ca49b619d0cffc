import type {
  AuditEventResponse,
  ConflictReason,
  StaffRole,
} from "../../services/data/generatedApi";
import { formatDeviceDateTime } from "../../utils/deviceTime";
import { formatMoney, type Currency } from "../../utils/money";
import { formatCount, formatNumber } from "../../utils/numbers";
import { STAFF_ROLES } from "../../services/data/staffRoles";
import { CONFLICT_EXPLANATIONS } from "../../services/data/saleConflicts";

type Formatter = (value: unknown, currency: Currency | undefined) => string;

function createTextFormatter(label: string): Formatter {
  return (value) => `${label}: ${[value].flat().join(", ") || "none"}`;
}

function createMoneyFormatter(label: string): Formatter {
  return (cents, currency) =>
    currency
      ? `${label}: ${formatMoney(Number(cents), currency)}`
      : `${label} changed`;
}

function createTimeFormatter(label: string): Formatter {
  return (instant) =>
    `${label}: ${formatDeviceDateTime(String(instant))} your time`;
}

/** In display order. A key that is absent here, such as an id, is not shown. */
const FORMATTERS: Record<string, Formatter> = {
  hunt: createTextFormatter("Hunt"),
  stop: createTextFormatter("Stop"),
  participant: createTextFormatter("Participant"),
  challenge: createTextFormatter("Challenge"),
  xp: (xp) => `${xp} XP`,
  name: () => "Renamed",
  title: () => "Renamed",
  description: () => "Description changed",
  clue: () => "Clue changed",
  locationId: () => "Location changed",
  lat: () => "Pin moved",
  lng: () => "Pin moved",
  radiusM: (meters) => `Radius: ${meters} m`,
  timezone: (timezone) => `Time zone: ${String(timezone).replace(/_/g, " ")}`,
  startsAt: createTimeFormatter("Starts"),
  endsAt: createTimeFormatter("Ends"),
  capacity: (count) => `Capacity: ${formatNumber(Number(count))}`,
  priceCents: createMoneyFormatter("Price"),
  amountCents: createMoneyFormatter("Amount"),
  quantity: (count) => formatCount(Number(count), "ticket"),
  ticketCount: (count) => formatCount(Number(count), "ticket"),
  method: (method) => (method === "cash" ? "Cash" : "Card"),
  conflictReason: (reason) => CONFLICT_EXPLANATIONS[reason as ConflictReason],
  openingCashCents: createMoneyFormatter("Opening cash"),
  expectedCashCents: createMoneyFormatter("Expected"),
  countedCashCents: createMoneyFormatter("Counted"),
  role: (role) => `Role: ${STAFF_ROLES[role as StaffRole].label}`,
  locations: createTextFormatter("Locations"),
  concierges: createTextFormatter("Concierges"),
  message: createTextFormatter("Message"),
  reason: createTextFormatter("Reason"),
};

/** `currencies` supplies the decimal count, which an event does not carry. */
export function formatAuditDetails(
  { entityType, details }: AuditEventResponse,
  currencies: Currency[],
): string {
  const currency = currencies.find(
    (other) => other.currency === details.currency,
  );
  const phrases = Object.entries(FORMATTERS)
    .filter(([key]) => key in details && details[key] !== null)
    .map(([key, formatValue]) => formatValue(details[key], currency));
  // On any other entity type, `currency` is only the unit of the amounts.
  if (entityType === "location" && details.currency) {
    phrases.push(`Currency: ${details.currency}`);
  }
  return [...new Set(phrases)].join(" · ");
}
