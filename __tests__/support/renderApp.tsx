import { act, fireEvent, render, screen } from "@testing-library/react-native";
import App from "../../App";
import { createDependencies, TOKENS } from "./dependencies";
import { buildPage, buildProfile } from "./factories";
import { startFakeServer } from "./fakeServer";

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressControl(name: string | RegExp, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Sends Android's back gesture to the modal on top. */
export async function requestModalClose() {
  const modals = screen.container.queryAll(({ type }) => type === "Modal");
  await fireEvent(modals.at(-1), "requestClose");
}

/** Renders the whole app against a fake server, and signs in as `role` unless it is null. */
export async function renderApp({
  role = "operator",
  routes = {},
  dependencies: overrides = {},
} = {}) {
  const server = startFakeServer({
    "POST /auth/login": TOKENS,
    "GET /health/ready": { status: "ok" },
    "GET /me": buildProfile({ role }),
    "GET /hunts": buildPage(),
    ...routes,
  });
  const dependencies = createDependencies(overrides);
  await render(<App dependencies={dependencies} />);
  if (role) {
    await fillField("Email", "staff@example.com");
    await fillField("Password", "a valid test password");
    await pressControl("Sign in");
    await screen.findByRole("tab", { name: "More" });
  }

  /** Closes the app once its storage is written, and opens it again. */
  async function restartApp() {
    await advanceTime(1000);
    await screen.unmount();
    jest.clearAllTimers();
    await render(<App dependencies={dependencies} />);
  }

  return { server, dependencies, restartApp };
}
