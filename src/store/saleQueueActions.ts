// The steps that a checkout and a replay share. Each keeps the store and the storage consistent.
import {
  convertToApiError,
  isServerUnreachable,
  UNREACHABLE_ERROR,
} from "../services/data/apiError";
import {
  generatedApi,
  type CreateSaleRequest,
  type SaleResponse,
} from "../services/data/generatedApi";
import {
  buildSaleRequest,
  type CardEntry,
  type QueueEntry,
} from "../services/saleQueue/queueEntry";
import {
  readStoredQueue,
  removeStoredEntry,
  writeStoredEntry,
} from "../services/saleQueue/queueStorage";
import { requireValue } from "../utils/assertions";
import {
  entryChanged,
  entryRemoved,
  queueLoaded,
  receiptIssued,
  serverResponded,
} from "./saleQueueSlice";
import type { AppThunk } from "./types";

/** Resolves to the stored entries that were not loaded before. */
export function loadSaleQueue(): AppThunk<Promise<QueueEntry[]>> {
  return async (dispatch, getState) => {
    const storedQueue = await readStoredQueue(
      (clientRef) => clientRef in getState().saleQueue.entries,
    );
    dispatch(queueLoaded(storedQueue));
    return storedQueue.entries;
  };
}

/** If the write fails, storage keeps the previous state and `entry` serves until the app closes. */
export function updateEntry(entry: QueueEntry): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.allSettled([writeStoredEntry(entry)]);
    dispatch(entryChanged(entry));
  };
}

/** Resolves to false if storage keeps `entry`. It is then obsolete, and a replay tries again. */
export function removeEntry(entry: QueueEntry): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const obsoleteEntry = { ...entry, isObsolete: true };
    dispatch(entryChanged(obsoleteEntry));
    try {
      await removeStoredEntry(entry.clientRef);
      dispatch(entryRemoved(entry.clientRef));
      return true;
    } catch {
      await dispatch(updateEntry(obsoleteEntry));
      return false;
    }
  };
}

export function postSale(
  createSaleRequest: CreateSaleRequest,
): AppThunk<Promise<SaleResponse>> {
  return (dispatch) =>
    dispatch(
      generatedApi.endpoints.createSale.initiate(
        { createSaleRequest },
        { track: false },
      ),
    ).unwrap();
}

function postCardResult(entry: CardEntry): AppThunk<Promise<SaleResponse>> {
  return (dispatch) =>
    dispatch(
      generatedApi.endpoints.recordPaymentResult.initiate(
        {
          saleId: requireValue(entry.saleId, "saleId"),
          paymentResultRequest: requireValue(entry.result, "result"),
        },
        { track: false },
      ),
    ).unwrap();
}

/**
 * Sends a cash sale or a card result, and removes `entry` once the server has it. `queuedAt` tells
 * the server that the cash is already taken.
 */
export function sendEntry(
  entry: QueueEntry,
  queuedAt?: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const sale = await dispatch(
      entry.method === "cash"
        ? postSale({ ...buildSaleRequest(entry), queuedAt })
        : postCardResult(entry),
    ).catch((error) => {
      if (!isServerUnreachable(convertToApiError(error))) {
        dispatch(serverResponded());
      }
      throw error;
    });
    // A success status alone proves nothing: a captive portal sends one too.
    if (sale?.clientRef !== entry.clientRef) {
      throw UNREACHABLE_ERROR;
    }
    dispatch(serverResponded());
    if (entry.sellerId === getState().auth.profile?.id) {
      dispatch(receiptIssued({ entry, sale }));
    }
    await dispatch(removeEntry(entry));
  };
}
