import { useEffect } from "react";
import {
  getEntryStatus,
  isEntryPaid,
  type QueueEntry,
} from "../services/saleQueue/queueEntry";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { replaySaleQueue } from "../store/replayActions";
import { loadSaleQueue } from "../store/saleQueueActions";
import {
  backoffElapsed,
  selectReplayableEntries,
} from "../store/saleQueueSlice";
import { formatCount } from "../utils/numbers";
import { showToast } from "../utils/toast";

const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** A seller whose app closed before the receipt would otherwise enter the sale again. */
function reportRecoveredSales(entries: QueueEntry[]): void {
  const saleCount = entries.filter(
    (entry) => getEntryStatus(entry) === "unsent" && isEntryPaid(entry),
  ).length;
  if (saleCount > 0) {
    showToast(
      "success",
      `Recovered ${formatCount(saleCount, "sale")}. See Sales history.`,
    );
  }
}

/** Loads the sale queue, and replays it whenever a user is signed in and the app is online. */
export function useSaleQueueReplay(): void {
  const dispatch = useAppDispatch();
  const { isOnline, isForeground } = useAppSelector(
    (state) => state.connection,
  );
  const { replayStatus, failedReplayCount, hasUnreadableEntries } =
    useAppSelector((state) => state.saleQueue);
  const isSignedIn = useAppSelector((state) => state.auth.profile !== null);
  const entries = useAppSelector(selectReplayableEntries);

  useEffect(() => {
    dispatch(loadSaleQueue()).then(reportRecoveredSales);
    if (hasUnreadableEntries && isForeground) {
      const timer = setInterval(
        () => dispatch(loadSaleQueue()),
        MAX_BACKOFF_MS,
      );
      return () => clearInterval(timer);
    }
  }, [hasUnreadableEntries, isForeground, dispatch]);

  useEffect(() => {
    if (
      isSignedIn &&
      isOnline &&
      entries.length > 0 &&
      replayStatus === "idle"
    ) {
      dispatch(replaySaleQueue());
    }
  }, [isSignedIn, isOnline, entries, replayStatus, dispatch]);

  // A reconnect does not end the backoff: if only the sale's request fails, every other response
  // counts as a reconnect, and the replay would loop.
  useEffect(() => {
    if (replayStatus === "backoff") {
      const timer = setTimeout(
        () => dispatch(backoffElapsed()),
        Math.min(
          FIRST_BACKOFF_MS * 2 ** (failedReplayCount - 1),
          MAX_BACKOFF_MS,
        ),
      );
      return () => clearTimeout(timer);
    }
  }, [replayStatus, failedReplayCount, dispatch]);
}
