import { screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { TOKENS } from "../../support/dependencies";
import { buildPage } from "../../support/factories";
import { ErrorReply, NO_RESPONSE } from "../../support/fakeServer";
import { advanceTime, pressControl } from "../../support/renderApp";
import {
  deliverEvent,
  FOXES,
  getRankingLabels,
  OTTERS,
  PARTICIPANTS_ROUTE,
  renderTracker,
} from "../../support/renderTracker";
import { buildCompletionMessage } from "../../support/trackerFactories";

const COMPLETION = buildCompletionMessage(OTTERS, { xpTotal: 60 });
const PAGE_AFTER_COMPLETION = buildPage([COMPLETION.participant, FOXES]);
const LABELS_AFTER_COMPLETION = [
  "Rank 1, Café Otters, 60 XP",
  "Rank 2, Amber Foxes, 30 XP",
];

function changeAppState(state: string) {
  return deliverEvent(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );
}

beforeEach(() => AppState.addEventListener.mockClear());

test("the socket uses wss and has no token in its URL", async () => {
  const { sockets } = await renderTracker();

  expect(sockets.map(({ url }) => url)).toEqual([
    "wss://api.huntdesk.example/hunts/hunt-1/live",
  ]);
});

test("no banner shows while the first socket connects", async () => {
  await renderTracker({ isReady: false });

  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test("no banner shows while the token is renewed", async () => {
  const { sockets, closeSocket } = await renderTracker({
    routes: { "POST /auth/refresh": TOKENS },
  });

  await closeSocket(4401);

  expect(sockets).toHaveLength(2);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test("the banner shows the time of the last heartbeat in the location's zone", async () => {
  const { server, deliverMessage } = await renderTracker();
  jest.setSystemTime(new Date("2027-01-01T17:42:00Z"));
  await deliverMessage({ type: "heartbeat" });

  server.routes[PARTICIPANTS_ROUTE] = NO_RESPONSE;
  await advanceTime(90_000);

  expect(screen.getByText("Offline — showing data from 11:42")).toBeVisible();
});

test("a poll updates the ranking and the banner's time", async () => {
  const { server, closeSocket } = await renderTracker();
  await closeSocket(1013);

  jest.setSystemTime(new Date("2027-01-01T17:42:00Z"));
  server.routes[PARTICIPANTS_ROUTE] = PAGE_AFTER_COMPLETION;
  await advanceTime(5000);

  expect(getRankingLabels()).toEqual(LABELS_AFTER_COMPLETION);
  expect(screen.getByText("Offline — showing data from 11:42")).toBeVisible();
});

test("a stale response does not undo a message that arrived first", async () => {
  const { server, sockets, deliverMessage } = await renderTracker({
    isReady: false,
  });
  const response = Promise.withResolvers();
  server.routes[PARTICIPANTS_ROUTE] = () => response.promise;
  await deliverEvent(() => sockets[0].emitReady());
  await deliverMessage(COMPLETION);

  await deliverEvent(() => response.resolve(buildPage([FOXES, OTTERS])));

  expect(getRankingLabels()).toEqual(LABELS_AFTER_COMPLETION);
});

test("a request that began before ready is followed by another", async () => {
  const { server, sockets, closeSocket } = await renderTracker();
  const response = Promise.withResolvers();
  server.routes[PARTICIPANTS_ROUTE] = () => response.promise;
  await closeSocket(1006);
  await advanceTime(1000);
  server.routes[PARTICIPANTS_ROUTE] = PAGE_AFTER_COMPLETION;
  await deliverEvent(() => sockets[1].emitReady());

  await deliverEvent(() => response.resolve(buildPage([FOXES, OTTERS])));

  expect(getRankingLabels()).toEqual(LABELS_AFTER_COMPLETION);
});

test("close code 4403 signs the user out", async () => {
  const message = "No staff access for this account";
  const { server, closeSocket } = await renderTracker();
  server.routes[PARTICIPANTS_ROUTE] = new ErrorReply(
    403,
    "no_staff_access",
    message,
  );

  await closeSocket(4403);

  expect(await screen.findByText(message)).toBeVisible();
});

test("close code 4404 removes the ranking and stops reconnecting", async () => {
  const { server, sockets, closeSocket } = await renderTracker();
  delete server.routes[PARTICIPANTS_ROUTE];

  await closeSocket(4404);
  await advanceTime(60_000);

  expect(screen.getByText("Couldn't load this")).toBeVisible();
  expect(sockets).toHaveLength(1);
});

describe.each([
  ["another screen is on top", () => pressControl(/Amber Foxes/)],
  ["the app is in the background", () => changeAppState("background")],
])("while %s", (_name, hideScreen) => {
  test("no socket is open", async () => {
    const { sockets } = await renderTracker();

    await hideScreen();
    await advanceTime(5000);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
  });

  test("nothing is polled", async () => {
    const { server, closeSocket } = await renderTracker();
    await closeSocket(1013);
    const expectedCount = server.getRequests(PARTICIPANTS_ROUTE).length;

    await hideScreen();
    await advanceTime(60_000);

    expect(server.getRequests(PARTICIPANTS_ROUTE)).toHaveLength(expectedCount);
  });
});

test("returning to the foreground opens a new socket", async () => {
  const { sockets } = await renderTracker();
  await changeAppState("background");

  await changeAppState("active");

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});
