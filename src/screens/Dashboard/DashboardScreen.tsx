import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import { useAutoRefetch } from "../../hooks/useAutoRefetch";
import { combineQueries } from "../../services/data/combineQueries";
import {
  useGetDashboardQuery,
  useGetOperationsSummaryQuery,
  type PeriodDays,
} from "../../services/data/generatedApi";
import AttentionStrip from "./components/AttentionStrip";
import CompanyFigures from "./components/CompanyFigures";
import PeriodContent from "./components/PeriodContent";

export default function DashboardScreen() {
  const navigation = useNavigation();
  const [days, setDays] = useState<PeriodDays>(30);
  const dashboard = useGetDashboardQuery({ days });
  const summary = useGetOperationsSummaryQuery();
  const { refetch } = combineQueries(dashboard, summary);
  useAutoRefetch(refetch);

  return (
    <Screen
      title="Dashboard"
      subtitle="All locations"
      actions={[
        {
          label: "Open operations",
          icon: "pulse-outline",
          onPress: () => navigation.navigate("Operations"),
        },
      ]}
    >
      <ScrollContent onRefresh={refetch}>
        {summary.currentData && (
          <AttentionStrip summary={summary.currentData} />
        )}
        <PeriodContent days={days} onDaysChange={setDays} query={dashboard}>
          {(data) => <CompanyFigures dashboard={data} days={days} />}
        </PeriodContent>
      </ScrollContent>
    </Screen>
  );
}
