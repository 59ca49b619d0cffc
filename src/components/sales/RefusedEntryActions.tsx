import { isManager, useProfile } from "../../context/ProfileContext";
import { useActionRunner } from "../../hooks/useActionRunner";
import type { QueueEntry } from "../../services/saleQueue/queueEntry";
import { useAppDispatch } from "../../store/hooks";
import { removeEntry, updateEntry } from "../../store/saleQueueActions";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Notice from "../ui/Notice";
import { formatEntryAmount } from "./entryText";

type Props = { entry: QueueEntry };

/** Shows why the server could not store `entry`, and the two ways to resolve it. */
export default function RefusedEntryActions({ entry }: Props) {
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const { runAction } = useActionRunner();
  const canRemove = entry.sellerId === profile.id || isManager(profile.role);
  const label = entry.method === "cash" ? "Cash returned" : "Card refunded";

  function confirmRemoval(): void {
    runAction(() => dispatch(removeEntry(entry)), {
      confirmation: {
        title: `${label}?`,
        message: `Confirm that the customer has their ${formatEntryAmount(entry)} back. This phone holds the only record of the payment, and it will be removed.`,
        confirmLabel: "Yes, remove it",
        isDestructive: true,
      },
    });
  }

  return (
    <>
      <Notice
        tone="danger"
        message={`Huntdesk can't record this sale: ${entry.refusalMessage}`}
      />
      <ButtonRow>
        <Button
          label="Send again"
          variant="secondary"
          onPress={() =>
            dispatch(updateEntry({ ...entry, refusalMessage: null }))
          }
        />
        {canRemove && (
          <Button
            label={label}
            variant="secondaryDanger"
            onPress={confirmRemoval}
          />
        )}
      </ButtonRow>
    </>
  );
}
