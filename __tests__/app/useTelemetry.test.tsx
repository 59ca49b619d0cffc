import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { BATCH_INTERVAL_MS } from "../../src/app/useTelemetry";
import { NO_RESPONSE } from "../support/fakeServer";
import { advanceTime, pressControl, renderApp } from "../support/renderApp";

const ROUTE = "POST /telemetry";

test("a minute's screen views are sent in one batch with no identifier", async () => {
  const { server } = await renderApp({ routes: { [ROUTE]: null } });
  await pressControl("More", "tab");

  await advanceTime(BATCH_INTERVAL_MS);

  const [request] = server.getRequests(ROUTE);
  expect(request.authorization).toBeUndefined();
  expect(request.body).toEqual({
    appVersion: "1.2.3",
    platform: "ios",
    screenViews: ["SignIn", "Hunts", "More"],
    errors: [],
  });
});

test("a batch is sent when the app enters the background", async () => {
  AppState.addEventListener.mockClear();
  const { server } = await renderApp({ routes: { [ROUTE]: null } });

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener("background"),
    ),
  );

  expect(server.getRequests(ROUTE)).toHaveLength(1);
});

test("a batch that gets no response does not put the app offline", async () => {
  const { server } = await renderApp({ routes: { [ROUTE]: NO_RESPONSE } });
  // A response to any other request would end the offline state.
  for (const route of [
    "GET /me",
    "GET /hunts",
    "GET /challenges",
    "GET /health/ready",
  ]) {
    server.routes[route] = () => new Promise(() => {});
  }

  await advanceTime(BATCH_INTERVAL_MS);

  expect(server.getRequests(ROUTE)).toHaveLength(1);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test("an uncaught error is reported at the next launch", async () => {
  ErrorUtils.setGlobalHandler(jest.fn());
  const { server, restartApp } = await renderApp({ routes: { [ROUTE]: null } });
  ErrorUtils.getGlobalHandler()(new RangeError(), true);

  await restartApp();

  expect(server.getRequests(ROUTE)[0].body.errors).toMatchObject([
    { errorType: "RangeError" },
  ]);
});
