export const ZERO_FIGURES = {
  visits: 0,
  completions: 0,
  revenueCents: 0,
  finisherCount: 0,
  avgCompletionMin: null,
};

export function buildLocationFigures(overrides = {}) {
  return {
    locationId: "location-1",
    locationName: "Chicago Loop",
    currency: "USD",
    currencyDecimals: 2,
    visits: 40,
    completions: 12,
    revenueCents: 150_000,
    finisherCount: 3,
    avgCompletionMin: 75,
    ...overrides,
  };
}

export function buildDashboard(overrides = {}) {
  return {
    startDate: "2020-03-02",
    endDate: "2020-03-04",
    items: [buildLocationFigures()],
    nextCursor: null,
    daily: [
      { day: "2020-03-02", completions: 3 },
      { day: "2020-03-03", completions: 0 },
      { day: "2020-03-04", completions: 9 },
    ],
    topStops: [],
    updatedAt: "2020-03-04T12:00:00Z",
    ...overrides,
  };
}

/** `participantCounts` has the number of participants who completed each stop. */
export function buildFunnel(participantCounts) {
  return participantCounts.map((completedParticipantCount, index) => ({
    stopId: `stop-${index + 1}`,
    order: index + 1,
    title: `Landmark ${index + 1}`,
    completedParticipantCount,
  }));
}

export function buildOperations(overrides = {}) {
  return {
    liveHuntCount: 0,
    suspendedHuntCount: 0,
    pendingReviewCount: 0,
    saleConflictCount: 0,
    failedMailCount: 0,
    services: [{ name: "mysql", isAvailable: true, lastSeenAt: null }],
    liveHunts: [],
    suspendedHunts: [],
    pendingReviews: [],
    saleConflicts: [],
    failedMail: [],
    ...overrides,
  };
}

export function buildAuditEvent(overrides = {}) {
  return {
    id: 1,
    actorId: "staff-1",
    actorName: "Test Operator",
    action: "hunt.published",
    entityType: "hunt",
    entityId: "hunt-1",
    entityName: "Loop Landmarks",
    details: {},
    createdAt: "2020-03-04T12:00:00Z",
    ...overrides,
  };
}
