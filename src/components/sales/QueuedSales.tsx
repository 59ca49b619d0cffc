import { useAppSelector } from "../../store/hooks";
import { selectQueuedEntries } from "../../store/saleQueueSlice";
import Notice from "../ui/Notice";
import Section from "../ui/Section";
import QueuedSaleRow from "./QueuedSaleRow";

/** Lists the sales that only this phone has. Renders nothing when there are none. */
export default function QueuedSales() {
  const entries = useAppSelector(selectQueuedEntries);
  const hasUnreadableEntries = useAppSelector(
    (state) => state.saleQueue.hasUnreadableEntries,
  );
  if (entries.length === 0 && !hasUnreadableEntries) {
    return null;
  }
  return (
    <Section
      title="Only on this phone"
      icon="cloud-upload-outline"
      tone="warning"
    >
      {hasUnreadableEntries && (
        <Notice
          tone="danger"
          message="A saved sale can't be read. Restart or update Huntdesk, and tell a Director if this stays. Don't uninstall the app."
        />
      )}
      {entries.map((entry) => (
        <QueuedSaleRow key={entry.clientRef} entry={entry} />
      ))}
    </Section>
  );
}
