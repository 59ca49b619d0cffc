import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import ListRow from "../../../components/list/ListRow";
import QueuedSales from "../../../components/sales/QueuedSales";
import AppText from "../../../components/ui/AppText";
import Notice from "../../../components/ui/Notice";
import Section from "../../../components/ui/Section";
import type { SaleResponse } from "../../../services/data/generatedApi";
import type { ListResult } from "../../../services/data/pagedQuery";
import { useIsOnline } from "../../../store/hooks";
import { layout } from "../../../theme/layout";
import { formatDateTime } from "../../../utils/dates";
import { formatMoney } from "../../../utils/money";
import { CONFLICT_EXPLANATIONS } from "../../../services/data/saleConflicts";
import NextPageButton from "./NextPageButton";

type Props = { conflicts: ListResult<SaleResponse> };

/** The sales that have money but no codes: the server's conflicts and this phone's queue. */
export default function UnresolvedSales({ conflicts }: Props) {
  const navigation = useNavigation();
  const hasFailed = useIsOnline() && Boolean(conflicts.error);
  const sales = conflicts.currentData?.items ?? [];
  return (
    <View style={layout.stack}>
      {hasFailed && (
        <Notice
          tone="danger"
          message="Couldn't check for sales that need attention. Tap to retry."
          onPress={conflicts.refetch}
        />
      )}
      {sales.length > 0 && (
        <Section title="Needs attention" icon="warning-outline" tone="warning">
          {sales.map((sale) => (
            <ListRow
              key={sale.id}
              title={`${formatMoney(sale.amountCents, sale)} · ${sale.huntName}`}
              description={`${sale.sellerName} · ${formatDateTime(sale.createdAt, sale.timezone)}`}
              onPress={() =>
                navigation.navigate("SaleDetail", { saleId: sale.id })
              }
            >
              <AppText variant="detail" color="warning">
                {sale.conflictReason &&
                  CONFLICT_EXPLANATIONS[sale.conflictReason]}
              </AppText>
            </ListRow>
          ))}
          <NextPageButton label="Show more to resolve" query={conflicts} />
        </Section>
      )}
      <QueuedSales />
    </View>
  );
}
