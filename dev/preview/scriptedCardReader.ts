/// <reference lib="dom" />
import type { CardReader } from "../../src/types/dependencies";

const SCRIPT_KEY = "cardOutcomes";

/**
 * A fake reader. After `localStorage.cardOutcomes = "declined,paid"`, each payment takes the next
 * outcome. Once none is left, `fallbackReader` handles the payment.
 */
export function createScriptedCardReader(
  fallbackReader: CardReader,
): CardReader {
  return {
    Prompt: fallbackReader.Prompt,
    async start(amountCents, currency) {
      const script = localStorage.getItem(SCRIPT_KEY) ?? "";
      const [outcome, ...laterOutcomes] = script.split(/\s*,\s*/);
      localStorage.setItem(SCRIPT_KEY, laterOutcomes.join(","));
      switch (outcome) {
        case "":
          return fallbackReader.start(amountCents, currency);
        case "paid":
          return { outcome, paymentRef: `FAKE-${Date.now()}` };
        case "declined":
        case "cancelled":
          return { outcome };
        default:
          throw new Error(
            `${SCRIPT_KEY} must list paid, declined or cancelled, got "${outcome}"`,
          );
      }
    },
  };
}
