import {
  StackActions,
  type NavigationContainerRef,
} from "@react-navigation/native";
import { useEffect } from "react";
import { useDependencies } from "../context/DependenciesContext";
import type { StackParams } from "../types/routes";
import { showToast } from "../utils/toast";
import { parseLink } from "./linkRules";

/** Opens each link above the current screen, so an invalid one ends no sign-in and loses no input. */
export function useLinkHandling(
  navigationRef: NavigationContainerRef<StackParams>,
): void {
  const { subscribeToLinks } = useDependencies();
  useEffect(
    () =>
      subscribeToLinks((url) => {
        const link = parseLink(url);
        if ("errorMessage" in link) {
          showToast("error", link.errorMessage);
        } else {
          navigationRef.dispatch(
            StackActions.push(link.screenName, { token: link.token }),
          );
        }
      }),
    [subscribeToLinks, navigationRef],
  );
}
