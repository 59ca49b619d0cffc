import UnlockCodeCard from "../../components/sales/UnlockCodeCard";
import Button from "../../components/ui/Button";
import EmptyView from "../../components/ui/EmptyView";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import type { StackScreenProps } from "../../types/routes";
import ReceiptLink from "./components/ReceiptLink";
import ReceiptSummary from "./components/ReceiptSummary";
import { useReceipt } from "./useReceipt";

export default function ReceiptScreen({
  navigation,
  route,
}: StackScreenProps<"Receipt">) {
  const { entry, sale } = useReceipt(route.params.clientRef);
  return (
    <Screen
      title="Receipt and Codes"
      offlineMessage="Offline — this sale is saved"
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      {entry ? (
        <ScrollContent>
          <ReceiptSummary entry={entry} sale={sale} />
          {sale?.codes.map(
            ({ code, status }, index) =>
              status !== "void" && (
                <UnlockCodeCard
                  key={code}
                  code={code}
                  title={`Ticket ${index + 1} of ${sale.codes.length}`}
                  huntName={entry.huntName}
                />
              ),
          )}
          {entry.refusalMessage === null && <ReceiptLink entry={entry} />}
        </ScrollContent>
      ) : (
        <EmptyView
          icon="receipt-outline"
          title="This sale was removed"
          message="Its payment was returned to the customer."
        />
      )}
    </Screen>
  );
}
