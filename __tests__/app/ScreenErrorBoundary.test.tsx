import { screen } from "@testing-library/react-native";
import { BATCH_INTERVAL_MS } from "../../src/app/useTelemetry";
import { buildHunt, buildPage } from "../support/factories";
import { advanceTime, pressControl, renderApp } from "../support/renderApp";

/** Makes the hunt list throw while it renders, and then repairs the server's response. */
async function triggerRenderError() {
  const { server } = await renderApp();
  // React logs each error that a boundary catches.
  console.error.mockImplementationOnce(() => {});
  server.routes["GET /hunts"] = buildPage([buildHunt({ startsAt: "invalid" })]);
  await pressControl("Live", "radio");
  await screen.findByText("This screen stopped working");
  console.error.mockClear();
  server.routes["GET /hunts"] = buildPage([buildHunt()]);
  return server;
}

test("Back to start recovers, without the cached response that caused the error", async () => {
  await triggerRenderError();

  await pressControl("Back to start");
  await pressControl("Live", "radio");

  expect(await screen.findByText("Loop Landmarks")).toBeVisible();
});

test("a render error is reported", async () => {
  const server = await triggerRenderError();

  await advanceTime(BATCH_INTERVAL_MS);

  expect(server.getRequests("POST /telemetry")[0].body.errors).toMatchObject([
    { errorType: "RangeError" },
  ]);
});

test("background tasks keep running behind the fallback", async () => {
  const server = await triggerRenderError();
  const requestCount = server.getRequests("GET /me").length;

  await advanceTime(60_000);

  expect(server.getRequests("GET /me")).toHaveLength(requestCount + 1);
});
