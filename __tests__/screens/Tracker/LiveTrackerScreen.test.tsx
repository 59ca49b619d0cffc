import { screen } from "@testing-library/react-native";
import * as RankTileModule from "../../../src/screens/Tracker/components/RankTile";
import { buildHunt, buildPage } from "../../support/factories";
import { advanceTime, fillField, pressControl } from "../../support/renderApp";
import {
  deliverEvent,
  getRankingLabels,
  OTTERS,
  PARTICIPANTS_ROUTE,
  renderTracker,
} from "../../support/renderTracker";
import { buildCompletionMessage } from "../../support/trackerFactories";

const PROGRESS_ROUTE = "GET /hunts/hunt-1/stop-progress";

test("a row has the rank, XP, stops and last activity in the location's zone", async () => {
  await renderTracker();

  expect(
    screen.getByRole("button", {
      name: "Rank 1, Amber Foxes, 30 XP, 0 of 1 stop, Last active 10:00",
    }),
  ).toBeVisible();
});

test("a participant who joins replaces the empty message", async () => {
  const { deliverMessage } = await renderTracker({
    routes: { [PARTICIPANTS_ROUTE]: buildPage() },
  });
  expect(screen.getByText("Nobody has joined yet")).toBeVisible();

  await deliverMessage({ type: "participant", participant: OTTERS });

  expect(getRankingLabels()).toEqual(["Rank 1, Café Otters, 10 XP"]);
});

test("a batch renders its changed row once and no other row", async () => {
  const renderRankTile = jest.spyOn(RankTileModule, "default");
  const { sockets } = await renderTracker();
  renderRankTile.mockClear();

  await deliverEvent(() => {
    for (const version of [2, 3, 4]) {
      sockets[0].emitMessage(
        buildCompletionMessage(OTTERS, { version, xpTotal: 10 + version }),
      );
    }
  });

  expect(renderRankTile.mock.calls.map(([{ rank }]) => rank)).toEqual([2]);
});

test("a search result keeps its overall rank", async () => {
  await renderTracker();

  await fillField("Search participants", " cafe ");
  await advanceTime(250);

  expect(getRankingLabels()).toEqual(["Rank 2, Café Otters, 10 XP"]);
});

test("the map's count follows a completion", async () => {
  const { server, deliverMessage } = await renderTracker();
  server.routes[PROGRESS_ROUTE] = buildPage([
    { stopId: "stop-1", completedParticipantCount: 1 },
  ]);

  await deliverMessage(buildCompletionMessage(OTTERS));
  await advanceTime(2000);

  expect(screen.getByTestId("map").props.markers).toMatchObject([
    { label: "Stop 1, Cloud Gate, completed by 1", radiusM: 50 },
  ]);
});

test("a burst of completions shares one request for the stop counts", async () => {
  const { server, deliverMessage } = await renderTracker();
  const initialCount = server.getRequests(PROGRESS_ROUTE).length;

  for (const version of [2, 3, 4]) {
    await deliverMessage(buildCompletionMessage(OTTERS, { version }));
  }
  await advanceTime(10_000);

  expect(server.getRequests(PROGRESS_ROUTE)).toHaveLength(initialCount + 1);
});

test("the ranking and the stop counts show without a map", async () => {
  await renderTracker({ dependencies: { MapView: null } });
  expect(getRankingLabels()).toHaveLength(2);

  await pressControl("Stops", "radio");

  expect(await screen.findByText("Completed by 0 of 2")).toBeVisible();
});

test("a hunt message reloads the hunt's status", async () => {
  const { server, deliverMessage } = await renderTracker();
  server.routes["GET /hunts/hunt-1"] = buildHunt({ status: "paused" });

  await deliverMessage({ type: "hunt" });

  expect(screen.getByText("Paused")).toBeVisible();
});

test.each([
  ["director", "live", 1],
  ["operator", "live", 1],
  ["operator", "ended", 0],
  ["concierge", "live", 0],
  ["partner", "live", 0],
])(
  "role %s in a hunt with status %s has %i announcement fields",
  async (role, status, expectedCount) => {
    await renderTracker({
      role,
      routes: { "GET /hunts/hunt-1": buildHunt({ status }) },
    });

    await pressControl("Announcements");
    await screen.findByText("No announcements yet.");

    expect(screen.queryAllByLabelText("Message")).toHaveLength(expectedCount);
  },
);
