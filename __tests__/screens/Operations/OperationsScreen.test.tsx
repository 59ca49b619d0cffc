import { screen } from "@testing-library/react-native";
import { buildOperations } from "../../support/directorFactories";
import { buildHunt } from "../../support/factories";
import { ErrorReply } from "../../support/fakeServer";
import { advanceTime, pressControl, renderApp } from "../../support/renderApp";

async function openOperations(overrides = {}, versions = []) {
  const { server } = await renderApp({
    role: "director",
    routes: {
      "GET /operations": buildOperations(overrides),
      "GET /telemetry/summary": { versions, topScreens: [], topErrors: [] },
    },
  });
  await pressControl("Open operations");
  await screen.findByText("Services");
  return server;
}

test("a live hunt shows its places sold", async () => {
  await openOperations({
    liveHuntCount: 1,
    liveHunts: [buildHunt({ allocatedTicketCount: 18 })],
  });

  expect(screen.getByText("18 of 20 places sold")).toBeVisible();
});

test("a list that the server truncated gives its total", async () => {
  await openOperations({ liveHuntCount: 35, liveHunts: [buildHunt()] });

  expect(screen.getByText("This list holds the first 1 of 35.")).toBeVisible();
});

test("an unavailable service shows its effect", async () => {
  await openOperations({
    services: [{ name: "worker", isAvailable: false, lastSeenAt: null }],
  });

  expect(screen.getByText("Down")).toBeVisible();
  expect(screen.getByText(/Emails aren't sent/)).toBeVisible();
});

test("MySQL is no longer shown as running once the request fails with 503", async () => {
  const server = await openOperations();
  server.routes["GET /operations"] = new ErrorReply(
    503,
    "database_unavailable",
  );

  await advanceTime(30_000);

  expect(await screen.findByText("Unknown")).toBeVisible();
  expect(screen.queryByText("Running")).toBeNull();
});

test("App usage lists the errors of each version", async () => {
  await openOperations({}, [
    {
      appVersion: "1.4.0",
      platform: "android",
      screenViewCount: 1200,
      errorCount: 3,
      lastSeenDay: "2020-03-04",
    },
  ]);

  await pressControl("App usage", "radio");

  expect(await screen.findByText("1.4.0 on Android")).toBeVisible();
  expect(screen.getByText("3 errors")).toBeVisible();
});

test("App usage has an empty state before the first batch", async () => {
  await openOperations();

  await pressControl("App usage", "radio");

  expect(await screen.findByText("No usage yet")).toBeVisible();
});
