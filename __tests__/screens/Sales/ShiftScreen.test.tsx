import { screen, waitFor } from "@testing-library/react-native";
import { buildHunt, buildPage } from "../../support/factories";
import { createFakeSalesApi } from "../../support/fakeSalesApi";
import { ErrorReply } from "../../support/fakeServer";
import { disconnectServer } from "../../support/openRegister";
import { advanceTime, fillField, pressControl } from "../../support/renderApp";
import { buildShift } from "../../support/salesFactories";
import { openFromMore, storeQueuedSale } from "./support";

const NO_SHIFT = { shift: null, lastClosedShift: null };

function openShiftScreen(routes = {}, role = "operator") {
  return openFromMore("Register shift", {
    role,
    routes: {
      "GET /shifts/current": { ...NO_SHIFT, shift: buildShift() },
      "POST /sales": new ErrorReply(500, "internal_error"),
      ...routes,
    },
  });
}

function findCloseButton() {
  return screen.findByRole("button", { name: "Count and close" });
}

test("a Concierge opens a shift in the currency of an assigned hunt", async () => {
  const hunt = buildHunt({
    locationId: "muscat",
    currency: "OMR",
    currencyDecimals: 3,
  });
  const { server } = await openShiftScreen(
    {
      "GET /shifts/current": NO_SHIFT,
      "GET /locations": buildPage(),
      "GET /hunts": buildPage([hunt]),
      "POST /shifts": buildShift(),
    },
    "concierge",
  );

  await pressControl("Start a shift");
  await fillField("Opening cash", "2,755");
  await pressControl("Open shift");

  expect(server.getRequests("POST /shifts")).toMatchObject([
    { body: { locationId: "muscat", openingCashCents: 2755 } },
  ]);
});

test("a queued sale blocks closing, with the reason", async () => {
  await storeQueuedSale();

  await openShiftScreen();

  expect(await findCloseButton()).toBeDisabled();
  expect(
    screen.getByText("1 sale must sync before you can close."),
  ).toBeVisible();
});

test("closing is possible once the queue has synced", async () => {
  await storeQueuedSale();
  const { server } = await openShiftScreen();
  const closeButton = await findCloseButton();
  server.routes["POST /sales"] = createFakeSalesApi().createSale;

  await advanceTime(10_000);

  await waitFor(() => expect(closeButton).toBeEnabled());
});

test("a colleague's queued sale does not block closing", async () => {
  await storeQueuedSale({ sellerId: "staff-2" });

  await openShiftScreen();

  await screen.findByText("pending sync");
  expect(await findCloseButton()).toBeEnabled();
});

test.each([
  ["130", "Balanced"],
  ["129,50", "$0.50 short"],
  ["135.00", "$5.00 over"],
])("a count of %s previews as %s", async (countedText, expectedDifference) => {
  await openShiftScreen();
  await pressControl("Count and close");

  await fillField("Counted cash", countedText);

  expect(
    screen.getByLabelText(`Difference: ${expectedDifference}`),
  ).toBeVisible();
});

test("the last closed shift keeps its summary", async () => {
  const lastClosedShift = buildShift({
    closedAt: "2027-01-15T23:00:00Z",
    countedCashCents: 12_900,
    differenceCents: -100,
  });

  await openShiftScreen({
    "GET /shifts/current": { ...NO_SHIFT, lastClosedShift },
  });

  expect(await screen.findByLabelText("Difference: $1.00 short")).toBeVisible();
});

test("a count above the limit names the limit in the shift's currency", async () => {
  await openShiftScreen();
  await pressControl("Count and close");
  await fillField("Counted cash", "20000000.01");

  await pressControl("Close shift");

  expect(screen.getByText("Enter at most $20,000,000.00")).toBeVisible();
});

test("offline, an open shift says that its figures can be out of date", async () => {
  const { server } = await openShiftScreen();
  await findCloseButton();

  disconnectServer(server);
  await advanceTime(31_000);

  expect(screen.getByText(/recent sales may be missing/)).toBeVisible();
});

test("a Director without locations is told to add one", async () => {
  await openShiftScreen(
    { "GET /shifts/current": NO_SHIFT, "GET /locations": buildPage() },
    "director",
  );
  await pressControl("Start a shift");

  await pressControl(/^Location:/);

  expect(screen.getByText(/Add one under More/)).toBeVisible();
});
