import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { subDays } from "date-fns/subDays";
import type {
  CurrencySalesTotal,
  DailySalesTotal,
  SalesReportResponse,
} from "../../services/data/generatedApi";
import { formatDay, getLocalDay } from "../../utils/dates";
import type { Currency } from "../../utils/money";
import { isTimezoneSupported } from "../../utils/timeZones";

/** Both dates are inclusive, and are calendar days of each location. */
export type DateRange = { startDate: string; endDate: string };

/** The figures of one day or one location, with one total per currency. */
export type TotalsGroup = {
  id: string;
  title: string;
  totals: CurrencySalesTotal[];
};

// UTC-11 and UTC+14: the current date of any zone is between theirs.
const OUTERMOST_TIMEZONES = ["Pacific/Pago_Pago", "Pacific/Kiritimati"];

/** Returns the range that covers the last `dayCount` days, today included, in all `timezones`. */
export function getRecentRange(
  dayCount: number,
  timezones: string[],
  currentTime: number,
): DateRange {
  const distinctTimezones = [...new Set(timezones)];
  const areTimezonesKnown =
    timezones.length > 0 && distinctTimezones.every(isTimezoneSupported);
  const [earliestDay = "", ...laterDays] = (
    areTimezonesKnown ? distinctTimezones : OUTERMOST_TIMEZONES
  )
    .map((timezone) => getLocalDay(currentTime, timezone))
    .sort();
  return {
    startDate: format(
      subDays(parseISO(earliestDay), dayCount - 1),
      "yyyy-MM-dd",
    ),
    endDate: laterDays.at(-1) ?? earliestDay,
  };
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return startDate === endDate
    ? formatDay(startDate)
    : `${formatDay(startDate)} – ${formatDay(endDate)}`;
}

/** Adds up the cash and the card entry of one day and currency. */
function sumMethods(
  items: DailySalesTotal[],
  { currency, currencyDecimals }: Currency,
): CurrencySalesTotal {
  const sumBy = (getValue: (item: DailySalesTotal) => number): number =>
    items.reduce((sum, item) => sum + getValue(item), 0);
  return {
    currency,
    currencyDecimals,
    saleCount: sumBy((item) => item.saleCount),
    grossCents: sumBy((item) => item.grossCents),
    refundedCents: sumBy((item) => item.refundedCents),
    netCents: sumBy((item) => item.netCents),
    cashNetCents: sumBy((item) => (item.method === "cash" ? item.netCents : 0)),
    cardNetCents: sumBy((item) => (item.method === "card" ? item.netCents : 0)),
  };
}

export function groupByDay(report: SalesReportResponse): TotalsGroup[] {
  const itemsByDay = new Map<string, DailySalesTotal[]>();
  for (const item of report.items) {
    itemsByDay.set(item.day, [...(itemsByDay.get(item.day) ?? []), item]);
  }
  return [...itemsByDay].map(([day, dayItems]) => ({
    id: day,
    title: formatDay(day),
    totals: report.totals.flatMap((total) => {
      const items = dayItems.filter((item) => item.currency === total.currency);
      return items.length > 0 ? [sumMethods(items, total)] : [];
    }),
  }));
}

export function groupByLocation(report: SalesReportResponse): TotalsGroup[] {
  return report.locationTotals.map((total) => ({
    id: total.locationId,
    title: total.locationName,
    totals: [total],
  }));
}
