import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { FieldError } from "../../components/form/validators";
import { MAX_CASH_CENTS, validateCash } from "../../components/sales/cashRules";
import type { PaymentMethod } from "../../services/data/generatedApi";
import type { OnSaleHunt } from "../../services/data/onSaleHunts";
import { formatMoney, parseMoney, type Currency } from "../../utils/money";
import { formatCount, formatNumber } from "../../utils/numbers";

export type SaleValues = {
  quantity: number;
  method: PaymentMethod;
  tenderedCents: string;
};

// The server's limit. Offline, the cash is taken before the server can check it.
export const MAX_QUANTITY = 10;

// Banknotes of most currencies are these multiples of a power of ten.
const DENOMINATION_FACTORS = [0.5, 1, 2, 5, 10];
const MAX_ROUND_AMOUNT_COUNT = 3;

/** Returns the next amounts above `totalCents` that a customer is likely to tender. */
export function getRoundAmounts(totalCents: number): number[] {
  const powerOfTen = 10 ** (String(totalCents).length - 1);
  const amounts = DENOMINATION_FACTORS.map((factor) => factor * powerOfTen)
    .map((denomination) => Math.ceil(totalCents / denomination) * denomination)
    .filter((amount) => amount > totalCents && amount <= MAX_CASH_CENTS);
  return [...new Set(amounts)]
    .sort((first, second) => first - second)
    .slice(0, MAX_ROUND_AMOUNT_COUNT);
}

export function validateTendered(
  text: string,
  totalCents: number,
  currency: Currency,
): FieldError {
  if (text.trim() === "") {
    return "Tap Exact or enter the amount";
  }
  const tenderedCents = parseMoney(text, currency);
  return tenderedCents !== null && tenderedCents < totalCents
    ? `That is ${formatMoney(totalCents - tenderedCents, currency)} less than the total`
    : validateCash(text, currency);
}

export function getCapacityError(
  quantity: number,
  remainingCapacity: number,
): string | undefined {
  if (quantity <= remainingCapacity) {
    return undefined;
  }
  return remainingCapacity === 0
    ? "No places left"
    : `Only ${formatCount(remainingCapacity, "place")} left`;
}

/** Returns why a card cannot be taken for `hunt`, if so. */
export function getCardBlockedReason(
  hunt: OnSaleHunt,
  isOnline: boolean,
): string | undefined {
  if (hunt.priceCents === 0) {
    return "This hunt is free, so there is nothing to charge. Choose Cash.";
  }
  return isOnline
    ? undefined
    : "Card payments need a connection. Take cash instead.";
}

/** Warns if a typical player who buys at `currentTime` would not finish `hunt`. */
export function getFinishTimeWarning(
  hunt: OnSaleHunt,
  medianMinutes: number,
  currentTime: number,
): string | undefined {
  const hasStarted = Date.parse(hunt.startsAt) <= currentTime;
  const availableMinutes = Math.max(
    0,
    differenceInMinutes(hunt.endsAt, hasStarted ? currentTime : hunt.startsAt),
  );
  return availableMinutes < medianMinutes
    ? `Most players need ${formatCount(medianMinutes, "minute")}. This hunt ${hasStarted ? "ends in" : "lasts"} ${formatNumber(availableMinutes)}.`
    : undefined;
}
