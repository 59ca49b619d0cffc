import type { CompletionDetailResponse } from "../../services/data/generatedApi";
import { formatDateTime, formatTime, getLocalDay } from "../../utils/dates";
import { formatCount } from "../../utils/numbers";

/** Formats `timestamp` as "14:05", with its day unless that is today in `timezone`. */
export function formatEventTime(timestamp: string, timezone: string): string {
  const isToday =
    getLocalDay(timestamp, timezone) === getLocalDay(Date.now(), timezone);
  return (isToday ? formatTime : formatDateTime)(timestamp, timezone);
}

export function formatStopProgress(
  completedStopCount: number,
  stopCount: number,
): string {
  return `${completedStopCount} of ${formatCount(stopCount, "stop")}`;
}

/** Formats the time and the stop of a completion: "14:05 · Cloud Gate". */
export function formatCompletionContext(
  { completedAt, stopTitle }: CompletionDetailResponse,
  timezone: string,
): string {
  return `${formatEventTime(completedAt, timezone)} · ${stopTitle}`;
}
