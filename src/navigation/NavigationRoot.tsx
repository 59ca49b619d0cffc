import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useRef } from "react";
import { useLinkHandling } from "../app/useLinkHandling";
import { useColors, useIsDark } from "../context/PaletteContext";
import { ProfileContext } from "../context/ProfileContext";
import { useAppSelector } from "../store/hooks";
import type { StackParams } from "../types/routes";
import { accountScreens, companyScreens } from "./groups/accountScreens";
import { directorScreens } from "./groups/directorScreens";
import { huntScreens } from "./groups/huntScreens";
import { registerScreens } from "./groups/registerScreens";
import { salesScreens } from "./groups/salesScreens";
import { linkScreens, signedOutScreens } from "./groups/signedOutScreens";
import { trackerScreens } from "./groups/trackerScreens";
import RoleTabs from "./RoleTabs";
import { Stack } from "./Stack";

type Props = {
  /** Called for the first screen, and then whenever another route gets the focus. */
  onScreenChange?: (screenName: string) => void;
};

export default function NavigationRoot({ onScreenChange }: Props) {
  const navigationRef = useNavigationContainerRef<StackParams>();
  const routeKeyRef = useRef<string>(undefined);
  const profile = useAppSelector((state) => state.auth.profile);
  const isDirector = profile?.role === "director";
  const { background } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useIsDark(),
    colors: { ...DefaultTheme.colors, background },
  };
  useLinkHandling(navigationRef);

  function reportScreenChange(): void {
    const route = navigationRef.getCurrentRoute();
    if (route && route.key !== routeKeyRef.current) {
      routeKeyRef.current = route.key;
      onScreenChange?.(route.name);
    }
  }

  return (
    // The key unmounts every screen of the previous user in the render that removes the profile.
    <ProfileContext key={profile?.id} value={profile}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        onReady={reportScreenChange}
        onStateChange={reportScreenChange}
      >
        <Stack.Navigator
          // On iOS, each native screen overrides the style of <StatusBar>.
          screenOptions={{ headerShown: false, statusBarStyle: "light" }}
        >
          {profile ? (
            <>
              <Stack.Screen name="Tabs" component={RoleTabs} />
              {huntScreens}
              {trackerScreens}
              {registerScreens}
              {salesScreens}
              {accountScreens}
              {isDirector && companyScreens}
              {isDirector && directorScreens}
            </>
          ) : (
            signedOutScreens
          )}
          {linkScreens}
        </Stack.Navigator>
      </NavigationContainer>
    </ProfileContext>
  );
}
