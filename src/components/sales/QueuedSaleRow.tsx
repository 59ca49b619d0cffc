import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../context/PaletteContext";
import { useProfile } from "../../context/ProfileContext";
import {
  getEntryStatus,
  isEntryPaid,
  type QueueEntry,
} from "../../services/saleQueue/queueEntry";
import { layout } from "../../theme/layout";
import { spacing } from "../../theme/metrics";
import ListRow from "../list/ListRow";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import IconText from "../ui/IconText";
import StatusBadge from "../ui/StatusBadge";
import {
  formatEntryAmount,
  formatEntrySummary,
  getEntryBadge,
} from "./entryText";
import InterruptedCardDialog from "./InterruptedCardDialog";
import RefusedEntryActions from "./RefusedEntryActions";

type Props = { entry: QueueEntry };

function formatPayment(entry: QueueEntry): string {
  const payment = `${formatEntryAmount(entry)} ${entry.method}`;
  return entry.method === "card" && entry.result
    ? `${payment}, ${entry.result.outcome}`
    : payment;
}

export default function QueuedSaleRow({ entry }: Props) {
  const navigation = useNavigation();
  const styles = useStyles();
  const [isAskingForResult, setIsAskingForResult] = useState(false);
  const status = getEntryStatus(entry);
  const isOwnSale = entry.sellerId === useProfile().id;
  // The receipt links to the codes, so only its seller opens it.
  const hasReceipt = isOwnSale && isEntryPaid(entry);
  const openReceipt = () =>
    navigation.navigate("Receipt", { clientRef: entry.clientRef });
  return (
    <View style={styles.row}>
      <ListRow
        title={entry.huntName}
        description={formatEntrySummary(entry)}
        onPress={hasReceipt ? openReceipt : undefined}
      >
        {!isOwnSale && (
          <IconText
            icon="person-outline"
            text={`Sold by ${entry.sellerName}`}
          />
        )}
        <View style={layout.spreadRow}>
          <AppText variant="label">{formatPayment(entry)}</AppText>
          <StatusBadge {...getEntryBadge(entry)} />
        </View>
      </ListRow>
      {status === "refused" && <RefusedEntryActions entry={entry} />}
      {status === "interrupted" && (
        <Button
          label="Record the outcome"
          variant="tinted"
          onPress={() => setIsAskingForResult(true)}
        />
      )}
      {isAskingForResult && entry.method === "card" && (
        <InterruptedCardDialog
          entry={entry}
          onClose={() => setIsAskingForResult(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
}));
