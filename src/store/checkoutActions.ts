// A checkout is the part of a sale that the seller waits for. What it cannot finish is replayed.
import { convertToApiError, isRefusal } from "../services/data/apiError";
import {
  buildSaleRequest,
  getAmountCents,
  type CardEntry,
  type CashEntry,
  type QueueEntry,
} from "../services/saleQueue/queueEntry";
import { writeStoredEntry } from "../services/saleQueue/queueStorage";
import type { CardResult } from "../types/dependencies";
import { CARD_ERRORS, READER_ERROR, STORAGE_ERROR } from "./checkoutErrors";
import {
  postSale,
  removeEntry,
  sendEntry,
  updateEntry,
} from "./saleQueueActions";
import {
  entryChanged,
  entryLocked,
  entryUnlocked,
  serverTimedOut,
} from "./saleQueueSlice";
import type { AppThunk } from "./types";

export const CHECKOUT_TIMEOUT_MS = 5000;

function runWithEntryLock<Result>(
  { clientRef }: QueueEntry,
  checkout: AppThunk<Promise<Result>>,
): AppThunk<Promise<Result>> {
  return async (dispatch) => {
    dispatch(entryLocked(clientRef));
    try {
      return await dispatch(checkout);
    } finally {
      dispatch(entryUnlocked(clientRef));
    }
  };
}

function addEntry(entry: QueueEntry): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(entryChanged(entry));
    try {
      await writeStoredEntry(entry);
    } catch {
      await dispatch(removeEntry(entry));
      throw STORAGE_ERROR;
    }
  };
}

/**
 * Stops waiting after CHECKOUT_TIMEOUT_MS. A later success still removes `entry`. A later failure
 * is ignored, because by then the seller has taken the money and `entry` must be replayed.
 */
function sendEntryWithTimeout(entry: QueueEntry): AppThunk<Promise<void>> {
  return (dispatch) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        dispatch(serverTimedOut());
        resolve();
      }, CHECKOUT_TIMEOUT_MS);
      dispatch(sendEntry(entry))
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
}

/** Resolves if the seller may take the cash: the sale is on the server or in the queue. */
export function checkOutWithCash(entry: CashEntry): AppThunk<Promise<void>> {
  return runWithEntryLock(entry, async (dispatch, getState) => {
    await dispatch(addEntry(entry));
    const { connection, saleQueue } = getState();
    if (!connection.isOnline || saleQueue.isServerUnresponsive) {
      return;
    }
    try {
      await dispatch(sendEntryWithTimeout(entry));
    } catch (error) {
      if (isRefusal(convertToApiError(error))) {
        await dispatch(removeEntry(entry));
        throw error;
      }
    }
  });
}

/** Resolves to `entry` with the id of its reservation. */
function reserveTickets(entry: CardEntry): AppThunk<Promise<CardEntry>> {
  return async (dispatch) => {
    await dispatch(addEntry(entry));
    const sale = await dispatch(postSale(buildSaleRequest(entry))).catch(
      async (error) => {
        await dispatch(removeEntry(entry));
        throw isRefusal(convertToApiError(error))
          ? error
          : CARD_ERRORS.unconfirmed;
      },
    );
    if (sale.status !== "pending") {
      await dispatch(removeEntry(entry));
      throw CARD_ERRORS.expired;
    }
    return { ...entry, saleId: sale.id };
  };
}

/** Stores `result` and sends it once. After any failure the replay sends it again. */
function submitCardResult(
  entry: CardEntry,
  result: CardResult,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const finishedEntry = { ...entry, result };
    await dispatch(updateEntry(finishedEntry));
    await Promise.allSettled([dispatch(sendEntryWithTimeout(finishedEntry))]);
  };
}

/** Reserves the tickets, runs the reader once, and resolves if the card was charged. */
export function checkOutWithCard(entry: CardEntry): AppThunk<Promise<void>> {
  return runWithEntryLock(entry, async (dispatch, _getState, services) => {
    const reservedEntry = await dispatch(reserveTickets(entry));
    dispatch(entryChanged(reservedEntry));
    try {
      await writeStoredEntry(reservedEntry);
    } catch {
      // Without the stored saleId, a charge could not be recovered after a restart.
      await dispatch(submitCardResult(reservedEntry, { outcome: "cancelled" }));
      throw STORAGE_ERROR;
    }
    const { currency, currencyDecimals } = entry;
    const result = await services.cardReader
      .start(getAmountCents(entry), { currency, currencyDecimals })
      .catch(() => Promise.reject(READER_ERROR));
    await dispatch(submitCardResult(reservedEntry, result));
    if (result.outcome !== "paid") {
      throw CARD_ERRORS[result.outcome];
    }
  });
}

/** Finishes an interrupted card attempt with the `result` that the terminal shows. */
export function resumeCardCheckout(
  entry: CardEntry,
  result: CardResult,
): AppThunk<Promise<void>> {
  return runWithEntryLock(entry, submitCardResult(entry, result));
}
