import { useAppSelector } from "../store/hooks";
import { selectQueuedEntries } from "../store/saleQueueSlice";

/** Counts this phone's queued sales, unsent card results and interrupted card attempts. */
export function useUnsentSaleCount(): number {
  return useAppSelector((state) => selectQueuedEntries(state).length);
}
