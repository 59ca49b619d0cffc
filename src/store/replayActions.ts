import {
  convertToApiError,
  isRefusal,
  isServerUnreachable,
  type ApiError,
} from "../services/data/apiError";
import {
  getEntryStatus,
  isEntryPaid,
  type QueueEntry,
} from "../services/saleQueue/queueEntry";
import { removeEntry, sendEntry, updateEntry } from "./saleQueueActions";
import {
  replayFailed,
  replayStarted,
  replaySucceeded,
  selectReplayableEntries,
} from "./saleQueueSlice";
import type { AppThunk } from "./types";

const RETRYABLE_STATUSES = [401, 403, 408, 429];

/** True if `error` says nothing about the entry, and the next entry would get it too. */
function isQueueWideError(error: ApiError): boolean {
  return (
    isServerUnreachable(error) || RETRYABLE_STATUSES.includes(error.status ?? 0)
  );
}

/** Resolves to false if `entry` needs another replay. Rejects on a queue-wide error. */
function replayEntry(entry: QueueEntry): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (getEntryStatus(entry) === "obsolete") {
      return dispatch(removeEntry(entry));
    }
    // A colleague's card sale can be outside this user's scope, and still inside the next user's.
    const isRefusalFinal =
      entry.method === "cash" || entry.sellerId === getState().auth.profile?.id;
    try {
      await dispatch(sendEntry(entry, entry.soldAt));
      return true;
    } catch (cause) {
      const error = convertToApiError(cause);
      if (isQueueWideError(error)) {
        throw error;
      }
      if (!isRefusal(error) || !isRefusalFinal) {
        return false;
      }
      if (!isEntryPaid(entry)) {
        return dispatch(removeEntry(entry));
      }
      await dispatch(updateEntry({ ...entry, refusalMessage: error.message }));
      return true;
    }
  };
}

/** Sends the queued entries one at a time, oldest first. Does nothing during another replay. */
export function replaySaleQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().saleQueue.replayStatus !== "idle") {
      return;
    }
    dispatch(replayStarted());
    try {
      const results = [];
      for (const entry of selectReplayableEntries(getState())) {
        results.push(await dispatch(replayEntry(entry)));
      }
      dispatch(results.includes(false) ? replayFailed() : replaySucceeded());
    } catch {
      dispatch(replayFailed());
    }
  };
}
