import { useEffect, useState } from "react";

type DoubleTapGuard = { isTapBlocked: boolean; blockTaps: () => void };

const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * For a button that a fast response replaces, such as Pause with Resume. Call `blockTaps` on a
 * press, and disable both buttons while `isTapBlocked`.
 */
export function useDoubleTapGuard(): DoubleTapGuard {
  const [isTapBlocked, setIsTapBlocked] = useState(false);
  useEffect(() => {
    if (isTapBlocked) {
      const timer = setTimeout(
        () => setIsTapBlocked(false),
        DOUBLE_TAP_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isTapBlocked]);
  return { isTapBlocked, blockTaps: () => setIsTapBlocked(true) };
}
