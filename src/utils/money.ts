import { normalizeDigits } from "./numbers";

/** Every API record that holds minor units has these fields. */
export type Currency = { currency: string; currencyDecimals: number };

const AMOUNT_PATTERN =
  /^[$€£¥₹]?\s*(?=[.,]?\d)(\d{0,12})(?:[.,](\d*))?\s*[$€£¥₹]?$/;

// Constructing a NumberFormat is slow on Hermes.
const formattersByCurrency = new Map<string, Intl.NumberFormat>();

function formatMajorUnits(majorUnits: number, currency: string): string {
  const formatter =
    formattersByCurrency.get(currency) ??
    new Intl.NumberFormat("en-US", {
      style: "currency",
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
  formattersByCurrency.set(currency, formatter);
  return formatter.format(majorUnits);
}

/** Formats non-negative `cents` as `parseMoney` reads it: "15.00". */
export function formatMoneyInput(
  cents: number,
  { currencyDecimals }: Currency,
): string {
  if (currencyDecimals === 0) {
    return String(cents);
  }
  const digits = String(cents).padStart(currencyDecimals + 1, "0");
  return `${digits.slice(0, -currencyDecimals)}.${digits.slice(-currencyDecimals)}`;
}

/** Formats `cents` for display: "$1,500.00". */
export function formatMoney(cents: number, currency: Currency): string {
  const amount = formatMoneyInput(Math.abs(cents), currency).replace(
    /^\d+/,
    (majorUnits) => formatMajorUnits(Number(majorUnits), currency.currency),
  );
  return cents < 0 ? `−${amount}` : amount;
}

/**
 * Returns the minor units of `text`, or null if it is not an amount. A point or a comma is the
 * decimal separator, so grouping is refused as ambiguous.
 */
export function parseMoney(
  text: string,
  { currencyDecimals }: Currency,
): number | null {
  const match = AMOUNT_PATTERN.exec(normalizeDigits(text));
  if (!match) {
    return null;
  }
  const [, majorDigits = "", minorDigits = ""] = match;
  return minorDigits.length > currencyDecimals
    ? null
    : Number(majorDigits + minorDigits.padEnd(currencyDecimals, "0"));
}
