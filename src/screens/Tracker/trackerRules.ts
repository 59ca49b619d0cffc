import { isManager } from "../../context/ProfileContext";
import type {
  HuntResponse,
  InactivityResponse,
  ParticipantResponse,
  StaffRole,
  StopProgressResponse,
  StopResponse,
} from "../../services/data/generatedApi";
import { isHuntReadOnly } from "../../services/data/huntStatus";
import { isEarlier } from "../../services/realtime/ranking";
import { matchesSearch } from "../../utils/search";

type RankingEntry = {
  id: string;
  rank: number;
  participant: ParticipantResponse;
  isInactive: boolean;
};

/** `completedParticipantCount` is undefined until the stop's progress has loaded. */
export type TrackedStop = StopResponse & { completedParticipantCount?: number };

/** True if `role` may send announcements and revoke completions in `hunt`. */
export function canModerateHunt(hunt: HuntResponse, role: StaffRole): boolean {
  return isManager(role) && !isHuntReadOnly(hunt);
}

/** A participant in `inactivity` counts as active again after a later completion. */
export function buildRankingEntries(
  ranking: ParticipantResponse[],
  inactivity: InactivityResponse | undefined,
): RankingEntry[] {
  const inactiveIds = new Set(inactivity?.participantIds);
  const cutoffTime = inactivity?.cutoffTime ?? null;
  return ranking.map((participant, index) => ({
    id: participant.id,
    rank: index + 1,
    participant,
    isInactive:
      cutoffTime !== null &&
      inactiveIds.has(participant.id) &&
      !isEarlier(cutoffTime, participant.lastActiveAt),
  }));
}

/** The matcher caches its results, because every batch of live messages filters all names again. */
export function createNameMatcher(search: string): (name: string) => boolean {
  const resultsByName = new Map<string, boolean>();
  return (name) => {
    if (search === "") {
      return true;
    }
    const isMatch = resultsByName.get(name) ?? matchesSearch(name, search);
    resultsByName.set(name, isMatch);
    return isMatch;
  };
}

export function buildTrackedStops(
  stops: StopResponse[],
  progress: StopProgressResponse[] = [],
): TrackedStop[] {
  const countsByStopId = new Map(
    progress.map((item) => [item.stopId, item.completedParticipantCount]),
  );
  return stops.map((stop) => ({
    ...stop,
    completedParticipantCount: countsByStopId.get(stop.id),
  }));
}
