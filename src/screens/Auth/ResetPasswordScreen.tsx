import Button from "../../components/ui/Button";
import { useConfirmPasswordResetMutation } from "../../services/data/generatedApi";
import { signOut } from "../../store/authActions";
import { useAppDispatch } from "../../store/hooks";
import type { StackScreenProps } from "../../types/routes";
import { showToast } from "../../utils/toast";
import AuthLayout from "./components/AuthLayout";
import ExitButton from "./components/ExitButton";
import SetPasswordForm from "./components/SetPasswordForm";

export default function ResetPasswordScreen({
  route,
  navigation,
}: StackScreenProps<"ResetPassword">) {
  const dispatch = useAppDispatch();
  const [confirmPasswordReset] = useConfirmPasswordResetMutation();

  async function submitPassword(password: string): Promise<void> {
    const setPasswordRequest = { token: route.params.token, password };
    await confirmPasswordReset({ setPasswordRequest }).unwrap();
    navigation.popToTop();
    await dispatch(signOut());
    showToast("success", "Password changed. Sign in with the new one.");
  }

  return (
    <AuthLayout title="Reset your password">
      <SetPasswordForm
        explanation="Choose a new password. You'll be signed out on every phone."
        submitLabel="Reset password"
        invalidLinkAction={
          <Button
            label="Get a new link"
            onPress={() => navigation.replace("ForgotPassword")}
          />
        }
        onSubmit={submitPassword}
      />
      <ExitButton />
    </AuthLayout>
  );
}
