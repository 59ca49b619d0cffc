export function buildPage(items = [], nextCursor = null) {
  return { items, nextCursor };
}

export function buildProfile(overrides = {}) {
  return {
    id: "staff-1",
    authSubject: "subject-1",
    name: "Test Operator",
    email: "operator@example.com",
    role: "operator",
    locationIds: ["location-1"],
    status: "active",
    createdAt: "2027-01-01T00:00:00Z",
    publicUrl: "https://huntdesk.example",
    ...overrides,
  };
}

export function buildLocation(overrides = {}) {
  return {
    id: "location-1",
    name: "Chicago Loop",
    lat: 41.8826,
    lng: -87.6226,
    timezone: "America/Chicago",
    currency: "USD",
    currencyDecimals: 2,
    hasHunts: true,
    ...overrides,
  };
}

export function buildHunt(overrides = {}) {
  return {
    id: "hunt-1",
    locationId: "location-1",
    locationName: "Chicago Loop",
    timezone: "America/Chicago",
    currency: "USD",
    currencyDecimals: 2,
    name: "Loop Landmarks",
    description: "",
    startsAt: "2027-01-01T16:00:00Z",
    endsAt: "2099-01-01T22:00:00Z",
    capacity: 20,
    priceCents: 1500,
    status: "live",
    suspensionReason: null,
    createdBy: "staff-1",
    updatedAt: "2027-01-01T00:00:00Z",
    version: 1,
    stopCount: 1,
    participantCount: 0,
    allocatedTicketCount: 0,
    remainingCapacity: 20,
    hasSales: false,
    concierges: [],
    publishBlockers: [],
    ...overrides,
  };
}

export function buildStop(overrides = {}) {
  return {
    id: "stop-1",
    huntId: "hunt-1",
    order: 1,
    title: "Cloud Gate",
    clue: "Find your reflection",
    lat: 41.8827,
    lng: -87.6233,
    radiusM: 50,
    version: 1,
    draftChallengeCount: 0,
    pendingChallengeCount: 0,
    approvedChallengeCount: 1,
    rejectedChallengeCount: 0,
    ...overrides,
  };
}
