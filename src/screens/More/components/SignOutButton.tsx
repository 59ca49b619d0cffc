import Button from "../../../components/ui/Button";
import { useActionRunner } from "../../../hooks/useActionRunner";
import { useUnsentSaleWarning } from "../../../hooks/useUnsentSaleWarning";
import { signOut } from "../../../store/authActions";
import { useAppDispatch } from "../../../store/hooks";

export default function SignOutButton() {
  const dispatch = useAppDispatch();
  const { runAction } = useActionRunner();
  const warning = useUnsentSaleWarning();

  function confirmSignOut(): void {
    runAction(() => dispatch(signOut()), {
      confirmation: {
        title: "Sign out?",
        message: warning ?? "You'll need a connection to sign in again.",
        confirmLabel: warning ? "Sign out anyway" : "Sign out",
        isDestructive: true,
      },
    });
  }

  return (
    <Button
      label="Sign out"
      icon="log-out-outline"
      variant="secondaryDanger"
      onPress={confirmSignOut}
    />
  );
}
