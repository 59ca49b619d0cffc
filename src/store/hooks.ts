import { useDispatch, useSelector } from "react-redux";
import type { AppDispatch, AppState } from "./types";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

/** False when the device has no connection or the server is unreachable. */
export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connection.isOnline);
}

/** Returns `Date.now` corrected by the last response, because the device's clock can be wrong. */
export function useServerClock(): () => number {
  const offsetMs = useAppSelector((state) => state.connection.clockOffsetMs);
  return () => Date.now() + offsetMs;
}
