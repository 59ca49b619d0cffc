import { screen } from "@testing-library/react-native";
import { buildHunt, buildPage } from "../../support/factories";
import { ErrorReply, NO_RESPONSE } from "../../support/fakeServer";
import { advanceTime, pressControl, renderApp } from "../../support/renderApp";

const ONE_HUNT = { "GET /hunts": buildPage([buildHunt()]) };

test("a Concierge with no hunts sees the empty message and no New button", async () => {
  await renderApp({ role: "concierge" });

  expect(await screen.findByText("No hunts assigned")).toBeVisible();
  expect(screen.queryByRole("button", { name: "New" })).toBeNull();
});

test("a status chip filters on the server", async () => {
  const { server } = await renderApp();

  await pressControl("Draft", "radio");

  expect(await screen.findByText("No hunts match")).toBeVisible();
  expect(server.getRequests("GET /hunts").at(-1).params.status).toEqual([
    "draft",
  ]);
});

test("the next page is appended", async () => {
  const listHunts = ({ params }) =>
    params.cursor === "next"
      ? buildPage([buildHunt({ id: "hunt-2", name: "Second page" })])
      : buildPage([buildHunt()], "next");
  await renderApp({ routes: { "GET /hunts": listHunts } });

  expect(await screen.findByText("Second page")).toBeVisible();
  expect(screen.getByText("Loop Landmarks")).toBeVisible();
});

test("Retry reloads a list that failed", async () => {
  const { server } = await renderApp({
    routes: { "GET /hunts": new ErrorReply(500, "internal_error") },
  });
  await screen.findByText("Couldn't load this");
  Object.assign(server.routes, ONE_HUNT);

  await pressControl("Retry");

  expect(await screen.findByText("Loop Landmarks")).toBeVisible();
});

test("cached hunts show after a restart before any response arrives", async () => {
  const { server, restartApp } = await renderApp({ routes: ONE_HUNT });
  await screen.findByText("Loop Landmarks");
  server.routes["GET /hunts"] = server.routes["GET /me"] = () =>
    new Promise(() => {});

  await restartApp();

  expect(await screen.findByText("Loop Landmarks")).toBeVisible();
});

test("the list reloads by itself once the server is reachable again", async () => {
  const { server } = await renderApp({
    role: "concierge",
    routes: { "GET /hunts": NO_RESPONSE },
  });
  Object.assign(server.routes, { "GET /me": NO_RESPONSE });
  await pressControl("Retry");
  await screen.findByText("Offline — showing saved data");

  Object.assign(server.routes, ONE_HUNT);
  await advanceTime(5000);

  expect(await screen.findByText("Loop Landmarks")).toBeVisible();
});

test("a list that a mutation invalidated while it was hidden still shows offline", async () => {
  const draft = buildHunt({
    id: "hunt-2",
    name: "Cached draft",
    status: "draft",
  });
  const { server } = await renderApp({
    routes: {
      "GET /hunts": ({ params }) =>
        buildPage([params.status?.[0] === "draft" ? draft : buildHunt()]),
      "GET /hunts/hunt-1": buildHunt(),
      "GET /hunts/hunt-1/stops": buildPage(),
      "POST /hunts/hunt-1/pause": buildHunt({ status: "paused" }),
    },
  });
  await pressControl("Draft", "radio");
  await screen.findByText("Cached draft");
  await pressControl("All", "radio");
  for (const name of [/Loop Landmarks/, "Pause", "Back"]) {
    await pressControl(name);
  }
  await advanceTime(120_000);
  server.routes["GET /hunts"] = NO_RESPONSE;

  await pressControl("Draft", "radio");

  await screen.findByText("Offline — showing saved data");
  expect(screen.getByText("Cached draft")).toBeVisible();
});
