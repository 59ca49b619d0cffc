import Clipboard from "@react-native-clipboard/clipboard";
import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { buildHunt, buildPage } from "../../support/factories";
import { failQueueStorage, waitForever } from "../../support/fakeSalesApi";
import { ErrorReply } from "../../support/fakeServer";
import { openRegister, sellForExactCash } from "../../support/openRegister";
import { advanceTime, fillField, pressControl } from "../../support/renderApp";

const buildTwoHunts = () => [
  buildHunt(),
  buildHunt({ id: "hunt-2", name: "River Walk" }),
];

test("the tab, Exact and Take complete a sale", async () => {
  const { dependencies } = await openRegister();

  await sellForExactCash();

  expect(await screen.findByText("ABCDEF22")).toBeVisible();
  expect(dependencies.triggerHaptic.mock.calls).toEqual([["success"]]);
});

test.each(["40,50", "40.50"])(
  "%p tendered for $30.00 gives $10.50 change",
  async (text) => {
    const { api } = await openRegister();
    await pressControl("Add a ticket");
    await fillField("Amount tendered", text);

    await pressControl("Take $30.00 cash");

    await screen.findByText("Receipt and Codes");
    expect(screen.getByText("$10.50")).toBeVisible();
    expect(api.sales).toMatchObject([{ quantity: 2, tenderedCents: 4050 }]);
  },
);

test("two taps before the next render make one sale", async () => {
  const { api } = await openRegister();
  await pressControl("Exact");
  const { onClick } = screen.getByRole("button", { name: /^Take / }).props;

  await act(async () => {
    onClick({});
    onClick({});
  });

  await screen.findByText("ABCDEF22");
  expect(api.sales).toHaveLength(1);
});

test("Done returns to an empty Register", async () => {
  await openRegister();
  await pressControl("Add a ticket");
  await sellForExactCash();

  await pressControl("Done");

  expect(await screen.findByText("Take $15.00 cash")).toBeVisible();
  expect(screen.getByLabelText("Amount tendered")).toHaveDisplayValue("");
});

test("a full hunt cannot be sold", async () => {
  await openRegister({ hunts: [buildHunt({ remainingCapacity: 0 })] });

  expect(await screen.findByText("No places left")).toBeVisible();
  expect(screen.getByRole("button", { name: /^Take / })).toBeDisabled();
});

test("the cached hunt stays on sale when its refetch is refused", async () => {
  const { server } = await openRegister();
  server.routes["GET /hunts"] = new ErrorReply(429, "rate_limited");
  await advanceTime(31_000);

  await sellForExactCash();

  expect(await screen.findByText("ABCDEF22")).toBeVisible();
});

test("a changed price shows the new total", async () => {
  const hunt = buildHunt();
  const refusal = new ErrorReply(
    409,
    "price_mismatch",
    "The price has changed",
  );
  await openRegister({ hunts: [hunt], routes: { "POST /sales": refusal } });
  hunt.priceCents = 1800;

  await sellForExactCash();

  expect(await screen.findByText("Take $18.00 cash")).toBeVisible();
  expect(screen.getByText("The price has changed")).toBeVisible();
});

test("Take after a price rise says that the tendered amount is too low", async () => {
  const hunt = buildHunt();
  await openRegister({
    hunts: [hunt],
    routes: { "POST /sales": new ErrorReply(409, "price_mismatch") },
  });
  hunt.priceCents = 1800;
  await sellForExactCash();

  await pressControl("Take $18.00 cash");

  expect(
    screen.getByText("Amount tendered: That is $3.00 less than the total"),
  ).toBeVisible();
});

test("a capacity refusal ends when a colleague raises the capacity", async () => {
  const hunt = buildHunt();
  const refusal = new ErrorReply(409, "capacity_exceeded", "No places left");
  await openRegister({ hunts: [hunt], routes: { "POST /sales": refusal } });
  hunt.remainingCapacity = 0;
  await sellForExactCash();
  await screen.findByText("Sold out");

  hunt.remainingCapacity = 5;
  await advanceTime(31_000);

  expect(screen.queryByText("No places left")).toBeNull();
  expect(screen.getByLabelText("Amount tendered")).toHaveDisplayValue("15.00");
});

test("a hunt that goes off sale shows the refusal and is not replaced", async () => {
  const hunts = buildTwoHunts();
  const refusal = new ErrorReply(
    409,
    "hunt_not_on_sale",
    "This hunt is suspended",
  );
  await openRegister({ hunts, routes: { "POST /sales": refusal } });
  await pressControl("Choose a hunt");
  await pressControl(/Loop Landmarks/, "radio");
  hunts[0].suspensionReason = "Storm";

  await sellForExactCash();

  expect(await screen.findByText("Which hunt are you selling?")).toBeVisible();
  expect(screen.getByText("This hunt is suspended")).toBeVisible();
});

test("a failed storage write tells the seller not to take payment", async () => {
  const { dependencies } = await openRegister();
  const failingWrite = failQueueStorage("setItem");

  await sellForExactCash();
  failingWrite.mockRestore();

  expect(await screen.findByText(/don't take payment/)).toBeVisible();
  expect(dependencies.triggerHaptic.mock.calls).toEqual([["refusal"]]);
});

test("a seller who is signed out by the sale's request learns that it failed", async () => {
  await openRegister({
    routes: { "POST /sales": new ErrorReply(403, "no_staff_access") },
  });

  await sellForExactCash();

  expect(await screen.findByText(/The sale wasn't made/)).toBeOnTheScreen();
});

test("the selected hunt is remembered after a restart", async () => {
  const { restartApp } = await openRegister({ hunts: buildTwoHunts() });
  await pressControl("Choose a hunt");
  await pressControl(/River Walk/, "radio");

  await restartApp();
  await pressControl("Register", "tab");

  expect(await screen.findByLabelText("Hunt: River Walk")).toBeVisible();
});

test("the cached hunt shows after a restart before any response arrives", async () => {
  const { server, restartApp } = await openRegister();
  for (const route of Object.keys(server.routes)) {
    server.routes[route] = waitForever;
  }

  await restartApp();
  await pressControl("Register", "tab");

  expect(screen.getByText("20 places left")).toBeVisible();
  expect(
    screen.getByRole("button", { name: "Take $15.00 cash" }),
  ).toBeEnabled();
});

test("choosing the selected hunt again keeps the order", async () => {
  await openRegister();
  await fillField("Amount tendered", "40");

  await pressControl("Hunt: Loop Landmarks");
  await pressControl(/Loop Landmarks/, "radio");

  expect(screen.getByLabelText("Amount tendered")).toHaveDisplayValue("40");
});

test("selling another hunt from Hunt Detail starts an empty order", async () => {
  const hunts = buildTwoHunts();
  await openRegister({
    hunts,
    routes: {
      "GET /hunts/hunt-2": hunts[1],
      "GET /hunts/hunt-2/stops": buildPage(),
    },
  });
  await pressControl("Choose a hunt");
  await pressControl(/Loop Landmarks/, "radio");
  await fillField("Amount tendered", "40");

  await pressControl("Hunts", "tab");
  await pressControl(/River Walk/);
  await pressControl("Sell");

  await screen.findByLabelText("Hunt: River Walk");
  expect(screen.getByLabelText("Amount tendered")).toHaveDisplayValue("");
});

test("with the keyboard open, the footer does not repeat the field's error", async () => {
  await openRegister();
  await pressControl(/^Take /);

  await useKeyboardState.withImplementation(
    (selector) => selector({ isVisible: true }),
    () => fillField("Amount tendered", "10"),
  );

  expect(screen.getAllByText(/less than the total/)).toHaveLength(1);
});

test("the paused and finish-time warnings do not block the sale", async () => {
  jest.setSystemTime(new Date("2027-01-15T11:09:30Z"));
  await openRegister({
    hunts: [buildHunt({ status: "paused", endsAt: "2027-01-15T12:00:00Z" })],
    routes: { "GET /hunts/hunt-1/finish-time": { medianMinutes: 85 } },
  });
  await screen.findByText(
    "Most players need 85 minutes. This hunt ends in 50.",
  );
  await screen.findByText(/This hunt is paused/);

  await sellForExactCash();

  expect(await screen.findByText("ABCDEF22")).toBeVisible();
});

test("a screen reader hears the change and a spelled-out code", async () => {
  await openRegister();
  await pressControl("$20");

  await pressControl(/^Take /);

  expect(
    await screen.findByLabelText("Unlock code A, B, C, D, E, F, 2, 2"),
  ).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Change $5.00. 1 code ready.",
  );
});

test("Copy puts the code on the clipboard", async () => {
  await openRegister();
  await sellForExactCash();

  await pressControl(/^Copy code/);

  expect(Clipboard.setString).toHaveBeenCalledWith("ABCDEF22");
});

test("Share sends the code with the hunt's name", async () => {
  const { dependencies } = await openRegister();
  await sellForExactCash();

  await pressControl(/^Share code/);

  expect(dependencies.shareText).toHaveBeenCalledWith(
    "Your unlock code for Loop Landmarks: ABCDEF22",
  );
});
