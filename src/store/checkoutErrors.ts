import type { ApiError } from "../services/data/apiError";

function buildError(code: string, message: string): ApiError {
  return { status: null, code, message };
}

export const STORAGE_ERROR = buildError(
  "storage_failed",
  "This phone couldn't save the sale, so don't take payment. Free up storage and try again.",
);

export const READER_ERROR = buildError(
  "reader_failed",
  "The card reader gave no result. Record what the terminal shows before you charge again.",
);

/** Failures that charged no card, so the seller can retry. */
export const CARD_ERRORS = {
  declined: buildError("card_declined", "Card declined. No codes were issued."),
  cancelled: buildError(
    "card_cancelled",
    "Card payment cancelled. No codes were issued.",
  ),
  expired: buildError(
    "reservation_expired",
    "The places are no longer held. The card wasn't charged.",
  ),
  unconfirmed: buildError(
    "reservation_unconfirmed",
    "Huntdesk didn't confirm the places. The card wasn't charged.",
  ),
};
