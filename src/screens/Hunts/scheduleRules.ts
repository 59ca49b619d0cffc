import { millisecondsInDay, millisecondsInWeek } from "date-fns/constants";
import type { FormErrors } from "../../components/form/ApiForm";
import { validateWallTime } from "../../components/form/validators";
import type {
  HuntResponse,
  ScheduleRequest,
} from "../../services/data/generatedApi";
import { requireValue } from "../../utils/assertions";
import { getLocalDay } from "../../utils/dates";
import {
  convertFromWallTime,
  convertToWallTime,
  formatUtcWallTime,
  parseUtcWallTime,
} from "../../utils/timeZones";

/** Wall-clock times in the location's zone. */
export type ScheduleValues = { startsAt: string; endsAt: string };

type ScheduledHunt = Pick<HuntResponse, "startsAt" | "endsAt" | "timezone">;

export function getDefaultSchedule(timezone: string): ScheduleValues {
  const tomorrow = getLocalDay(Date.now() + millisecondsInDay, timezone);
  return { startsAt: `${tomorrow}T10:00`, endsAt: `${tomorrow}T16:00` };
}

export function getScheduleValues({
  startsAt,
  endsAt,
  timezone,
}: ScheduledHunt): ScheduleValues {
  return {
    startsAt: convertToWallTime(startsAt, timezone),
    endsAt: convertToWallTime(endsAt, timezone),
  };
}

/** Returns the same weekday and times as `hunt`, in the first later week that is in the future. */
export function getNextWeeklySchedule(hunt: ScheduledHunt): ScheduleValues {
  const weekCount = Math.max(
    1,
    Math.ceil((Date.now() - Date.parse(hunt.startsAt)) / millisecondsInWeek),
  );
  const addWeeks = (wallTime: string): string =>
    formatUtcWallTime(
      parseUtcWallTime(wallTime).getTime() + weekCount * millisecondsInWeek,
    );
  const { startsAt, endsAt } = getScheduleValues(hunt);
  return { startsAt: addWeeks(startsAt), endsAt: addWeeks(endsAt) };
}

export function validateSchedule(
  { startsAt, endsAt }: ScheduleValues,
  timezone: string,
): FormErrors<ScheduleValues> {
  return {
    startsAt: validateWallTime(startsAt, timezone),
    endsAt: validateWallTime(endsAt, timezone),
  };
}

export function buildScheduleRequest(
  { startsAt, endsAt }: ScheduleValues,
  timezone: string,
): ScheduleRequest {
  return {
    startsAt: requireValue(convertFromWallTime(startsAt, timezone), "startsAt"),
    endsAt: requireValue(convertFromWallTime(endsAt, timezone), "endsAt"),
  };
}
