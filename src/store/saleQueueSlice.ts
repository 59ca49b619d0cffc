import {
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from "@reduxjs/toolkit";
import type { SaleResponse } from "../services/data/generatedApi";
import {
  getEntryStatus,
  type QueueEntry,
} from "../services/saleQueue/queueEntry";
import type { StoredQueue } from "../services/saleQueue/queueStorage";
import { signedIn, signedOut } from "./authSlice";
import { onFocus } from "./connectionSlice";

type Receipt = { entry: QueueEntry; sale: SaleResponse };

/** Each record is keyed by `clientRef`. */
type SaleQueueState = {
  entries: Record<string, QueueEntry>;
  /** Entries whose checkout is running. They are neither listed nor replayed. */
  locks: Record<string, true>;
  /** The signed-in user's sales that the server has confirmed since launch. */
  receipts: Record<string, Receipt>;
  hasUnreadableEntries: boolean;
  /** The last request for an entry got no response in time. */
  isServerUnresponsive: boolean;
  replayStatus: "idle" | "running" | "backoff";
  failedReplayCount: number;
};

const initialState: SaleQueueState = {
  entries: {},
  locks: {},
  receipts: {},
  hasUnreadableEntries: false,
  isServerUnresponsive: false,
  replayStatus: "idle",
  failedReplayCount: 0,
};

export const saleQueueSlice = createSlice({
  name: "saleQueue",
  initialState,
  reducers: {
    queueLoaded(state, { payload }: PayloadAction<StoredQueue>) {
      for (const entry of payload.entries) {
        state.entries[entry.clientRef] ??= entry;
      }
      state.hasUnreadableEntries = payload.hasUnreadableEntries;
    },
    entryChanged(state, { payload: entry }: PayloadAction<QueueEntry>) {
      state.entries[entry.clientRef] = entry;
    },
    entryRemoved(state, { payload: clientRef }: PayloadAction<string>) {
      delete state.entries[clientRef];
    },
    entryLocked(state, { payload: clientRef }: PayloadAction<string>) {
      state.locks[clientRef] = true;
    },
    entryUnlocked(state, { payload: clientRef }: PayloadAction<string>) {
      delete state.locks[clientRef];
    },
    receiptIssued(state, { payload: receipt }: PayloadAction<Receipt>) {
      state.receipts[receipt.entry.clientRef] = receipt;
    },
    serverResponded(state) {
      state.isServerUnresponsive = false;
    },
    serverTimedOut(state) {
      state.isServerUnresponsive = true;
    },
    replayStarted(state) {
      state.replayStatus = "running";
    },
    replaySucceeded(state) {
      state.replayStatus = "idle";
      state.failedReplayCount = 0;
    },
    replayFailed(state) {
      state.replayStatus = "backoff";
      state.failedReplayCount += 1;
    },
    backoffElapsed(state) {
      if (state.replayStatus === "backoff") {
        state.replayStatus = "idle";
      }
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedOut, (state) => {
        state.receipts = {};
      })
      .addMatcher(isAnyOf(signedIn, onFocus), (state) => {
        saleQueueSlice.caseReducers.backoffElapsed(state);
      });
  },
});

export const {
  queueLoaded,
  entryChanged,
  entryRemoved,
  entryLocked,
  entryUnlocked,
  receiptIssued,
  serverResponded,
  serverTimedOut,
  replayStarted,
  replaySucceeded,
  replayFailed,
  backoffElapsed,
} = saleQueueSlice.actions;

type RootState = { saleQueue: SaleQueueState };

const selectUnlockedEntries = createSelector(
  (state: RootState) => state.saleQueue.entries,
  (state: RootState) => state.saleQueue.locks,
  (entries, locks) =>
    Object.values(entries)
      .filter((entry) => !locks[entry.clientRef])
      .sort((first, second) => first.sequence - second.sequence),
);

/** Selects every seller's entries that the server does not have yet, oldest first. */
export const selectQueuedEntries = createSelector(
  selectUnlockedEntries,
  (entries) => entries.filter((entry) => getEntryStatus(entry) !== "obsolete"),
);

/** Selects the entries that a replay sends or removes, oldest first. */
export const selectReplayableEntries = createSelector(
  selectUnlockedEntries,
  (entries) =>
    entries.filter((entry) =>
      ["unsent", "obsolete"].includes(getEntryStatus(entry)),
    ),
);
