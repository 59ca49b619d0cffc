export function buildParticipant(overrides = {}) {
  return {
    id: "participant-1",
    huntId: "hunt-1",
    displayName: "Amber Foxes",
    unlockCodeId: "code-1",
    xpTotal: 0,
    xpReachedAt: "2027-01-01T16:00:00Z",
    completedStopCount: 0,
    joinedAt: "2027-01-01T16:00:00Z",
    lastActiveAt: "2027-01-01T16:00:00Z",
    finishedAt: null,
    version: 1,
    ...overrides,
  };
}

export function buildCompletion(overrides = {}) {
  return {
    id: "completion-1",
    participantId: "participant-1",
    participantName: "Amber Foxes",
    challengeId: "challenge-1",
    challengeTitle: "Name the sculptor",
    challengeType: "question",
    stopId: "stop-1",
    stopTitle: "Cloud Gate",
    xpAwarded: 50,
    mediaUrl: null,
    thumbnailUrl: null,
    completedAt: "2027-01-01T16:30:00Z",
    revokedAt: null,
    revokeReason: null,
    ...overrides,
  };
}

/** Returns the live message that carries the next version of `participant`. */
export function buildCompletionMessage(participant, changes = {}) {
  return {
    type: "completion",
    participant: {
      ...participant,
      version: participant.version + 1,
      ...changes,
    },
    completion: buildCompletion({ participantId: participant.id }),
  };
}
