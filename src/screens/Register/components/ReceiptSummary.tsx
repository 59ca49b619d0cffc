import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import {
  formatEntryAmount,
  formatEntrySummary,
} from "../../../components/sales/entryText";
import LargeAmount from "../../../components/sales/LargeAmount";
import RefusedEntryActions from "../../../components/sales/RefusedEntryActions";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import Notice from "../../../components/ui/Notice";
import StatusBadge from "../../../components/ui/StatusBadge";
import { createThemedStyles } from "../../../context/PaletteContext";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import type { SaleResponse } from "../../../services/data/generatedApi";
import {
  getAmountCents,
  type QueueEntry,
} from "../../../services/saleQueue/queueEntry";
import { layout } from "../../../theme/layout";
import { radii, spacing } from "../../../theme/metrics";
import { formatMoney } from "../../../utils/money";
import { formatCount } from "../../../utils/numbers";
import { getReceiptStatus } from "../receiptRules";

type Props = { entry: QueueEntry; sale: SaleResponse | undefined };

type Payment = { label: string; amount: string; details: string };

function describePayment(entry: QueueEntry): Payment {
  const total = formatEntryAmount(entry);
  if (entry.method === "cash") {
    return {
      label: "Change",
      amount: formatMoney(entry.tenderedCents - getAmountCents(entry), entry),
      details: `${formatMoney(entry.tenderedCents, entry)} tendered · ${total} total`,
    };
  }
  return {
    label: "Charged to card",
    amount: total,
    details:
      entry.result?.outcome === "paid"
        ? `Reference ${entry.result.paymentRef}`
        : "",
  };
}

export default function ReceiptSummary({ entry, sale }: Props) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { label, amount, details } = describePayment(entry);
  const { badge, advice } = getReceiptStatus(entry, sale);
  const status =
    sale?.status === "paid"
      ? `${formatCount(sale.codes.length, "code")} ready`
      : badge.label;
  useAnnouncement(`${label} ${amount}. ${status}.`);
  return (
    <Card>
      <View
        accessible
        aria-label={`${label} ${amount}. ${details}`}
        style={styles.payment}
      >
        <AppText variant="overline" color="success">
          {label}
        </AppText>
        <LargeAmount color="success" style={styles.centeredText}>
          {amount}
        </LargeAmount>
        <AppText variant="detail" color="secondary" style={styles.centeredText}>
          {details}
        </AppText>
      </View>
      <View>
        <AppText variant="heading" numberOfLines={3}>
          {entry.huntName}
        </AppText>
        <View style={layout.spreadRow}>
          <AppText variant="detail" color="secondary" style={layout.shrink}>
            {formatEntrySummary(entry)}
          </AppText>
          <StatusBadge {...badge} />
        </View>
      </View>
      {advice !== undefined && (
        <Notice
          tone={badge.tone}
          message={advice}
          onPress={
            sale &&
            (() => navigation.navigate("SaleDetail", { saleId: sale.id }))
          }
        />
      )}
      {entry.refusalMessage !== null && <RefusedEntryActions entry={entry} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  payment: {
    alignItems: "center",
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.successTint,
  },
  centeredText: { maxWidth: "100%", textAlign: "center" },
}));
