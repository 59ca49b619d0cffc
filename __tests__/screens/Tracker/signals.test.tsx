import { screen } from "@testing-library/react-native";
import { buildPage } from "../../support/factories";
import { advanceTime, pressControl } from "../../support/renderApp";
import {
  getRankingLabels,
  OTTERS,
  renderTracker,
} from "../../support/renderTracker";
import { buildCompletionMessage } from "../../support/trackerFactories";

const INACTIVITY_ROUTES = {
  "GET /hunts/hunt-1/inactivity": {
    participantIds: [OTTERS.id],
    thresholdMinutes: 20,
    cutoffTime: "2027-01-01T16:40:00Z",
  },
};
const WRONG_ANSWERS_ROUTE = "GET /hunts/hunt-1/wrong-answers";
const WRONG_ANSWER = {
  challengeId: "challenge-1",
  challengeTitle: "Name the sculptor",
  stopId: "stop-1",
  stopTitle: "Cloud Gate",
  expectedAnswer: "Kapoor",
  wrongAnswer: "Anish Kapoor",
  participantCount: 3,
};

test("the inactivity filter lists only inactive participants", async () => {
  await renderTracker({ routes: INACTIVITY_ROUTES });

  await pressControl("Inactive 20+ min (1)", "radio");

  expect(getRankingLabels()).toEqual(["Rank 2, Café Otters, 10 XP"]);
});

test("a completion removes its participant from the inactivity filter", async () => {
  const { deliverMessage } = await renderTracker({ routes: INACTIVITY_ROUTES });
  await pressControl(/^Inactive/, "radio");

  await deliverMessage(
    buildCompletionMessage(OTTERS, { lastActiveAt: "2027-01-01T17:00:00Z" }),
  );

  expect(screen.getByText("Nobody is stuck")).toBeVisible();
});

test("a participant becomes inactive with no message", async () => {
  const { server } = await renderTracker();
  Object.assign(server.routes, INACTIVITY_ROUTES);

  await advanceTime(30_000);

  expect(await screen.findByText("Inactive since 10:00")).toBeVisible();
});

test("a frequent wrong answer opens its challenge in the editor", async () => {
  const { server } = await renderTracker({
    routes: { [WRONG_ANSWERS_ROUTE]: buildPage([WRONG_ANSWER]) },
  });

  await pressControl(/Frequent wrong answer on 1 question/);
  await pressControl(/3 answered “Anish Kapoor”/);

  expect(await screen.findByText("Edit challenge")).toBeVisible();
  expect(server.getRequests("GET /challenges/challenge-1")).toHaveLength(1);
});

test.each(["concierge", "partner"])(
  "a %s does not request the wrong answers",
  async (role) => {
    const { server } = await renderTracker({ role });

    expect(server.getRequests(WRONG_ANSWERS_ROUTE)).toEqual([]);
  },
);
