import { useEffect } from "react";
import { useDependencies } from "../context/DependenciesContext";
import { startConnectionMonitor } from "../services/network/connectionMonitor";
import { probeServer, setOnline } from "../store/connectionActions";
import { onFocus, onFocusLost } from "../store/connectionSlice";
import { useAppDispatch, useIsOnline } from "../store/hooks";

const PROBE_INTERVAL_MS = 5000;

/** Keeps the connection state current. Only a response from the server ends the offline state. */
export function useConnectionTracking(): void {
  const { apiUrl } = useDependencies();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  useEffect(
    () =>
      startConnectionMonitor({
        apiUrl,
        onDisconnect: () => dispatch(setOnline(false)),
        onConnect: () => dispatch(probeServer()),
        onForegroundChange: (isForeground) =>
          dispatch(isForeground ? onFocus() : onFocusLost()),
      }),
    [apiUrl, dispatch],
  );

  useEffect(() => {
    if (!isOnline) {
      const timer = setInterval(
        () => dispatch(probeServer()),
        PROBE_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [isOnline, dispatch]);
}
