import { useState } from "react";
import InterruptedCardDialog from "../components/sales/InterruptedCardDialog";
import { useDependencies } from "../context/DependenciesContext";
import { getEntryStatus } from "../services/saleQueue/queueEntry";
import { useAppSelector } from "../store/hooks";
import { selectQueuedEntries } from "../store/saleQueueSlice";

/**
 * Hosts the reader's prompt, and asks the seller about each interrupted attempt. It is outside the
 * navigator, so a payment in progress survives a forced sign-out.
 */
export default function CardPaymentHost() {
  const { Prompt } = useDependencies().cardReader;
  const [askedClientRefs, setAskedClientRefs] = useState<string[]>([]);
  const interruptedEntry = useAppSelector((state) =>
    selectQueuedEntries(state).find(
      (entry) =>
        getEntryStatus(entry) === "interrupted" &&
        entry.sellerId === state.auth.profile?.id &&
        !askedClientRefs.includes(entry.clientRef),
    ),
  );
  return (
    <>
      {Prompt && <Prompt />}
      {interruptedEntry?.method === "card" && (
        <InterruptedCardDialog
          key={interruptedEntry.clientRef}
          entry={interruptedEntry}
          onClose={() =>
            setAskedClientRefs([...askedClientRefs, interruptedEntry.clientRef])
          }
        />
      )}
    </>
  );
}
