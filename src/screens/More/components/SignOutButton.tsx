import Button from "../../../components/ui/Button";
import { useConfirmation } from "../../../context/ConfirmationContext";
import { useUnsentSaleWarning } from "../../../hooks/useUnsentSaleWarning";
import { signOut } from "../../../store/authActions";
import { useAppDispatch } from "../../../store/hooks";

export default function SignOutButton() {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const warning = useUnsentSaleWarning();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Sign out?",
      message: warning ?? "You'll need a connection to sign in again.",
      confirmLabel: warning ? "Sign out anyway" : "Sign out",
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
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
