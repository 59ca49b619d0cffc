import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/ui/AppText";
import QueryContent from "../../../components/ui/QueryContent";
import SegmentedControl from "../../../components/ui/SegmentedControl";
import Skeleton from "../../../components/ui/Skeleton";
import type { PeriodDays } from "../../../services/data/generatedApi";
import type { QueryResult } from "../../../services/data/pagedQuery";
import { layout } from "../../../theme/layout";
import { spacing } from "../../../theme/metrics";
import { formatDeviceDateTime } from "../../../utils/deviceTime";
import type { Option } from "../../../utils/options";

type Props<Data> = {
  days: PeriodDays;
  onDaysChange: (days: PeriodDays) => void;
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
};

const PERIOD_OPTIONS: Option<PeriodDays>[] = [
  { value: 7, label: "7 days" },
  { value: 30, label: "30 days" },
  { value: 90, label: "90 days" },
];

/** The period control, then that period's content and the time of its roll-up. */
export default function PeriodContent<
  Data extends { updatedAt: string | null },
>({ days, onDaysChange, query, children }: Props<Data>) {
  return (
    <>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={days}
        onChange={onDaysChange}
      />
      <QueryContent
        query={query}
        skeleton={
          <View style={styles.skeleton}>
            <Skeleton lineCounts={[9, 4, 4]} />
          </View>
        }
      >
        {(data) => (
          <>
            {children(data)}
            <AppText variant="detail" color="muted" style={layout.centeredText}>
              {data.updatedAt
                ? `Updated ${formatDeviceDateTime(data.updatedAt)}`
                : "The figures haven't been calculated yet"}
            </AppText>
          </>
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  // Both the skeleton and the parent have the screen's padding.
  skeleton: { margin: -spacing.lg },
});
