import type { PropsWithChildren } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { generatedApi } from "../services/data/generatedApi";
import { useAppDispatch, useIsOnline } from "../store/hooks";
import ErrorFallback from "./ErrorFallback";

type Props = PropsWithChildren<{ onError: (error: unknown) => void }>;

/** Catches render errors. A reset mounts `children` again, so navigation starts at its first screen. */
export default function ScreenErrorBoundary({ onError, children }: Props) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  // A cached response may have caused the error. Offline, the Register cannot sell without the cache.
  function clearReadCache(): void {
    if (isOnline) {
      dispatch(generatedApi.util.resetApiState());
    }
  }

  return (
    <ErrorBoundary
      FallbackComponent={ErrorFallback}
      onError={onError}
      onReset={clearReadCache}
    >
      {children}
    </ErrorBoundary>
  );
}
