import { useCallback, useContext, useEffect, useState } from "react";
import Button from "../../components/ui/Button";
import ErrorNotice from "../../components/ui/ErrorNotice";
import { ProfileContext } from "../../context/ProfileContext";
import {
  convertToApiError,
  isRefusal,
  type ApiError,
} from "../../services/data/apiError";
import { useSignInWithSsoMutation } from "../../services/data/generatedApi";
import { completeSignIn } from "../../store/authActions";
import { useAppDispatch } from "../../store/hooks";
import type { StackScreenProps } from "../../types/routes";
import AuthLayout from "./components/AuthLayout";
import CurrentUserNotice from "./components/CurrentUserNotice";
import ExitButton from "./components/ExitButton";

export default function SsoSignInScreen({
  route,
}: StackScreenProps<"SsoSignIn">) {
  const { token } = route.params;
  const dispatch = useAppDispatch();
  const isSignedIn = useContext(ProfileContext) !== null;
  const [signInWithSso] = useSignInWithSsoMutation();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<ApiError>();

  const submitToken = useCallback(async () => {
    setIsSubmitting(true);
    setError(undefined);
    try {
      const tokens = await signInWithSso({ ssoRequest: { token } }).unwrap();
      await dispatch(completeSignIn(tokens));
    } catch (cause) {
      setError(convertToApiError(cause));
      setIsSubmitting(false);
    }
  }, [dispatch, signInWithSso, token]);

  // A link replaces the signed-in user only after a tap.
  useEffect(() => {
    if (!isSignedIn) {
      submitToken();
    }
  }, [isSignedIn, submitToken]);

  const canSubmit = !error || !isRefusal(error);
  const idleLabel = error ? "Retry" : "Continue";
  return (
    <AuthLayout title="Single sign-on">
      <ErrorNotice message={error?.message} />
      {canSubmit && (
        <>
          <CurrentUserNotice />
          <Button
            label={isSubmitting ? "Signing in" : idleLabel}
            isBusy={isSubmitting}
            onPress={submitToken}
          />
        </>
      )}
      <ExitButton />
    </AuthLayout>
  );
}
