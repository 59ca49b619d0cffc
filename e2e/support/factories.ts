// Creates records through the API, as the staff member in the first argument.
import { randomUUID } from "node:crypto";
import { anonymousApi, createApiClient, createUniqueName } from "./api.ts";

const HOUR_MS = 3_600_000;

export function createLocation(director, overrides = {}) {
  return director.api.post("/locations", {
    name: createUniqueName("Chicago"),
    lat: 41.8826,
    lng: -87.6226,
    timezone: "America/Chicago",
    currency: "USD",
    ...overrides,
  });
}

/** Creates a draft that is Live as soon as it is published. */
export function createHunt(staff, location, overrides = {}) {
  return staff.api.post("/hunts", {
    locationId: location.id,
    name: createUniqueName("Hunt"),
    startsAt: new Date(Date.now() - HOUR_MS),
    endsAt: new Date(Date.now() + 4 * HOUR_MS),
    capacity: 20,
    priceCents: 1500,
    ...overrides,
  });
}

export function createStop(staff, hunt, overrides = {}) {
  return staff.api.post(`/hunts/${hunt.id}/stops`, {
    title: "Cloud Gate",
    clue: "Find your reflection",
    lat: 41.8827,
    lng: -87.6233,
    ...overrides,
  });
}

export function createChallenge(staff, stop, overrides = {}) {
  return staff.api.post(`/stops/${stop.id}/challenges`, {
    title: createUniqueName("Question"),
    type: "question",
    answer: "Kapoor",
    xp: 50,
    ...overrides,
  });
}

export async function createApprovedChallenge(director, stop, overrides = {}) {
  const { id, version } = await createChallenge(director, stop, overrides);
  return director.api.post(`/challenges/${id}/review`, {
    decision: "approved",
    version,
  });
}

/** Creates a Live hunt with one `stop` and one 50 XP question, `challenge`. */
export async function createLiveHunt(director, location, overrides = {}) {
  const draft = await createHunt(director, location, overrides);
  const stop = await createStop(director, draft);
  const challenge = await createApprovedChallenge(director, stop);
  return {
    ...(await director.api.post(`/hunts/${draft.id}/publish`)),
    stop,
    challenge,
  };
}

export function createCashSale(staff, hunt, quantity = 1, overrides = {}) {
  return staff.api.post("/sales", {
    huntId: hunt.id,
    quantity,
    method: "cash",
    unitPriceCents: hunt.priceCents,
    tenderedCents: hunt.priceCents * quantity,
    clientRef: randomUUID(),
    ...overrides,
  });
}

/** Returns the new participant, with an `api` client that acts as them. */
export async function redeemCode(code: string, displayName: string) {
  const { participant, participantToken } = await anonymousApi.post(
    "/participant/redemptions",
    { code, displayName, clientRef: randomUUID() },
  );
  return { ...participant, api: createApiClient(participantToken) };
}

export async function createParticipant(staff, hunt, displayName: string) {
  const sale = await createCashSale(staff, hunt);
  return redeemCode(sale.codes[0].code, displayName);
}
