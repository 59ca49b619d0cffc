import type { FunnelStop, HuntFigures } from "../../services/data/generatedApi";

export type DropOff = { stop: FunnelStop; lostParticipantCount: number };

/**
 * Returns the earliest stop with the largest decrease in participants from the stop before it. The
 * first stop is compared with `visits`.
 */
export function findLargestDropOff({
  visits,
  funnel,
}: Pick<HuntFigures, "visits" | "funnel">): DropOff | undefined {
  let largest: DropOff | undefined;
  let previousCount = visits;
  for (const stop of funnel) {
    const lostParticipantCount = previousCount - stop.completedParticipantCount;
    if (lostParticipantCount > (largest?.lostParticipantCount ?? 0)) {
      largest = { stop, lostParticipantCount };
    }
    previousCount = stop.completedParticipantCount;
  }
  return largest;
}

/** Participants can join a Published hunt, but cannot complete a stop until it starts. */
export function hasFunnel({ visits, status }: HuntFigures): boolean {
  return visits > 0 && status !== "published";
}
