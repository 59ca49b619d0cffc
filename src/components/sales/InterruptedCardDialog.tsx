import type { CardEntry } from "../../services/saleQueue/queueEntry";
import { resumeCardCheckout } from "../../store/checkoutActions";
import { useAppDispatch } from "../../store/hooks";
import type { CardResult } from "../../types/dependencies";
import { showToast } from "../../utils/toast";
import { formatEntryAmount, formatEntrySummary } from "./entryText";
import TerminalResultDialog from "./TerminalResultDialog";

type Props = { entry: CardEntry; onClose: () => void };

/** Asks for the outcome of a card attempt that ended without one. */
export default function InterruptedCardDialog({ entry, onClose }: Props) {
  const dispatch = useAppDispatch();

  async function recordResult(result: CardResult): Promise<void> {
    onClose();
    await dispatch(resumeCardCheckout(entry, result));
    showToast(
      "success",
      result.outcome === "paid"
        ? "Payment recorded. Find the sale in Sales history."
        : "Recorded as not paid",
    );
  }

  return (
    <TerminalResultDialog
      title="Unfinished card payment"
      amount={formatEntryAmount(entry)}
      message={`How did it end? Check the terminal or its slip.\n${formatEntrySummary(entry)}\n${entry.huntName}`}
      onResult={recordResult}
      onPostpone={onClose}
    />
  );
}
