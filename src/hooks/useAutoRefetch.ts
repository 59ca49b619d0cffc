import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useAppSelector } from "../store/hooks";

const REFETCH_INTERVAL_MS = 30_000;

/** True while this screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isForeground = useAppSelector((state) => state.connection.isForeground);
  return useIsFocused() && isForeground;
}

/** Calls `refetch` when the user returns to this screen, and periodically while it is visible. */
export function useAutoRefetch(refetch: () => unknown): void {
  const navigation = useNavigation();
  const isVisible = useIsScreenVisible();
  const refetchLatest = useEffectEvent(refetch);

  useEffect(
    () => navigation.addListener("focus", () => refetchLatest()),
    [navigation],
  );

  useEffect(() => {
    if (isVisible) {
      const timer = setInterval(() => refetchLatest(), REFETCH_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isVisible]);
}
