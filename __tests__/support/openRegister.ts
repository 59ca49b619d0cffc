import { screen, userEvent } from "@testing-library/react-native";
import { buildHunt } from "./factories";
import { createFakeSalesApi } from "./fakeSalesApi";
import { NO_RESPONSE } from "./fakeServer";
import { advanceTime, pressControl, renderApp } from "./renderApp";

/** Signs in and opens the Register tab against a fake sales API. */
export async function openRegister({
  hunts = [buildHunt()],
  routes = {},
  ...appOptions
} = {}) {
  const api = createFakeSalesApi(hunts);
  const app = await renderApp({
    ...appOptions,
    routes: { ...api.routes, ...routes },
  });
  await pressControl("Register", "tab");
  await advanceTime(100);
  return { ...app, api };
}

/** Makes every route fail with no response. Returns the function that reconnects. */
export function disconnectServer({ routes }) {
  const originalRoutes = { ...routes };
  for (const route of [...Object.keys(routes), "POST /telemetry"]) {
    routes[route] = NO_RESPONSE;
  }
  return async function reconnectServer(overrides = {}) {
    Object.assign(routes, originalRoutes, overrides);
    await advanceTime(5000);
  };
}

/** Disconnects, and waits until the Register's next refetch has noticed. */
export async function takeRegisterOffline(server) {
  const reconnectServer = disconnectServer(server);
  await advanceTime(30_000);
  await screen.findByText("Offline — cash sales will sync later");
  return reconnectServer;
}

export async function sellForExactCash() {
  await pressControl("Exact");
  await pressControl(/^Take /);
}

export async function sellByCard() {
  await pressControl("Card", "radio");
  // pressControl would wait for the whole submission, which ends only after the reader.
  await userEvent.press(screen.getByRole("button", { name: /^Charge / }));
}
