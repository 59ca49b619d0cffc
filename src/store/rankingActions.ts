import type { LiveMessage } from "../services/data/generatedApi";
import { startLiveFeed, type LiveFeed } from "../services/realtime/liveFeed";
import { rankingApi } from "../services/realtime/rankingApi";
import type { AppState, AppThunk } from "./types";

type WatchOptions = {
  apiUrl: string;
  huntId: string;
  onBatch: (messages: LiveMessage[]) => void;
  onPollingChange: (isPolling: boolean) => void;
};

const { listParticipants } = rankingApi.endpoints;
const { getRunningQueryThunk, upsertQueryEntries } = rankingApi.util;

function fetchRanking(huntId: string): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    // `initiate` would join a running request, whose response can predate the subscription.
    await dispatch(getRunningQueryThunk("listParticipants", { huntId }));
    const { isSuccess } = await dispatch(
      listParticipants.initiate(
        { huntId },
        { subscribe: false, forceRefetch: true },
      ),
    );
    return isSuccess;
  };
}

/**
 * Merges the participants of `messages` into the cached ranking. If `isSynchronized`, it also
 * advances the entry's `fulfilledTimeStamp`: the last time at which the ranking was current.
 */
export function applyLiveMessages(
  huntId: string,
  messages: LiveMessage[],
  isSynchronized: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const selectRanking = listParticipants.select({ huntId });
    // AppState is typed from baseApi, which lacks the injected tag types.
    const hasRanking = () =>
      selectRanking(
        getState() as AppState & Parameters<typeof selectRanking>[0],
      ).data !== undefined;
    // Without a first response, the rows of `messages` would show as the whole ranking.
    if (!hasRanking()) {
      await dispatch(getRunningQueryThunk("listParticipants", { huntId }));
    }
    if (hasRanking()) {
      const items = messages.flatMap((message) =>
        "participant" in message ? message.participant : [],
      );
      const value = { items, nextCursor: null };
      dispatch(
        upsertQueryEntries(
          [{ endpointName: "listParticipants", arg: { huntId }, value }],
          { keepRequestState: !isSynchronized },
        ),
      );
    }
  };
}

/** Keeps the cached ranking of `huntId` current until the returned feed is stopped. */
export function watchRanking({
  apiUrl,
  huntId,
  onBatch,
  onPollingChange,
}: WatchOptions): AppThunk<LiveFeed> {
  return (dispatch, _getState, { httpClient }) =>
    startLiveFeed({
      url: `${apiUrl.replace(/^http/, "ws")}/hunts/${huntId}/live`,
      tokenManager: httpClient.tokenManager,
      fetchSnapshot: () => dispatch(fetchRanking(huntId)),
      onBatch(messages, isSynchronized) {
        dispatch(applyLiveMessages(huntId, messages, isSynchronized));
        onBatch(messages);
      },
      onPollingChange,
    });
}
