import { skipToken } from "@reduxjs/toolkit/query/react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/ui/AppText";
import { useGetSalesReportQuery } from "../../../services/data/generatedApi";
import { spacing } from "../../../theme/metrics";
import { formatDay } from "../../../utils/dates";
import TotalsRow from "./TotalsRow";

type Props = { day: string; hasTotals: boolean };

/** The totals come from the report, because the loaded pages may hold only part of `day`. */
export default function DayHeader({ day, hasTotals }: Props) {
  const { currentData: report, isError } = useGetSalesReportQuery(
    hasTotals ? { startDate: day, endDate: day } : skipToken,
  );
  return (
    <View style={styles.header}>
      <TotalsRow title={formatDay(day)} totals={report?.totals ?? []} />
      {hasTotals && !report && (
        <AppText variant="detail" color="muted">
          {isError ? "Couldn't load this day's totals" : "Loading totals…"}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.md },
});
