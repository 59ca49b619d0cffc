import { onOffline, onOnline } from "./connectionSlice";
import type { AppThunk } from "./types";

export function setOnline(isOnline: boolean): AppThunk {
  return (dispatch, getState) => {
    if (getState().connection.isOnline !== isOnline) {
      dispatch(isOnline ? onOnline() : onOffline());
    }
  };
}

/** While offline, sends one request. The HTTP client reports its outcome to `setOnline`. */
export function probeServer(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { httpClient }) => {
    if (!getState().connection.isOnline) {
      await Promise.allSettled([
        httpClient.sendRequest({ url: "/health/ready", isAnonymous: true }),
      ]);
    }
  };
}
