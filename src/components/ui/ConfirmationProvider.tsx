import {
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
} from "react";
import {
  ConfirmationContext,
  type Confirmation,
} from "../../context/ConfirmationContext";
import { useAppSelector } from "../../store/hooks";
import ConfirmationDialog from "./ConfirmationDialog";

type PendingConfirmation = {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
};

/** Hosts the dialog that `useConfirmation` opens. */
export default function ConfirmationProvider({ children }: PropsWithChildren) {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) => setPending({ confirmation, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  // The server can end a sign-in while the dialog names one of that user's records.
  const staffId = useAppSelector((state) => state.auth.profile?.id);
  const cancelDialog = useEffectEvent(() => closeDialog(false));
  useEffect(() => () => cancelDialog(), [staffId]);

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <ConfirmationDialog
          {...pending.confirmation}
          onConfirm={() => closeDialog(true)}
          onCancel={() => closeDialog(false)}
        />
      )}
    </ConfirmationContext>
  );
}
