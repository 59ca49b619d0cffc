import type { ReactNode } from "react";
import AppText from "../../../components/ui/AppText";
import InlineSkeleton from "../../../components/ui/InlineSkeleton";
import QueryContent from "../../../components/ui/QueryContent";
import SegmentedControl from "../../../components/ui/SegmentedControl";
import type { PeriodDays } from "../../../services/data/generatedApi";
import type { QueryResult } from "../../../services/data/pagedQuery";
import { layout } from "../../../theme/layout";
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
        skeleton={<InlineSkeleton lineCounts={[9, 4, 4]} />}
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
