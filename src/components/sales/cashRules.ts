import { formatMoney, parseMoney, type Currency } from "../../utils/money";
import { validateMoney, type FieldError } from "../form/validators";

// The server's limit. Offline, the cash is taken before the server can check it.
export const MAX_CASH_CENTS = 2_000_000_000;

export function validateCash(text: string, currency: Currency): FieldError {
  return (parseMoney(text, currency) ?? 0) > MAX_CASH_CENTS
    ? `Enter at most ${formatMoney(MAX_CASH_CENTS, currency)}`
    : validateMoney(text, currency);
}
