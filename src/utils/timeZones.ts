// Converts between instants and wall-clock times such as "2027-03-20T10:00". Only the UTC offset
// comes from date-fns-tz, whose own conversions are an hour off in the device's DST gap.
import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { millisecondsInDay } from "date-fns/constants";

export type Instant = string | number;

// An old operating system knows these zones only by their former names.
const FORMER_ZONE_NAMES: Record<string, string> = {
  "America/Nuuk": "America/Godthab",
  "Asia/Ho_Chi_Minh": "Asia/Saigon",
  "Asia/Kathmandu": "Asia/Katmandu",
  "Asia/Kolkata": "Asia/Calcutta",
  "Asia/Yangon": "Asia/Rangoon",
  "Europe/Kyiv": "Europe/Kiev",
};

/** Returns the offset in milliseconds, or null if the device does not know `timezone`. */
function getUtcOffset(
  epochMilliseconds: number,
  timezone: string,
): number | null {
  try {
    const offset = formatInTimeZone(epochMilliseconds, timezone, "xxx");
    return -Date.parse(`1970-01-01T00:00:00${offset}`);
  } catch {
    const formerName = FORMER_ZONE_NAMES[timezone];
    return formerName ? getUtcOffset(epochMilliseconds, formerName) : null;
  }
}

export function isTimezoneSupported(timezone: string): boolean {
  return getUtcOffset(Date.now(), timezone) !== null;
}

export function formatUtcWallTime(instant: Instant | Date): string {
  return new Date(instant).toISOString().slice(0, "2027-03-20T10:00".length);
}

export function parseUtcWallTime(wallTime: string): Date {
  return new Date(`${wallTime}:00Z`);
}

/** Returns the wall-clock time of `instant`; in UTC if the device does not know `timezone`. */
export function convertToWallTime(instant: Instant, timezone: string): string {
  const epochMilliseconds = new Date(instant).getTime();
  return formatUtcWallTime(
    epochMilliseconds + (getUtcOffset(epochMilliseconds, timezone) ?? 0),
  );
}

/**
 * Returns the ISO timestamp of `wallTime`, or null if a DST change skips that time. A time that
 * occurs twice resolves to its first occurrence.
 */
export function convertFromWallTime(
  wallTime: string,
  timezone: string,
): string | null {
  const wallMilliseconds = parseUtcWallTime(wallTime).getTime();
  for (const distance of [-millisecondsInDay, millisecondsInDay]) {
    const offset = getUtcOffset(wallMilliseconds + distance, timezone);
    if (
      offset !== null &&
      getUtcOffset(wallMilliseconds - offset, timezone) === offset
    ) {
      return new Date(wallMilliseconds - offset).toISOString();
    }
  }
  return null;
}
