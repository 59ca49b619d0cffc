import SignInScreen from "../../screens/Auth/SignInScreen";
import { Stack } from "../Stack";

export const signedOutScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </Stack.Group>
);
