import { useListOnSaleHuntsQuery } from "../services/data/onSaleHunts";
import { useAppSelector } from "../store/hooks";

const HUNT_POLLING_INTERVAL_MS = 60_000;

/** Keeps the hunts, prices and capacity cached for offline sales, even if the Register is closed. */
export function useOnSaleHuntSync(): void {
  useListOnSaleHuntsQuery(undefined, {
    skip: useAppSelector((state) => state.auth.profile === null),
    pollingInterval: HUNT_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
}
