import { screen } from "@testing-library/react-native";
import { createExternalTerminalCardReader } from "../../../src/components/sales/ExternalTerminalCardReader";
import { buildHunt } from "../../support/factories";
import { ErrorReply } from "../../support/fakeServer";
import {
  openRegister,
  sellByCard,
  takeRegisterOffline,
} from "../../support/openRegister";
import {
  advanceTime,
  fillField,
  pressControl,
  requestModalClose,
} from "../../support/renderApp";

const SERVER_ERROR = new ErrorReply(500, "internal_error");

async function startTerminalPayment() {
  const register = await openRegister({
    dependencies: { cardReader: createExternalTerminalCardReader() },
  });
  await sellByCard();
  await screen.findByText("Card payment");
  return register;
}

async function approvePayment() {
  await fillField("Slip reference", " 004211 ");
  await pressControl("Approved");
}

test.each([
  ["JPY", 0, 1500, 3000, /^¥3,000$/],
  ["OMR", 3, 2755, 5510, /^OMR\s5\.510$/],
])(
  "the reader gets two %s tickets in minor units",
  async (
    currency,
    currencyDecimals,
    priceCents,
    expectedCents,
    expectedTotal,
  ) => {
    const { dependencies } = await openRegister({
      hunts: [buildHunt({ currency, currencyDecimals, priceCents })],
    });
    await pressControl("Add a ticket");
    expect(screen.getByText(expectedTotal)).toBeVisible();

    await sellByCard();

    await screen.findByText("ABCDEF22");
    expect(dependencies.cardReader.start.mock.calls).toEqual([
      [expectedCents, { currency, currencyDecimals }],
    ]);
  },
);

test("card is blocked offline, with the reason", async () => {
  const { server } = await openRegister();
  await takeRegisterOffline(server);

  await pressControl("Card", "radio");

  expect(screen.getByText(/Card payments need a connection/)).toBeVisible();
  expect(screen.getByRole("button", { name: /^Charge / })).toBeDisabled();
});

test.each(["declined", "cancelled"])(
  "Retry after a %s card makes a new sale of the last ticket",
  async (outcome) => {
    const { api, dependencies } = await openRegister({
      hunts: [buildHunt({ remainingCapacity: 1 })],
    });
    dependencies.cardReader.start.mockResolvedValueOnce({ outcome });
    await sellByCard();

    await pressControl("Retry");

    await screen.findByText("ABCDEF32");
    expect(api.sales).toMatchObject([{ status: "failed" }, { status: "paid" }]);
  },
);

test("Retry after a lost reservation response uses that reservation", async () => {
  const { api, server } = await openRegister({
    hunts: [buildHunt({ remainingCapacity: 1 })],
    routes: {
      "POST /sales": (request) => api.createSale(request) && SERVER_ERROR,
    },
  });
  await sellByCard();
  await screen.findByText("Sold out");
  Object.assign(server.routes, api.routes);

  await pressControl("Retry");

  await screen.findByText("ABCDEF22");
  expect(api.sales).toHaveLength(1);
});

test("a 500 while recording a payment leads to one charge and one set of codes", async () => {
  const { api, server, dependencies } = await openRegister({
    routes: { "POST /sales/sale-1/payment-result": SERVER_ERROR },
  });
  await sellByCard();
  await screen.findByText("pending sync");

  Object.assign(server.routes, api.routes);
  await advanceTime(2000);

  expect(await screen.findAllByText(/^ABCDEF/)).toHaveLength(1);
  expect(dependencies.cardReader.start).toHaveBeenCalledTimes(1);
});

test("Approved records the slip's reference", async () => {
  const { api } = await startTerminalPayment();

  await approvePayment();

  await screen.findByText("ABCDEF22");
  expect(api.sales).toMatchObject([{ paymentRef: "004211" }]);
});

test("Approved needs a reference", async () => {
  const { api } = await startTerminalPayment();

  await pressControl("Approved");

  expect(screen.getByText("This field is required")).toBeVisible();
  expect(api.sales).toMatchObject([{ status: "pending" }]);
});

test("Android's back gesture does not close a payment", async () => {
  await startTerminalPayment();

  await requestModalClose();

  expect(screen.getByText("Card payment")).toBeVisible();
});

test("the next launch asks for the outcome of an interrupted payment", async () => {
  const { api, restartApp } = await startTerminalPayment();
  await restartApp();
  await screen.findByText("Unfinished card payment");

  await approvePayment();

  await screen.findByText(/Payment recorded/);
  expect(api.sales).toMatchObject([{ status: "paid", paymentRef: "004211" }]);
});

test("a postponed outcome can be recorded from Sales history", async () => {
  const { api, restartApp } = await startTerminalPayment();
  await restartApp();
  await screen.findByText("Unfinished card payment");
  await requestModalClose();
  await pressControl("Register", "tab");
  await pressControl(/A sale needs attention/);

  await pressControl("Record the outcome");
  await pressControl("Cancelled");

  await screen.findByText("Recorded as not paid");
  expect(api.sales).toMatchObject([{ status: "failed" }]);
});
