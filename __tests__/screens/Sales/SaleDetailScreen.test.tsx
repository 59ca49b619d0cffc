import { screen } from "@testing-library/react-native";
import { ErrorReply, NO_RESPONSE } from "../../support/fakeServer";
import { fillField, pressControl } from "../../support/renderApp";
import {
  buildConflict,
  buildRefund,
  buildSaleDetail,
  buildUnlockCode,
} from "../../support/salesFactories";
import { openFromMore, serveSales } from "./support";

const REFUND_ROUTE = "POST /sales/sale-1/refund";

async function openSale(sale, role = "operator") {
  const app = await openFromMore("Sales history", {
    role,
    routes: { "GET /sales": serveSales([sale]), "GET /sales/sale-1": sale },
  });
  await pressControl(/2 tickets/);
  await screen.findByRole("heading", { name: "Payment" });
  return app;
}

async function submitRefund(...checkboxNames: RegExp[]) {
  await pressControl("Refund");
  for (const name of checkboxNames) {
    await pressControl(name, "checkbox");
  }
  await fillField("Reason", "Rain");
  await pressControl("Record refund");
}

test("only unused codes are shared", async () => {
  const usedCode = buildUnlockCode({
    id: "code-2",
    code: "EFGH6789",
    status: "redeemed",
    redeemedAt: "2027-01-16T01:40:00Z",
  });
  const { dependencies } = await openSale(
    buildSaleDetail({ codes: [buildUnlockCode(), usedCode] }),
  );

  await pressControl("Share codes");

  expect(dependencies.shareText).toHaveBeenCalledWith(
    "Your unlock codes for Loop Landmarks:\nABCD2345",
  );
});

test("a refund with no ticket chosen is not sent", async () => {
  const { server } = await openSale(buildSaleDetail());

  await submitRefund();

  expect(await screen.findByText("Choose at least one ticket")).toBeVisible();
  expect(server.getRequests(REFUND_ROUTE)).toEqual([]);
});

test("the amount to return is the price paid for the chosen tickets", async () => {
  await openSale(buildSaleDetail());
  await pressControl("Refund");

  await pressControl(/All 2 tickets/, "checkbox");

  expect(screen.getByLabelText("Cash to return: $30.00")).toBeVisible();
});

test("a card refund says that the terminal returns the money", async () => {
  await openSale(buildSaleDetail({ method: "card" }));

  await pressControl("Refund");

  expect(
    screen.getByText(/Make this refund on the card terminal/),
  ).toBeVisible();
});

test("a refund that is repeated after a lost response states its amount", async () => {
  const { server } = await openSale(buildSaleDetail());
  const refundedSale = buildSaleDetail({
    status: "refunded",
    refunds: [buildRefund({ ticketCount: 2, amountCents: 3000 })],
  });
  server.routes[REFUND_ROUTE] = NO_RESPONSE;
  server.routes["GET /sales/sale-1"] = refundedSale;
  await submitRefund(/All 2 tickets/);
  await screen.findByText(/Can't reach Huntdesk/);
  server.routes[REFUND_ROUTE] = refundedSale;

  await pressControl("Record refund");

  expect(await screen.findByText(/Return \$30.00 in cash/)).toBeVisible();
});

test("a Concierge is told who can accept their conflict", async () => {
  await openSale(buildConflict(), "concierge");

  expect(screen.getByText(/Ask this location's Operator/)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Accept" })).toBeNull();
});

test("a refused Accept shows the server's reason", async () => {
  const { server } = await openSale(buildConflict());
  server.routes["POST /sales/sale-1/accept"] = new ErrorReply(
    409,
    "capacity_limit_exceeded",
    "Refund this sale instead.",
  );

  await pressControl("Accept");
  await pressControl("Accept sale");

  expect(
    await screen.findByText("Refund this sale instead."),
  ).toBeOnTheScreen();
});

test("a screen reader spells out a listed code", async () => {
  await openSale(buildSaleDetail());

  expect(
    screen.getByRole("button", {
      name: "Unlock code A, B, C, D, 2, 3, 4, 5. Not used yet",
    }),
  ).toBeVisible();
});

test("a screen reader spells out a code to refund", async () => {
  await openSale(buildSaleDetail());

  await pressControl("Refund");

  expect(
    screen.getByRole("checkbox", {
      name: "Unlock code A, B, C, D, 2, 3, 4, 5",
    }),
  ).toBeVisible();
});
