import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useColors, useIsDark } from "../context/PaletteContext";
import { ProfileContext } from "../context/ProfileContext";
import { useAppSelector } from "../store/hooks";
import { accountScreens } from "./groups/accountScreens";
import { directorScreens } from "./groups/directorScreens";
import { huntScreens } from "./groups/huntScreens";
import { registerScreens } from "./groups/registerScreens";
import { salesScreens } from "./groups/salesScreens";
import { signedOutScreens } from "./groups/signedOutScreens";
import { trackerScreens } from "./groups/trackerScreens";
import RoleTabs from "./RoleTabs";
import { Stack } from "./Stack";

export default function NavigationRoot() {
  const profile = useAppSelector((state) => state.auth.profile);
  const { background } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useIsDark(),
    colors: { ...DefaultTheme.colors, background },
  };
  return (
    // The key unmounts every screen of the previous user in the render that removes the profile.
    <ProfileContext key={profile?.id} value={profile}>
      <NavigationContainer theme={theme}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {profile ? (
            <>
              <Stack.Screen name="Tabs" component={RoleTabs} />
              {huntScreens}
              {trackerScreens}
              {registerScreens}
              {salesScreens}
              {accountScreens}
              {directorScreens}
            </>
          ) : (
            signedOutScreens
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </ProfileContext>
  );
}
