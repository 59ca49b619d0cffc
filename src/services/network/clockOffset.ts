import { millisecondsInMinute } from "date-fns/constants";

/**
 * Returns the server's clock less the device's, in milliseconds rounded to minutes, or null if
 * `dateHeader` is not a date. `sentAt` is the device's time at the start of the request.
 */
export function measureClockOffset(
  dateHeader: unknown,
  sentAt: number,
): number | null {
  const serverTime = Date.parse(String(dateHeader));
  if (Number.isNaN(serverTime)) {
    return null;
  }
  // Any time during the request counts as correct: a suspended app can read a response hours late.
  const deviceTime = Math.min(Math.max(serverTime, sentAt), Date.now());
  const minuteCount = Math.round(
    (serverTime - deviceTime) / millisecondsInMinute,
  );
  return minuteCount * millisecondsInMinute;
}
