import { screen } from "@testing-library/react-native";
import { buildHunt } from "../../support/factories";
import { ErrorReply } from "../../support/fakeServer";
import { fillField, pressControl } from "../../support/renderApp";
import { FOXES, renderTracker } from "../../support/renderTracker";
import { buildCompletion } from "../../support/trackerFactories";

const REVOKE_LABEL = "Revoke Name the sculptor";

async function renderParticipant({
  role = "operator",
  status = "live",
  ...overrides
} = {}) {
  const tracker = await renderTracker({
    role,
    routes: {
      "GET /hunts/hunt-1": buildHunt({ status }),
      "GET /participants/participant-1": {
        ...FOXES,
        rank: 1,
        isRefunded: false,
        stopCount: 1,
        completedStopIds: [],
        completions: [buildCompletion()],
        ...overrides,
      },
    },
  });
  await pressControl(/Amber Foxes/);
  await screen.findByText("Timeline");
  return tracker;
}

test("the timeline shows times in the location's zone", async () => {
  await renderParticipant();

  expect(screen.getByText("10:30 · Cloud Gate")).toBeVisible();
});

test("a remaining stop shows its clue", async () => {
  await renderParticipant();

  expect(screen.getByText("Find your reflection")).toBeVisible();
});

test("a refunded participant has a notice", async () => {
  await renderParticipant({ isRefunded: true });

  expect(screen.getByText(/This ticket was refunded/)).toBeVisible();
});

test.each([
  ["director", "live", 1],
  ["operator", "live", 1],
  ["operator", "ended", 0],
  ["concierge", "live", 0],
  ["partner", "live", 0],
])(
  "role %s in a hunt with status %s has %i Revoke buttons",
  async (role, status, expectedCount) => {
    await renderParticipant({ role, status });

    expect(screen.queryAllByLabelText(REVOKE_LABEL)).toHaveLength(
      expectedCount,
    );
  },
);

test("a revoked completion shows its reason in place of Revoke", async () => {
  const completion = buildCompletion({
    revokedAt: "2027-01-01T16:45:00Z",
    revokeReason: "Copied answer",
  });

  await renderParticipant({ completions: [completion] });

  expect(screen.getByText("Reason: Copied answer")).toBeVisible();
  expect(screen.queryByLabelText(REVOKE_LABEL)).toBeNull();
});

test("a refused revocation shows the message and keeps the reason", async () => {
  const { server } = await renderParticipant();
  server.routes["POST /completions/completion-1/revoke"] = new ErrorReply(
    409,
    "hunt_read_only",
    "This hunt has ended",
  );

  await pressControl(REVOKE_LABEL);
  await fillField("Reason", "Copied answer");
  await pressControl("Revoke completion");

  expect(await screen.findByText("This hunt has ended")).toBeVisible();
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Copied answer");
});
