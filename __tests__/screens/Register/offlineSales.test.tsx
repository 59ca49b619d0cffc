import { screen, userEvent } from "@testing-library/react-native";
import { writeStoredEntry } from "../../../src/services/saleQueue/queueStorage";
import { buildHunt, buildPage } from "../../support/factories";
import {
  buildCashEntry,
  getStoredEntryKeys,
  waitForever,
} from "../../support/fakeSalesApi";
import { ErrorReply } from "../../support/fakeServer";
import {
  disconnectServer,
  openRegister,
  sellForExactCash,
  takeRegisterOffline,
} from "../../support/openRegister";
import { advanceTime, pressControl, renderApp } from "../../support/renderApp";

const HUNT_DELETED = {
  "POST /sales": new ErrorReply(404, "not_found", "Hunt not found"),
};

async function sellOffline() {
  const register = await openRegister();
  const reconnectServer = await takeRegisterOffline(register.server);
  await sellForExactCash();
  await screen.findByText("pending sync");
  return { ...register, reconnectServer };
}

test("an open receipt changes to its codes after reconnecting", async () => {
  const { reconnectServer } = await sellOffline();

  await reconnectServer();

  expect(await screen.findByText("ABCDEF22")).toBeVisible();
  expect(screen.queryByText("pending sync")).toBeNull();
});

test("a sale that syncs the next morning carries the time it was made", async () => {
  jest.setSystemTime(new Date("2027-01-15T23:50:00-06:00"));
  const { api, reconnectServer } = await sellOffline();
  jest.setSystemTime(new Date("2027-01-16T08:00:00-06:00"));

  await reconnectServer();

  await screen.findByText("ABCDEF22");
  expect(api.sales[0].queuedAt).toMatch(/^2027-01-16T05:50/);
});

test("queued tickets are subtracted from the remaining capacity", async () => {
  await sellOffline();

  await pressControl("Done");

  expect(await screen.findByText("19 places left")).toBeVisible();
});

test("a synced sale is subtracted once", async () => {
  const { reconnectServer } = await sellOffline();
  await pressControl("Done");

  await reconnectServer();
  await advanceTime(1000);

  expect(screen.queryByText(/waiting to sync/)).toBeNull();
  expect(screen.getByText("19 places left")).toBeVisible();
});

test("an online sale stays subtracted if the hunts are never fetched again", async () => {
  const { api, server, restartApp } = await openRegister();
  server.routes["POST /sales"] = (request) => {
    disconnectServer(server);
    return api.createSale(request);
  };
  await sellForExactCash();
  await screen.findByText("ABCDEF22");

  await restartApp();
  await pressControl("Register", "tab");

  expect(await screen.findByText("19 places left")).toBeVisible();
});

test("every page of hunts can be sold offline although the Register was never opened", async () => {
  const listHunts = ({ params }) =>
    params.cursor
      ? buildPage([buildHunt({ id: "hunt-2", name: "Second page" })])
      : buildPage([buildHunt()], "next");
  const { server, restartApp } = await renderApp({
    routes: { "GET /hunts": listHunts },
  });
  await advanceTime(1000);
  disconnectServer(server);

  await restartApp();
  await pressControl("Register", "tab");
  await pressControl("Choose a hunt");

  expect(screen.getByRole("radio", { name: /Second page/ })).toBeVisible();
});

test("a hunt that ends while the phone is offline goes off sale", async () => {
  const endsAt = new Date(Date.now() + 45_000).toISOString();
  const { server } = await openRegister({ hunts: [buildHunt({ endsAt })] });
  await takeRegisterOffline(server);

  await advanceTime(31_000);

  expect(await screen.findByText("No hunts on sale")).toBeVisible();
});

test("a conflict's receipt shows the codes once it is accepted", async () => {
  const { api, server, reconnectServer } = await sellOffline();
  const conflict = {
    status: "pending",
    conflictReason: "capacity_exceeded",
    codes: [],
  };
  const createConflict = (request) => {
    const sale = { ...api.createSale(request), ...conflict };
    server.routes["GET /sales/sale-1"] = sale;
    return sale;
  };
  await reconnectServer({ "POST /sales": createConflict });
  await screen.findByText("Needs attention");

  server.routes["GET /sales/sale-1"] = api.sales[0];
  await advanceTime(11_000);

  expect(await screen.findByText("ABCDEF22")).toBeVisible();
});

test("a sale that the server cannot store is kept until the cash is returned", async () => {
  const { reconnectServer } = await sellOffline();
  await reconnectServer(HUNT_DELETED);
  await screen.findByText(/Hunt not found/);
  await pressControl("Cash returned");
  expect(await getStoredEntryKeys()).toHaveLength(1);

  await pressControl("Yes, remove it");

  expect(await screen.findByText("This sale was removed")).toBeVisible();
  expect(await getStoredEntryKeys()).toEqual([]);
});

test("Send again replays a refused sale", async () => {
  const { reconnectServer } = await sellOffline();
  await reconnectServer(HUNT_DELETED);
  await screen.findByText(/Hunt not found/);
  await reconnectServer();

  await pressControl("Send again");

  expect(await screen.findByText("ABCDEF22")).toBeVisible();
});

test("a queued sale opens its receipt from Sales history", async () => {
  await writeStoredEntry(buildCashEntry());
  await openRegister({ routes: { "POST /sales": waitForever } });
  await pressControl(/1 sale waiting to sync/);

  await pressControl(/pending sync/);

  expect(await screen.findByLabelText("QR code, receipt link")).toBeVisible();
});

test("a Concierge can neither open nor remove a colleague's sale", async () => {
  await writeStoredEntry(
    buildCashEntry({
      sellerId: "staff-2",
      sellerName: "Ana",
      refusalMessage: "Hunt not found",
    }),
  );
  await openRegister({ role: "concierge" });

  await pressControl(/A sale needs attention/);

  expect(await screen.findByText("Sold by Ana")).toBeVisible();
  expect(
    screen.queryByRole("button", { name: /Sold by Ana|Cash returned/ }),
  ).toBeNull();
});

test("the next launch says that a sale in progress was kept", async () => {
  const { restartApp } = await openRegister({
    routes: { "POST /sales": waitForever },
  });
  await pressControl("Exact");
  await userEvent.press(screen.getByRole("button", { name: /^Take / }));

  await restartApp();

  expect(
    await screen.findByText("Recovered 1 sale. See Sales history."),
  ).toBeOnTheScreen();
});
