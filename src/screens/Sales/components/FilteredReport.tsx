import { useState } from "react";
import AppText from "../../../components/ui/AppText";
import FilterChips from "../../../components/ui/FilterChips";
import InlineSkeleton from "../../../components/ui/InlineSkeleton";
import Notice from "../../../components/ui/Notice";
import QueryContent from "../../../components/ui/QueryContent";
import Screen from "../../../components/ui/Screen";
import ScrollContent from "../../../components/ui/ScrollContent";
import { useAutoRefetch } from "../../../hooks/useAutoRefetch";
import { combineQueries } from "../../../services/data/combineQueries";
import {
  useGetSalesReportQuery,
  type ListShiftsApiArg,
  type LocationResponse,
  type ShiftResponse,
} from "../../../services/data/generatedApi";
import { createPagedQuery } from "../../../services/data/pagedQuery";
import { useServerClock } from "../../../store/hooks";
import type { Option } from "../../../utils/options";
import {
  formatDateRange,
  getRecentRange,
  type DateRange,
} from "../reportRules";
import DateRangeSheet from "./DateRangeSheet";
import ExportButton from "./ExportButton";
import LocationFilter from "./LocationFilter";
import ReportTotals from "./ReportTotals";
import ShiftsSection from "./ShiftsSection";

type Props = { locations: LocationResponse[] };

const useShiftPages = createPagedQuery<ShiftResponse, ListShiftsApiArg>({
  name: "listShiftPages",
  tags: ["shifts", "sales"],
  buildRequest: (params) => ({ url: "/shifts", params }),
});

export const REPORT_HEADER = {
  title: "Sales Report",
  subtitle: "Totals and shifts",
};

const PERIOD_OPTIONS: Option<number | "custom">[] = [
  { value: 1, label: "Today" },
  { value: 7, label: "7 days" },
  { value: 30, label: "30 days" },
  { value: "custom", label: "Custom" },
];

export default function FilteredReport({ locations }: Props) {
  const getServerTime = useServerClock();
  const [dayCount, setDayCount] = useState(7);
  const [customRange, setCustomRange] = useState<DateRange>();
  const [isEditingRange, setIsEditingRange] = useState(false);
  const [locationId, setLocationId] = useState<string>();

  const timezones = locations
    .filter(({ id }) => locationId === undefined || id === locationId)
    .map(({ timezone }) => timezone);
  const today = getRecentRange(1, timezones, getServerTime());
  const areDatesDifferent =
    timezones.length > 1 && today.startDate !== today.endDate;
  const range =
    customRange ?? getRecentRange(dayCount, timezones, getServerTime());
  const filter = { ...range, locationId };
  const report = useGetSalesReportQuery(filter);
  const shifts = useShiftPages(filter);
  const query = combineQueries(report, shifts);
  useAutoRefetch(query.refetch);

  function selectPeriod(period: number | "custom"): void {
    if (period === "custom") {
      setIsEditingRange(true);
    } else {
      setDayCount(period);
      setCustomRange(undefined);
    }
  }

  return (
    <Screen
      {...REPORT_HEADER}
      footer={
        <ExportButton
          filter={filter}
          isDisabled={!report.currentData?.items.length}
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <FilterChips
          label="Period"
          options={PERIOD_OPTIONS}
          value={customRange ? "custom" : dayCount}
          onChange={selectPeriod}
        />
        {locations.length > 1 && (
          <LocationFilter
            locations={locations}
            locationId={locationId}
            onChange={setLocationId}
          />
        )}
        <AppText role="heading" variant="heading">
          {formatDateRange(range)}
        </AppText>
        {!customRange && areDatesDifferent && (
          <Notice
            tone="info"
            icon="globe-outline"
            message="Your locations are on different dates right now. The period is longer, to include today at each one."
          />
        )}
        <QueryContent query={query} skeleton={<InlineSkeleton />}>
          {([salesReport]) => (
            <>
              <ReportTotals report={salesReport} />
              <ShiftsSection query={shifts} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
      {isEditingRange && (
        <DateRangeSheet
          filter={filter}
          onChange={setCustomRange}
          onClose={() => setIsEditingRange(false)}
        />
      )}
    </Screen>
  );
}
