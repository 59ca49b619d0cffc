import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { API_URL, MAIL_SINK_URL } from "../../dev/addresses.mts";

export const PASSWORD = "huntdesk-dev-password";
export const DIRECTOR_EMAIL = "director@huntdesk.example";

/** Returns request functions that resolve to the response body and reject on an error status. */
export function createApiClient(bearerToken?: string) {
  const bindMethod =
    (method: string) => async (path: string, body?: object) => {
      const isJson = !(body instanceof FormData);
      const response = await fetch(API_URL + path, {
        method,
        headers: {
          ...(isJson && { "Content-Type": "application/json" }),
          ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
        },
        body: isJson ? JSON.stringify(body) : body,
      });
      const text = await response.text();
      if (!response.ok) {
        throw new Error(
          `${method} ${path} returned ${response.status}: ${text}`,
        );
      }
      return text && JSON.parse(text);
    };
  return {
    get: bindMethod("GET"),
    post: bindMethod("POST"),
    put: bindMethod("PUT"),
    patch: bindMethod("PATCH"),
    delete: bindMethod("DELETE"),
  };
}

export const anonymousApi = createApiClient();

/** Returns the profile of `tokens`, with an `api` client that acts as it. */
async function loadStaff(tokens) {
  const api = createApiClient(tokens.accessToken);
  return { ...(await api.get("/me")), api };
}

export async function signInThroughApi(email: string) {
  return loadStaff(
    await anonymousApi.post("/auth/login", { email, password: PASSWORD }),
  );
}

/** Waits for mail number `index` to `recipient`, and returns its link. */
export async function waitForMailLink(
  recipient: string,
  index = 0,
): Promise<string> {
  const fetchLink = async () => {
    const response = await fetch(
      `${MAIL_SINK_URL}/messages?${new URLSearchParams({ recipient })}`,
    );
    return (await response.json())[index]?.link;
  };
  await expect.poll(fetchLink).toBeDefined();
  return fetchLink();
}

export function createUniqueName(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}

export async function createStaff(director, role: string, locations = []) {
  const email = `${role}-${randomUUID()}@huntdesk.example`;
  await director.api.post("/staff", {
    name: createUniqueName(role),
    email,
    role,
    locationIds: locations.map(({ id }) => id),
  });
  const token = new URL(await waitForMailLink(email)).searchParams.get("token");
  return loadStaff(
    await anonymousApi.post("/auth/invitations/accept", {
      token,
      password: PASSWORD,
    }),
  );
}
