import QueryContent from "../../components/ui/QueryContent";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import Skeleton from "../../components/ui/Skeleton";
import { useAutoRefetch } from "../../hooks/useAutoRefetch";
import { useGetSaleQuery } from "../../services/data/generatedApi";
import type { StackScreenProps } from "../../types/routes";
import CodesSection from "./components/CodesSection";
import PaymentSection from "./components/PaymentSection";
import RefundsSection from "./components/RefundsSection";
import SaleActions from "./components/SaleActions";
import SaleSummary from "./components/SaleSummary";

export default function SaleDetailScreen({
  route,
}: StackScreenProps<"SaleDetail">) {
  const query = useGetSaleQuery(route.params);
  useAutoRefetch(query.refetch);

  return (
    <Screen
      title="Sale"
      subtitle="Details"
      offlineMessage="Offline — reconnect to change this sale"
    >
      <QueryContent
        query={query}
        skeleton={<Skeleton lineCounts={[3, 2, 5]} />}
      >
        {(sale) => (
          <ScrollContent onRefresh={query.refetch}>
            <SaleSummary sale={sale} />
            <SaleActions sale={sale} />
            {sale.codes.length > 0 && <CodesSection sale={sale} />}
            {sale.refunds.length > 0 && <RefundsSection sale={sale} />}
            <PaymentSection sale={sale} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
