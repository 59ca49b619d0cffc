import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "../theme/metrics";

/** Returns the distance between the bottom of the screen and the floating tab bar. */
export function useTabBarOffset(): number {
  return useSafeAreaInsets().bottom + spacing.sm;
}

/** Returns the height that the tab bar, or else the home bar, covers on this screen. */
export function useBottomInset(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarOffset = useTabBarOffset();
  const { bottom } = useSafeAreaInsets();
  return isInsideTabs ? tabBarOffset + sizes.tabBar : bottom;
}
