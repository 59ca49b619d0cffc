import { act, screen } from "@testing-library/react-native";
import { buildHunt, buildPage, buildStop } from "./factories";
import { installFakeWebSocket } from "./fakeWebSocket";
import { advanceTime, pressControl, renderApp } from "./renderApp";
import { buildParticipant } from "./trackerFactories";

export const PARTICIPANTS_ROUTE = "GET /hunts/hunt-1/participants";
export const FOXES = buildParticipant({ xpTotal: 30 });
export const OTTERS = buildParticipant({
  id: "participant-2",
  displayName: "Café Otters",
  xpTotal: 10,
});

/** Runs `emitEvent`, then the batch and the renders and requests that follow from it. */
export async function deliverEvent(emitEvent: () => void) {
  await act(emitEvent);
  await advanceTime(50);
  await advanceTime(50);
}

/** Returns the rank, name and XP of each row. Recycled rows are not in order in the tree. */
export function getRankingLabels() {
  return screen
    .queryAllByRole("button", { name: /^Rank / })
    .map((row) => row.props.accessibilityLabel.match(/^.* XP/)[0])
    .sort();
}

/** Opens Live Tracker at 11:00 in the hunt's zone. Its first socket is ready unless `isReady` is false. */
export async function renderTracker({
  routes = {},
  isReady = true,
  ...appOptions
} = {}) {
  jest.setSystemTime(new Date("2027-01-01T17:00:00Z"));
  const sockets = installFakeWebSocket();
  const app = await renderApp({
    ...appOptions,
    routes: {
      "GET /hunts": buildPage([buildHunt()]),
      "GET /hunts/hunt-1": buildHunt(),
      "GET /hunts/hunt-1/stops": buildPage([buildStop()]),
      [PARTICIPANTS_ROUTE]: buildPage([FOXES, OTTERS]),
      "GET /hunts/hunt-1/stop-progress": buildPage([
        { stopId: "stop-1", completedParticipantCount: 0 },
      ]),
      "GET /hunts/hunt-1/inactivity": {
        participantIds: [],
        thresholdMinutes: 20,
        cutoffTime: null,
      },
      "GET /hunts/hunt-1/wrong-answers": buildPage(),
      "GET /hunts/hunt-1/announcements": buildPage(),
      ...routes,
    },
  });
  await pressControl(/Hunts/, "tab");
  await pressControl(/Loop Landmarks/);
  await pressControl("Live Tracker");
  await screen.findByRole("radio", { name: "Ranking" });
  if (isReady) {
    await deliverEvent(() => sockets[0].emitReady());
  }
  return {
    ...app,
    sockets,
    deliverMessage: (message) =>
      deliverEvent(() => sockets.at(-1).emitMessage(message)),
    closeSocket: (code) => deliverEvent(() => sockets.at(-1).emitClose(code)),
  };
}
