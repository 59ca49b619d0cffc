import { screen, userEvent } from "@testing-library/react-native";
import { buildPage } from "../../support/factories";
import { advanceTime, pressControl, renderApp } from "../../support/renderApp";

function buildChallenge(title: string) {
  return {
    id: title,
    title,
    type: "photo",
    instructions: "",
    answer: null,
    xp: 50,
    status: "pending",
    huntName: "Loop Landmarks",
    stopTitle: "Cloud Gate",
    authorName: "Test Operator",
    version: 1,
  };
}

/** Approves the first of two challenges. `nextQueueReply` answers the refetch of the queue. */
async function approveFirstChallenge(nextQueueReply) {
  const { server } = await renderApp({
    role: "director",
    routes: {
      "GET /challenges": buildPage(["First", "Second"].map(buildChallenge)),
      "POST /challenges/First/review": {},
    },
  });
  await pressControl("Review", "tab");
  await screen.findByText("First");
  server.routes["GET /challenges"] = nextQueueReply;
  // Unlike fireEvent, userEvent does not wait for the handler's promise.
  await userEvent.press(getApproveButton("First"));
}

function getApproveButton(title: string) {
  return screen.getByRole("button", { name: `Approve ${title}` });
}

test("a double tap cannot approve the next challenge", async () => {
  await approveFirstChallenge(buildPage([buildChallenge("Second")]));

  await advanceTime(300);

  expect(screen.queryByText("First")).toBeNull();
  expect(getApproveButton("Second")).toBeDisabled();
});

test("the next challenge can be approved after the double-tap timeout", async () => {
  await approveFirstChallenge(buildPage([buildChallenge("Second")]));

  await advanceTime(1000);

  expect(getApproveButton("Second")).toBeEnabled();
});

test("a challenge cannot be approved again while the queue reloads", async () => {
  await approveFirstChallenge(() => new Promise(() => {}));

  await advanceTime(1000);

  expect(getApproveButton("First")).toBeDisabled();
});
