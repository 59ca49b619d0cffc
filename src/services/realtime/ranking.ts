import type { ParticipantResponse } from "../data/generatedApi";

/**
 * Compares two UTC timestamps of the API to the microsecond, which `Date` would drop. The final
 * "Z" is ignored, because a whole second has no fraction before it.
 */
export function isEarlier(first: string, second: string): boolean {
  return first.slice(0, -1) < second.slice(0, -1);
}

/** Must match RANK_ORDER in the server's tracker/ranking.py. */
function isRankedAbove(
  first: ParticipantResponse,
  second: ParticipantResponse,
): boolean {
  if (first.xpTotal !== second.xpTotal) {
    return first.xpTotal > second.xpTotal;
  }
  if (first.xpReachedAt !== second.xpReachedAt) {
    return isEarlier(first.xpReachedAt, second.xpReachedAt);
  }
  if (first.joinedAt !== second.joinedAt) {
    return isEarlier(first.joinedAt, second.joinedAt);
  }
  return first.id < second.id;
}

function findInsertionIndex(
  ranking: ParticipantResponse[],
  participant: ParticipantResponse,
): number {
  let lowIndex = 0;
  let highIndex = ranking.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middle = ranking[middleIndex];
    if (middle && isRankedAbove(middle, participant)) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/**
 * Returns `ranking` with the highest version of each participant in `updates`, in rank order.
 * Unchanged participants keep their identity, and so does `ranking` if nothing changed.
 */
export function mergeRanking(
  ranking: ParticipantResponse[],
  updates: ParticipantResponse[],
): ParticipantResponse[] {
  const versionsById = new Map<string, number>();
  ranking.forEach(({ id, version }) => versionsById.set(id, version));
  const changesById = new Map<string, ParticipantResponse>();
  for (const update of updates) {
    const knownVersion = versionsById.get(update.id);
    if (knownVersion === undefined || update.version > knownVersion) {
      versionsById.set(update.id, update.version);
      changesById.set(update.id, update);
    }
  }
  if (changesById.size === 0) {
    return ranking;
  }
  const result = ranking.filter(({ id }) => !changesById.has(id));
  for (const participant of changesById.values()) {
    result.splice(findInsertionIndex(result, participant), 0, participant);
  }
  return result;
}
