import { useEffect } from "react";
import {
  generatedApi,
  useGetOwnProfileQuery,
} from "../services/data/generatedApi";
import { useAppDispatch, useAppSelector } from "../store/hooks";

const PROFILE_POLLING_INTERVAL_MS = 60_000;

/** Follows role changes while signed in, and clears the read cache after a sign-out. */
export function useProfileSync(): void {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector((state) => state.auth.profile !== null);
  useGetOwnProfileQuery(undefined, {
    skip: !isSignedIn,
    pollingInterval: PROFILE_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });

  // An effect runs after the signed-in screens have unmounted, so the reset refetches nothing.
  useEffect(() => {
    if (!isSignedIn) {
      dispatch(generatedApi.util.resetApiState());
    }
  }, [isSignedIn, dispatch]);
}
