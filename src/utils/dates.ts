import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { parseISO } from "date-fns/parseISO";
import {
  convertToWallTime,
  isTimezoneSupported,
  type Instant,
} from "./timeZones";

export function splitWallTime(wallTime: string): { day: string; time: string } {
  const [day = "", time = ""] = wallTime.split("T");
  return { day, time };
}

/** Returns the calendar day of `instant` in `timezone`: "2027-03-20". */
export function getLocalDay(instant: Instant, timezone: string): string {
  return splitWallTime(convertToWallTime(instant, timezone)).day;
}

/** Formats "2027-03-20" as "Sat 20 Mar", with the year unless it is the current one. */
export function formatDay(day: string): string {
  const date = parseISO(day);
  return format(date, isThisYear(date) ? "EEE d MMM" : "EEE d MMM yyyy");
}

export function formatWallTime(wallTime: string): string {
  const { day, time } = splitWallTime(wallTime);
  return `${formatDay(day)}, ${time}`;
}

/** Formats `instant` as "14:05", or as "13:05 UTC" if the device does not know `timezone`. */
export function formatTime(instant: Instant, timezone: string): string {
  const { time } = splitWallTime(convertToWallTime(instant, timezone));
  return isTimezoneSupported(timezone) ? time : `${time} UTC`;
}

export function formatDateTime(instant: Instant, timezone: string): string {
  return `${formatDay(getLocalDay(instant, timezone))}, ${formatTime(instant, timezone)}`;
}

export function formatTimeRange(
  start: Instant,
  end: Instant,
  timezone: string,
): string {
  const isSameDay = getLocalDay(start, timezone) === getLocalDay(end, timezone);
  const formatEnd = isSameDay ? formatTime : formatDateTime;
  return `${formatDateTime(start, timezone)} – ${formatEnd(end, timezone)}`;
}
