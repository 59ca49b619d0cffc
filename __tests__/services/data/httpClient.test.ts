import { createHttpClient } from "../../../src/services/data/httpClient";
import { createTokenStorage, TOKENS } from "../../support/dependencies";
import {
  ErrorReply,
  NO_RESPONSE,
  startFakeServer,
} from "../../support/fakeServer";

const NEW_TOKENS = { accessToken: "access-2", refreshToken: "refresh-2" };
const UNAUTHORIZED = new ErrorReply(401, "invalid_token");
const REQUEST = { url: "/hunts" };

/** By default the stored access token has expired, and a refresh succeeds. */
function createClient(routes = {}) {
  const server = startFakeServer({
    "GET /hunts": ({ authorization }) =>
      authorization === "Bearer access-2" ? "hunts" : UNAUTHORIZED,
    "POST /auth/refresh": NEW_TOKENS,
    ...routes,
  });
  const options = {
    apiUrl: "https://api.huntdesk.example",
    tokenStorage: createTokenStorage(TOKENS),
    onReachabilityChange: jest.fn(),
    onAccessLost: jest.fn(),
  };
  return { server, ...options, ...createHttpClient(options) };
}

test("a request times out at 15 s", async () => {
  const { sendRequest, server } = createClient();

  await sendRequest(REQUEST);

  expect(server.getRequests("GET /hunts")[0].timeout).toBe(15_000);
});

test("five concurrent 401s share one refresh and are all retried", async () => {
  const { sendRequest, server, onAccessLost } = createClient();

  const bodies = await Promise.all(
    Array.from({ length: 5 }, () => sendRequest(REQUEST)),
  );

  expect(bodies).toEqual(Array(5).fill("hunts"));
  expect(server.getRequests("POST /auth/refresh")).toHaveLength(1);
  expect(onAccessLost).not.toHaveBeenCalled();
});

test("refreshed tokens are stored", async () => {
  const { sendRequest, tokenStorage } = createClient();

  await sendRequest(REQUEST);

  expect(await tokenStorage.readTokens()).toEqual(NEW_TOKENS);
});

test.each([
  ["no response", NO_RESPONSE],
  ["a 500", new ErrorReply(500, "internal_error")],
  ["a 429", new ErrorReply(429, "rate_limited")],
])("a refresh that gets %s keeps the user signed in", async (_name, reply) => {
  const { sendRequest, server, onAccessLost } = createClient({
    "POST /auth/refresh": reply,
  });
  await expect(sendRequest(REQUEST)).rejects.toBeDefined();

  server.routes["POST /auth/refresh"] = NEW_TOKENS;

  expect(await sendRequest(REQUEST)).toBe("hunts");
  expect(onAccessLost).not.toHaveBeenCalled();
});

test.each([
  ["a refused refresh", { "POST /auth/refresh": UNAUTHORIZED }, 1],
  ["a 401 after the refresh", { "GET /hunts": UNAUTHORIZED }, 1],
  [
    "403 no_staff_access",
    { "GET /hunts": new ErrorReply(403, "no_staff_access") },
    1,
  ],
  ["403 forbidden", { "GET /hunts": new ErrorReply(403, "forbidden") }, 0],
])(
  "only lost access signs the user out: %s",
  async (_name, routes, expectedCallCount) => {
    const { sendRequest, onAccessLost } = createClient(routes);

    await expect(sendRequest(REQUEST)).rejects.toBeDefined();

    expect(onAccessLost).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test("a keychain read error is not a sign-out", async () => {
  const { sendRequest, tokenStorage, onAccessLost } = createClient();
  tokenStorage.readTokens.mockRejectedValueOnce(
    new Error("Keychain is locked"),
  );

  await expect(sendRequest(REQUEST)).rejects.toMatchObject({
    code: "unexpected_error",
  });

  expect(await sendRequest(REQUEST)).toBe("hunts");
  expect(onAccessLost).not.toHaveBeenCalled();
});

test("a refresh that completes after a sign-out stores nothing", async () => {
  const { sendRequest, tokenManager, tokenStorage } = createClient({
    "POST /auth/refresh": () =>
      tokenManager.setTokens(null).then(() => NEW_TOKENS),
  });

  await Promise.allSettled([sendRequest(REQUEST)]);

  expect(await tokenStorage.readTokens()).toBeNull();
});

test("a late refusal for the previous user does not sign out the next one", async () => {
  const { sendRequest, tokenManager, onAccessLost } = createClient({
    "POST /auth/refresh": () =>
      tokenManager.setTokens(NEW_TOKENS).then(() => UNAUTHORIZED),
  });

  await Promise.allSettled([sendRequest(REQUEST)]);

  expect(onAccessLost).not.toHaveBeenCalled();
});

test("an anonymous request carries no token", async () => {
  const { sendRequest, server } = createClient({ "GET /health": "ok" });

  await sendRequest({ url: "/health", isAnonymous: true });

  expect(server.getRequests("GET /health")[0].authorization).toBeUndefined();
});

test.each([
  ["no response", false, NO_RESPONSE],
  ["a 503", false, new ErrorReply(503, "service_unavailable")],
  ["a 409", true, new ErrorReply(409, "capacity_exceeded")],
])("%s reports reachability %s", async (_name, expectedReachability, reply) => {
  const { sendRequest, onReachabilityChange } = createClient({
    "GET /hunts": reply,
  });

  await Promise.allSettled([sendRequest(REQUEST)]);

  expect(onReachabilityChange).toHaveBeenLastCalledWith(expectedReachability);
});

test("a captive portal's page with status 200 counts as an unreachable server", async () => {
  const { sendRequest, server, onReachabilityChange } = createClient({
    "GET /hunts": "<html>Log in to Wi-Fi</html>",
  });
  server.headers["content-type"] = "text/html; charset=utf-8";

  await expect(sendRequest(REQUEST)).rejects.toMatchObject({
    code: "server_unreachable",
  });

  expect(onReachabilityChange.mock.calls).toEqual([[false]]);
});
