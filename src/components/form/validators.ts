// These check only that text can be converted to a request value. The server declares every
// length and range, and its messages appear under the same fields.
import {
  formatMoney,
  formatMoneyInput,
  parseMoney,
  type Currency,
} from "../../utils/money";
import { parseDecimal, parseWholeNumber } from "../../utils/numbers";
import {
  convertFromWallTime,
  isTimezoneSupported,
} from "../../utils/timeZones";

export type FieldError = string | undefined;

export function validateRequired(text: string): FieldError {
  return text.trim() ? undefined : "This field is required";
}

export function validateWholeNumber(text: string): FieldError {
  return (
    validateRequired(text) ??
    (parseWholeNumber(text) === null ? "Enter a whole number" : undefined)
  );
}

export function validateDecimal(text: string): FieldError {
  return (
    validateRequired(text) ??
    (parseDecimal(text) === null
      ? "Enter a number, such as -87.6233"
      : undefined)
  );
}

export function validateMoney(
  text: string,
  currency: Currency,
  maxCents: number,
): FieldError {
  const amountCents = parseMoney(text, currency);
  if (amountCents !== null) {
    return amountCents > maxCents
      ? `Enter at most ${formatMoney(maxCents, currency)}`
      : undefined;
  }
  const { currencyDecimals } = currency;
  const decimals =
    currencyDecimals === 0
      ? "no decimals"
      : `at most ${currencyDecimals} decimals`;
  const example = formatMoneyInput(1500 * 10 ** currencyDecimals, currency);
  return (
    validateRequired(text) ??
    `Enter an amount with ${decimals} and no grouping, such as ${example}`
  );
}

export function validateWallTime(
  wallTime: string,
  timezone: string,
): FieldError {
  if (!isTimezoneSupported(timezone)) {
    return `This phone doesn't know the ${timezone} time zone. Update its system software.`;
  }
  return (
    validateRequired(wallTime) ??
    (convertFromWallTime(wallTime, timezone)
      ? undefined
      : "That time does not exist: the clocks go forward then")
  );
}
