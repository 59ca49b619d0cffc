import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import ListCard from "../../../components/list/ListCard";
import AppText from "../../../components/ui/AppText";
import IconText from "../../../components/ui/IconText";
import type { SaleResponse } from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { formatTime } from "../../../utils/dates";
import { formatMoney } from "../../../utils/money";
import { formatCount } from "../../../utils/numbers";
import { getSaleBadge, PAYMENT_METHODS } from "../saleRules";

type Props = { sale: SaleResponse };

export default function SaleCard({ sale }: Props) {
  const navigation = useNavigation();
  const method = PAYMENT_METHODS[sale.method];
  return (
    <ListCard
      title={sale.huntName}
      badge={getSaleBadge(sale)}
      onPress={() => navigation.navigate("SaleDetail", { saleId: sale.id })}
    >
      <IconText
        icon="time-outline"
        text={`${formatTime(sale.createdAt, sale.timezone)} · ${sale.locationName} · ${sale.sellerName}`}
      />
      <View style={layout.spreadRow}>
        <IconText
          icon={method.icon}
          text={`${method.label} · ${formatCount(sale.quantity, "ticket")}`}
        />
        <AppText variant="heading" style={layout.shrink}>
          {formatMoney(sale.amountCents, sale)}
        </AppText>
      </View>
    </ListCard>
  );
}
