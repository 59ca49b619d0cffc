import { createTokenManager } from "../../../src/services/auth/tokenManager";
import { startLiveFeed } from "../../../src/services/realtime/liveFeed";
import { createTokenStorage, TOKENS } from "../../support/dependencies";
import { installFakeWebSocket } from "../../support/fakeWebSocket";

const advanceTime = jest.advanceTimersByTimeAsync;

let sockets, feed, requestTokens, fetchSnapshot, onBatch, onPollingChange;

async function emitReady() {
  sockets.at(-1).emitReady();
  await advanceTime(0);
}

async function emitClose(code = 1006) {
  sockets.at(-1).emitClose(code);
  await advanceTime(0);
}

/** Closes the socket, and returns the simulated milliseconds until the next one opens. */
async function measureBackoff() {
  const socketCount = sockets.length;
  const closeTime = Date.now();
  await emitClose();
  while (sockets.length === socketCount) {
    await advanceTime(250);
  }
  return Date.now() - closeTime;
}

beforeEach(async () => {
  jest.spyOn(Math, "random").mockReturnValue(0);
  sockets = installFakeWebSocket();
  requestTokens = jest.fn(async () => ({ ...TOKENS, accessToken: "access-2" }));
  fetchSnapshot = jest.fn(async () => true);
  onBatch = jest.fn();
  onPollingChange = jest.fn();
  feed = startLiveFeed({
    url: "wss://api.huntdesk.example/hunts/hunt-1/live",
    tokenManager: createTokenManager(createTokenStorage(TOKENS), requestTokens),
    fetchSnapshot,
    onBatch,
    onPollingChange,
  });
  await advanceTime(0);
});

afterEach(() => Math.random.mockRestore());

test("the first message carries the access token", async () => {
  await emitReady();

  expect(sockets[0].sentMessages).toEqual([
    { type: "authenticate", accessToken: "access-1" },
  ]);
});

test("the snapshot is fetched only after ready", async () => {
  sockets[0].onopen();
  expect(fetchSnapshot).not.toHaveBeenCalled();

  sockets[0].emitMessage({ type: "ready" });

  expect(fetchSnapshot).toHaveBeenCalledTimes(1);
});

test("a later message joins the batch without delaying it", async () => {
  await emitReady();
  await advanceTime(20);

  sockets[0].emitMessage({ type: "hunt" });
  await advanceTime(10);

  expect(onBatch.mock.calls).toEqual([
    [[{ type: "ready" }, { type: "hunt" }], true],
  ]);
});

test("heartbeats keep the socket open with no polling", async () => {
  await emitReady();

  for (let index = 0; index < 4; index += 1) {
    await advanceTime(15_000);
    sockets[0].emitMessage({ type: "heartbeat" });
  }

  expect(sockets[0].isClosed).toBe(false);
  expect(fetchSnapshot).toHaveBeenCalledTimes(1);
});

test("a missed heartbeat closes the socket and starts polling", async () => {
  await emitReady();

  await advanceTime(20_000);

  expect(sockets[0].isClosed).toBe(true);
  expect(onPollingChange).toHaveBeenLastCalledWith(true);
});

test("a socket that is not ready in 10 s starts polling", async () => {
  await advanceTime(10_000);

  expect(onPollingChange).toHaveBeenLastCalledWith(true);
});

test.each([1006, 1013, 4403, 4404])(
  "close code %i polls at once and every 5 s",
  async (code) => {
    await emitClose(code);

    await advanceTime(10_000);

    expect(fetchSnapshot).toHaveBeenCalledTimes(3);
  },
);

test("no poll starts while the last one is pending", async () => {
  fetchSnapshot.mockReturnValue(new Promise(() => {}));
  await emitClose();

  await advanceTime(10_000);

  expect(fetchSnapshot).toHaveBeenCalledTimes(1);
});

test("a poll that began before ready does not end the polling", async () => {
  const poll = Promise.withResolvers();
  fetchSnapshot
    .mockReturnValueOnce(poll.promise)
    .mockReturnValue(new Promise(() => {}));
  await measureBackoff();
  await emitReady();

  poll.resolve(true);
  await advanceTime(0);

  expect(onPollingChange).toHaveBeenLastCalledWith(true);
});

test("a failed snapshot is retried until it loads", async () => {
  fetchSnapshot.mockResolvedValue(false);
  await emitReady();

  fetchSnapshot.mockClear().mockResolvedValue(true);
  await advanceTime(15_000);

  expect(fetchSnapshot).toHaveBeenCalledTimes(1);
  expect(onPollingChange).toHaveBeenLastCalledWith(false);
});

test("the backoff doubles up to 30 s", async () => {
  for (const expectedSeconds of [1, 2, 4, 8, 16, 30, 30]) {
    expect(await measureBackoff()).toBe(expectedSeconds * 1000);
  }
});

test("a heartbeat resets the backoff", async () => {
  await measureBackoff();
  await emitReady();

  sockets.at(-1).emitMessage({ type: "heartbeat" });

  expect(await measureBackoff()).toBe(1000);
});

test("skipBackoff replaces the scheduled reconnection", async () => {
  await emitClose();

  feed.skipBackoff();
  feed.skipBackoff();
  await advanceTime(0);
  expect(sockets).toHaveLength(2);

  await advanceTime(1000);
  expect(sockets).toHaveLength(2);
});

test("an expired token is renewed with no polling", async () => {
  await emitReady();

  await emitClose(4401);
  await emitReady();

  expect(sockets[1].sentMessages[0].accessToken).toBe("access-2");
  expect(onPollingChange).not.toHaveBeenCalledWith(true);
});

test("a renewed token that is refused waits for the backoff", async () => {
  await emitClose(4401);

  await emitClose(4401);

  expect(requestTokens).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(2);
});

test("a failed renewal starts polling", async () => {
  requestTokens.mockRejectedValue(new Error("Network Error"));

  await emitClose(4401);

  expect(onPollingChange).toHaveBeenLastCalledWith(true);
});

test("stop cancels the polling, the backoff and the batch", async () => {
  await emitReady();
  await emitClose();

  feed.stop();

  expect(jest.getTimerCount()).toBe(0);
});

test("stop during a renewal opens no socket", async () => {
  sockets[0].emitClose(4401);

  feed.stop();
  await advanceTime(0);

  expect(sockets).toHaveLength(1);
});
