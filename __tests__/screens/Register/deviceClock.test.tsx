import { screen } from "@testing-library/react-native";
import { buildHunt } from "../../support/factories";
import {
  disconnectServer,
  openRegister,
  sellForExactCash,
  takeRegisterOffline,
} from "../../support/openRegister";
import { advanceTime, pressControl } from "../../support/renderApp";

const DEVICE_TIME = new Date("2027-01-17T11:00:00Z");

/** The server's time is 11:00 on 15 January, and the device's clock is two days ahead. */
async function openRegisterWithClockOffset() {
  jest.setSystemTime(DEVICE_TIME);
  const register = await openRegister({
    hunts: [buildHunt({ endsAt: "2027-01-15T12:00:00Z" })],
    routes: { "GET /hunts/hunt-1/finish-time": { medianMinutes: 85 } },
  });
  register.server.headers.date = "Fri, 15 Jan 2027 11:00:30 GMT";
  await advanceTime(31_000);
  return register;
}

test("a wrong device clock does not end a hunt offline, even after a restart", async () => {
  const { server, restartApp } = await openRegisterWithClockOffset();
  disconnectServer(server);

  await restartApp();
  // restartApp resets Jest's clock.
  jest.setSystemTime(DEVICE_TIME);
  await pressControl("Register", "tab");
  await takeRegisterOffline(server);

  expect(screen.getByText("Take $15.00 cash")).toBeVisible();
});

test("a queued sale is dated by the server's clock", async () => {
  const { api, server } = await openRegisterWithClockOffset();
  const reconnectServer = await takeRegisterOffline(server);
  await sellForExactCash();

  await reconnectServer();

  await screen.findByText("ABCDEF22");
  expect(api.sales[0].queuedAt).toMatch(/^2027-01-15T11:01/);
});

test("the finish-time warning follows the server's clock", async () => {
  await openRegisterWithClockOffset();

  expect(screen.getByText(/This hunt ends in 59\./)).toBeVisible();
});
