import AcceptInvitationScreen from "../../screens/Auth/AcceptInvitationScreen";
import ForgotPasswordScreen from "../../screens/Auth/ForgotPasswordScreen";
import ResetPasswordScreen from "../../screens/Auth/ResetPasswordScreen";
import SignInScreen from "../../screens/Auth/SignInScreen";
import SsoSignInScreen from "../../screens/Auth/SsoSignInScreen";
import { Stack } from "../Stack";

export const signedOutScreens = (
  <Stack.Screen name="SignIn" component={SignInScreen} />
);

/** These need no sign-in, and also open while someone is signed in. */
export const linkScreens = (
  <Stack.Group>
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
    <Stack.Screen name="SsoSignIn" component={SsoSignInScreen} />
  </Stack.Group>
);
