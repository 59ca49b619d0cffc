import { getEntryStatus } from "../../src/services/saleQueue/queueEntry";
import { writeStoredEntry } from "../../src/services/saleQueue/queueStorage";
import { checkOutWithCard } from "../../src/store/checkoutActions";
import {
  buildCardEntry,
  failQueueStorage,
  getStoredEntryKeys,
  waitForever,
} from "../support/fakeSalesApi";
import { ErrorReply, NO_RESPONSE } from "../support/fakeServer";
import { launchSaleQueue } from "../support/launchSaleQueue";

const RESULT_ROUTE = "POST /sales/sale-1/payment-result";
const PAID_SALE = { status: "paid", paymentRef: "SLIP-1" };

const chargeCard = (queue) =>
  queue.dispatchAction(checkOutWithCard(buildCardEntry()));

afterEach(() => jest.restoreAllMocks());

test.each([
  ["is refused", new ErrorReply(409, "capacity_exceeded")],
  ["gets no response", NO_RESPONSE],
  ["gets a 500", new ErrorReply(500, "internal_error")],
  ["has expired", { id: "sale-1", clientRef: "ref-1", status: "failed" }],
  ["is in flight when the app closes", waitForever],
])(
  "a reservation that %s starts no reader and is not queued",
  async (_name, reply) => {
    const queue = await launchSaleQueue({ "POST /sales": reply });

    await chargeCard(queue);
    await queue.restartApp();

    expect(queue.cardReader.start).not.toHaveBeenCalled();
    expect(queue.getSaleRequests()).toHaveLength(1);
    expect(await getStoredEntryKeys()).toEqual([]);
  },
);

test("a reservation that cannot be stored is cancelled before the reader starts", async () => {
  const queue = await launchSaleQueue();
  failQueueStorage("setItem", 1);

  const outcome = await chargeCard(queue);

  expect(outcome.reason.code).toBe("storage_failed");
  expect(queue.cardReader.start).not.toHaveBeenCalled();
  expect(queue.api.sales).toMatchObject([{ status: "failed" }]);
});

test("a paid result that cannot be stored is still sent", async () => {
  const queue = await launchSaleQueue();
  failQueueStorage("setItem", 2);

  await chargeCard(queue);

  expect(queue.api.sales).toMatchObject([PAID_SALE]);
});

test("an unsent paid result is sent after a restart with no second charge", async () => {
  const queue = await launchSaleQueue({ [RESULT_ROUTE]: NO_RESPONSE });
  await chargeCard(queue);

  queue.restoreServer();
  await queue.restartApp();

  expect(queue.api.sales).toMatchObject([PAID_SALE]);
  expect(queue.cardReader.start).toHaveBeenCalledTimes(1);
});

test("a reader that rejects leaves an interrupted attempt", async () => {
  const queue = await launchSaleQueue();
  queue.cardReader.start.mockRejectedValue(new Error("Disconnected"));

  const outcome = await chargeCard(queue);

  expect(outcome.reason.code).toBe("reader_failed");
  expect(queue.getEntries().map(getEntryStatus)).toEqual(["interrupted"]);
});

test.each([
  [
    "the seller's paid result is kept as refused",
    "staff-1",
    "paid",
    ["refused"],
  ],
  ["the seller's declined result is removed", "staff-1", "declined", []],
  ["a colleague's paid result stays unsent", "staff-2", "paid", ["unsent"]],
])("after a 404, %s", async (_name, sellerId, outcome, expectedStatuses) => {
  await writeStoredEntry(
    buildCardEntry({ sellerId, saleId: "sale-1", result: { outcome } }),
  );

  const queue = await launchSaleQueue({
    [RESULT_ROUTE]: new ErrorReply(404, "not_found"),
  });

  expect(queue.server.getRequests(RESULT_ROUTE)).toHaveLength(1);
  expect(queue.getEntries().map(getEntryStatus)).toEqual(expectedStatuses);
});
