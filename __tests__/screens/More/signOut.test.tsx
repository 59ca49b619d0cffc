import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { writeStoredEntry } from "../../../src/services/saleQueue/queueStorage";
import { buildHunt, buildPage } from "../../support/factories";
import { buildCashEntry } from "../../support/fakeSalesApi";
import { ErrorReply, NO_RESPONSE } from "../../support/fakeServer";
import { advanceTime, pressControl, renderApp } from "../../support/renderApp";

const HUNTS = buildPage([buildHunt()]);
const USER_RECORDS = /Loop Landmarks|operator@example.com/;

async function readAllStorage() {
  await advanceTime(1000);
  const keys = await AsyncStorage.getAllKeys();
  return JSON.stringify(await AsyncStorage.getMany(keys));
}

async function openSignOutDialog() {
  await pressControl("More", "tab");
  await pressControl("Sign out");
  await screen.findByText("Sign out?");
}

async function signOut() {
  await openSignOutDialog();
  const buttons = screen.getAllByRole("button", { name: "Sign out" });
  await fireEvent.press(buttons.at(-1));
  await screen.findByRole("button", { name: "Sign in" });
}

test("Cancel keeps the user signed in", async () => {
  await renderApp();
  await openSignOutDialog();

  await pressControl("Cancel");

  expect(screen.getByText("Test Operator")).toBeVisible();
});

test("the sign-out dialog warns of an unsent sale", async () => {
  await writeStoredEntry(buildCashEntry());
  await renderApp({ routes: { "POST /sales": NO_RESPONSE } });

  await openSignOutDialog();

  expect(screen.getByText(/This phone has 1 unsent sale/)).toBeVisible();
});

test("signing out removes the tokens although the server is unreachable", async () => {
  const { dependencies } = await renderApp({
    routes: { "POST /auth/logout": NO_RESPONSE },
  });

  await signOut();

  expect(await dependencies.tokenStorage.readTokens()).toBeNull();
});

test("signing out removes the user's records from storage", async () => {
  await renderApp({ routes: { "GET /hunts": HUNTS } });
  expect(await readAllStorage()).toMatch("Loop Landmarks");

  await signOut();

  expect(await readAllStorage()).not.toMatch(USER_RECORDS);
});

test("a suspension removes the user's records from storage", async () => {
  const { server } = await renderApp({ routes: { "GET /hunts": HUNTS } });
  server.routes["GET /me"] = new ErrorReply(403, "no_staff_access");

  await advanceTime(60_000);

  await screen.findByRole("button", { name: "Sign in" });
  expect(await readAllStorage()).not.toMatch(USER_RECORDS);
});

test("a response that arrives after the sign-out is not stored", async () => {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  await renderApp({ routes: { "GET /hunts": () => response } });
  await signOut();

  sendResponse(HUNTS);

  expect(await readAllStorage()).not.toMatch(USER_RECORDS);
});
