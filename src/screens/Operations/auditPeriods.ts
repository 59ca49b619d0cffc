import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { startOfMonth } from "date-fns/startOfMonth";
import { subDays } from "date-fns/subDays";
import { subMonths } from "date-fns/subMonths";

type AuditPeriod = {
  label: string;
  filter: { startDate: string; endDate: string; timezone: string };
};

const MONTH_COUNT = 12;

function getDeviceTimezone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  // A device can name UTC "GMT", which the server refuses.
  return timeZone.includes("/") ? timeZone : "UTC";
}

/** Returns the choices of the date filter, as calendar days in the device's time zone. */
export function listAuditPeriods(today: Date): AuditPeriod[] {
  const timezone = getDeviceTimezone();
  const yesterday = subDays(today, 1);
  const months = Array.from({ length: MONTH_COUNT }, (_, index) =>
    subMonths(today, index),
  );

  function buildPeriod(label: string, start: Date, end: Date): AuditPeriod {
    const startDate = format(start, "yyyy-MM-dd");
    const endDate = format(end, "yyyy-MM-dd");
    return { label, filter: { startDate, endDate, timezone } };
  }

  return [
    buildPeriod("Today", today, today),
    buildPeriod("Yesterday", yesterday, yesterday),
    buildPeriod("Last 7 days", subDays(today, 6), today),
    ...months.map((month) =>
      buildPeriod(
        format(month, "MMM yyyy"),
        startOfMonth(month),
        endOfMonth(month),
      ),
    ),
  ];
}
