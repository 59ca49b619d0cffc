import { useRoute, type RouteProp } from "@react-navigation/native";
import { useEffect } from "react";
import { useProfile } from "../../context/ProfileContext";
import { useAutoRefetch } from "../../hooks/useAutoRefetch";
import {
  useListOnSaleHuntsQuery,
  type OnSaleHunt,
} from "../../services/data/onSaleHunts";
import type { QueryResult } from "../../services/data/pagedQuery";
import {
  useAppDispatch,
  useAppSelector,
  useIsOnline,
  useServerClock,
} from "../../store/hooks";
import { huntSelected } from "../../store/registerSlice";
import { selectQueuedEntries } from "../../store/saleQueueSlice";
import type { TabParams } from "../../types/routes";

type RegisterHunts = {
  query: QueryResult<OnSaleHunt[]>;
  /** Unlike `selectedHunt`, it stays defined when the hunt goes off sale. */
  selectedHuntId: string | undefined;
  selectedHunt: OnSaleHunt | undefined;
  selectHunt: (huntId: string) => void;
};

/** Returns a function that subtracts this phone's sales that a cached hunt does not count. */
function useCapacityAdjustment(): (hunt: OnSaleHunt) => OnSaleHunt {
  const entries = useAppSelector(selectQueuedEntries);
  const uncountedAllocations = useAppSelector(
    (state) => state.register.uncountedAllocations,
  );
  // A card entry's tickets were allocated by its reservation.
  const allocations = entries
    .filter((entry) => entry.method === "cash")
    .map(({ huntId, quantity }) => ({ huntId, ticketCount: quantity }))
    .concat(Object.values(uncountedAllocations));
  return (hunt) => {
    const soldCount = allocations
      .filter(({ huntId }) => huntId === hunt.id)
      .reduce((sum, { ticketCount }) => sum + ticketCount, 0);
    return {
      ...hunt,
      remainingCapacity: Math.max(0, hunt.remainingCapacity - soldCount),
    };
  };
}

/** Returns the hunts on sale and the one that the signed-in user is selling. */
export function useRegisterHunts(): RegisterHunts {
  const dispatch = useAppDispatch();
  const staffId = useProfile().id;
  const isOnline = useIsOnline();
  const getServerTime = useServerClock();
  const { params } = useRoute<RouteProp<TabParams, "Register">>();
  const selectedHuntId = useAppSelector(
    (state) => state.register.huntIdsByStaffId[staffId],
  );
  const adjustCapacity = useCapacityAdjustment();
  const query = useListOnSaleHuntsQuery();
  useAutoRefetch(query.refetch);

  // Online, the response decides which hunts have ended.
  const hunts = query.currentData
    ?.filter((hunt) => isOnline || Date.parse(hunt.endsAt) > getServerTime())
    .map(adjustCapacity);

  // A hunt that goes off sale is never replaced by another: the seller might not notice.
  const defaultHuntId =
    !selectedHuntId && hunts?.length === 1 ? hunts[0]?.id : undefined;
  useEffect(() => {
    if (defaultHuntId) {
      dispatch(huntSelected({ staffId, huntId: defaultHuntId }));
    }
  }, [defaultHuntId, staffId, dispatch]);

  useEffect(() => {
    if (params) {
      dispatch(huntSelected({ staffId, huntId: params.huntId }));
    }
  }, [params, staffId, dispatch]);

  return {
    // No failed refetch, not even a refusal, may stop sales of the cached hunts.
    query: {
      ...query,
      currentData: hunts,
      error: hunts ? undefined : query.error,
    },
    selectedHuntId,
    selectedHunt: hunts?.find((hunt) => hunt.id === selectedHuntId),
    selectHunt: (huntId) => dispatch(huntSelected({ staffId, huntId })),
  };
}
