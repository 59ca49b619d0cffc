import { useEffect, useRef, useState } from "react";
import { useDependencies } from "../../context/DependenciesContext";
import { useIsScreenVisible } from "../../hooks/useAutoRefetch";
import { convertToApiError } from "../../services/data/apiError";
import type {
  LiveMessage,
  PageParticipantResponse,
} from "../../services/data/generatedApi";
import type { QueryResult } from "../../services/data/pagedQuery";
import type { LiveFeed } from "../../services/realtime/liveFeed";
import { rankingApi } from "../../services/realtime/rankingApi";
import { useAppDispatch, useIsOnline } from "../../store/hooks";
import { watchRanking } from "../../store/rankingActions";

type LiveRanking = {
  query: QueryResult<PageParticipantResponse>;
  /** The last time at which the ranking was known to be current. */
  currentAt: number | undefined;
  isPolling: boolean;
  /** Increases whenever the hunt, its stops or its challenges may have changed. */
  huntRevision: number;
  /** Increases whenever there may be a new announcement. */
  announcementRevision: number;
};

/** Returns the ranking of `huntId`, and keeps it current while the screen is visible. */
export function useLiveRanking(huntId: string): LiveRanking {
  const { apiUrl } = useDependencies();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const query = rankingApi.useListParticipantsQuery({ huntId });
  const isOutOfScope = convertToApiError(query.error).status === 404;
  const isWatching = useIsScreenVisible() && !isOutOfScope;
  const feedRef = useRef<LiveFeed>(null);
  const [isPolling, setIsPolling] = useState(false);
  const [huntRevision, setHuntRevision] = useState(0);
  const [announcementRevision, setAnnouncementRevision] = useState(0);

  useEffect(() => {
    // "ready" counts as a change, because messages before it were missed.
    function countRevisions(messages: LiveMessage[]): void {
      const types = new Set(messages.map(({ type }) => type));
      if (types.has("ready") || types.has("hunt")) {
        setHuntRevision((revision) => revision + 1);
      }
      if (types.has("ready") || types.has("announcement")) {
        setAnnouncementRevision((revision) => revision + 1);
      }
    }

    if (isWatching) {
      const feed = dispatch(
        watchRanking({
          apiUrl,
          huntId,
          onBatch: countRevisions,
          onPollingChange: setIsPolling,
        }),
      );
      feedRef.current = feed;
      return () => {
        feed.stop();
        feedRef.current = null;
        setIsPolling(false);
      };
    }
  }, [apiUrl, dispatch, huntId, isWatching]);

  useEffect(() => {
    if (isOnline) {
      feedRef.current?.skipBackoff();
    }
  }, [isOnline]);

  return {
    query,
    currentAt: query.fulfilledTimeStamp,
    isPolling,
    huntRevision,
    announcementRevision,
  };
}
