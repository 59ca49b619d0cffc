import { useAcceptInvitationMutation } from "../../services/data/generatedApi";
import { completeSignIn } from "../../store/authActions";
import { useAppDispatch } from "../../store/hooks";
import type { StackScreenProps } from "../../types/routes";
import AuthLayout from "./components/AuthLayout";
import ExitButton from "./components/ExitButton";
import SetPasswordForm from "./components/SetPasswordForm";

export default function AcceptInvitationScreen({
  route,
}: StackScreenProps<"AcceptInvitation">) {
  const dispatch = useAppDispatch();
  const [acceptInvitation] = useAcceptInvitationMutation();

  async function submitPassword(password: string): Promise<void> {
    const setPasswordRequest = { token: route.params.token, password };
    const tokens = await acceptInvitation({ setPasswordRequest }).unwrap();
    await dispatch(completeSignIn(tokens));
  }

  return (
    <AuthLayout title="Accept your invitation">
      <SetPasswordForm
        explanation="Welcome to the team. Choose the password you'll use with your email to sign in."
        submitLabel="Accept invitation"
        onSubmit={submitPassword}
      />
      <ExitButton />
    </AuthLayout>
  );
}
