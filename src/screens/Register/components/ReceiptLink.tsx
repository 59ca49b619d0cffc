import QrImage from "../../../components/sales/QrImage";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import Section from "../../../components/ui/Section";
import { useDependencies } from "../../../context/DependenciesContext";
import { useProfile } from "../../../context/ProfileContext";
import { useActionRunner } from "../../../hooks/useActionRunner";
import type { QueueEntry } from "../../../services/saleQueue/queueEntry";

type Props = { entry: QueueEntry };

export default function ReceiptLink({ entry }: Props) {
  const { shareText } = useDependencies();
  const { runAction } = useActionRunner();
  const url = `${useProfile().publicUrl}/receipts/${entry.receiptToken}`;
  return (
    <Section title="Customer's receipt" icon="qr-code-outline">
      <AppText variant="detail" color="secondary">
        Ask the customer to scan this with their phone. The page shows their
        codes as soon as they are issued.
      </AppText>
      <QrImage value={url} label="QR code, receipt link" />
      <Button
        label="Share link"
        icon="share-outline"
        variant="secondary"
        onPress={() => runAction(() => shareText(url))}
      />
    </Section>
  );
}
