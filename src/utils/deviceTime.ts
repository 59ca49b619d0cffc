import { format } from "date-fns/format";
import { formatWallTime } from "./dates";
import type { Instant } from "./timeZones";

/** Formats an `instant` that belongs to no location, in the device's time zone. */
export function formatDeviceDateTime(instant: Instant): string {
  return formatWallTime(format(instant, "yyyy-MM-dd'T'HH:mm"));
}
