import type { Currency } from "../../utils/money";
import { validateMoney, type FieldError } from "../form/validators";

// The server's limit. Offline, the cash is taken before the server can check it.
export const MAX_CASH_CENTS = 2_000_000_000;

export function validateCash(text: string, currency: Currency): FieldError {
  return validateMoney(text, currency, MAX_CASH_CENTS);
}
