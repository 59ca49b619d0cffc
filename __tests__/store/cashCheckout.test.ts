import { waitFor } from "@testing-library/react-native";
import {
  CHECKOUT_TIMEOUT_MS,
  checkOutWithCash,
} from "../../src/store/checkoutActions";
import { setOnline } from "../../src/store/connectionActions";
import { replaySaleQueue } from "../../src/store/replayActions";
import {
  buildCashEntry,
  createDeferred,
  failQueueStorage,
  getStoredEntryKeys,
  waitForever,
} from "../support/fakeSalesApi";
import { ErrorReply, NO_RESPONSE } from "../support/fakeServer";
import { launchSaleQueue } from "../support/launchSaleQueue";

const HUNT_FULL = new ErrorReply(409, "capacity_exceeded", "No places left");

const sellTicket = (queue, overrides = {}) =>
  queue.dispatchAction(checkOutWithCash(buildCashEntry(overrides)));

afterEach(() => jest.restoreAllMocks());

test("a sale is in storage while its request is in flight", async () => {
  const queue = await launchSaleQueue({ "POST /sales": waitForever });

  await sellTicket(queue);

  expect(await getStoredEntryKeys()).toEqual(["saleQueue:ref-1"]);
});

test("a confirmed sale is removed from storage", async () => {
  const queue = await launchSaleQueue();

  await sellTicket(queue);

  expect(queue.api.sales).toHaveLength(1);
  expect(await getStoredEntryKeys()).toEqual([]);
});

test("a failed storage write fails the sale and sends nothing", async () => {
  const queue = await launchSaleQueue();
  failQueueStorage("setItem");

  const outcome = await sellTicket(queue);

  expect(outcome.reason.code).toBe("storage_failed");
  expect(queue.getSaleRequests()).toEqual([]);
});

test("an offline sale is queued without a request", async () => {
  const queue = await launchSaleQueue();
  await queue.dispatchAction(setOnline(false));

  await sellTicket(queue);

  expect(queue.getEntries()).toHaveLength(1);
  expect(queue.getSaleRequests()).toEqual([]);
});

test.each([403, 404, 409, 422, 429])(
  "a first attempt refused with %i is never replayed",
  async (status) => {
    const queue = await launchSaleQueue({
      "POST /sales": new ErrorReply(status, "refused"),
    });

    const outcome = await sellTicket(queue);
    await queue.restartApp();

    expect(outcome.reason.status).toBe(status);
    expect(queue.getSaleRequests()).toHaveLength(1);
  },
);

test("a refused sale that cannot be removed is not replayed after a restart", async () => {
  const queue = await launchSaleQueue({ "POST /sales": HUNT_FULL });
  failQueueStorage("removeItem");

  await sellTicket(queue);
  await queue.restartApp();

  expect(queue.getSaleRequests()).toHaveLength(1);
  expect(queue.getEntries()).toEqual([]);
});

test("a refused sale is removed once storage accepts changes again", async () => {
  const queue = await launchSaleQueue({ "POST /sales": HUNT_FULL });
  failQueueStorage("setItem", 1);
  const failingRemoval = failQueueStorage("removeItem");
  await sellTicket(queue);

  failingRemoval.mockRestore();
  await queue.advanceTime(1000);

  expect(await getStoredEntryKeys()).toEqual([]);
  expect(queue.getSaleRequests()).toHaveLength(1);
});

test.each([
  ["no response", NO_RESPONSE],
  ["a 500", new ErrorReply(500, "internal_error")],
  ["a 503", new ErrorReply(503, "unavailable")],
  ["a 200 that is not the sale", { portal: "Accept the terms" }],
])(
  "after %s the sale is replayed under the same clientRef",
  async (_name, reply) => {
    const queue = await launchSaleQueue({ "POST /sales": reply });
    const outcome = await sellTicket(queue);

    queue.restoreServer();
    await queue.dispatchAction(setOnline(true));
    await queue.advanceTime(1000);

    expect(outcome.status).toBe("fulfilled");
    expect(queue.api.sales).toMatchObject([
      { clientRef: "ref-1", queuedAt: buildCashEntry().soldAt },
    ]);
  },
);

test("a lost response makes one sale, whose codes reach the receipt", async () => {
  const queue = await launchSaleQueue({
    "POST /sales": (request) => queue.api.createSale(request) && NO_RESPONSE,
  });
  await sellTicket(queue);

  queue.restoreServer();
  await queue.dispatchAction(setOnline(true));

  expect(queue.api.sales).toEqual([queue.getReceipts()["ref-1"].sale]);
});

test("a replay skips a sale whose first attempt is in flight", async () => {
  const queue = await launchSaleQueue({ "POST /sales": waitForever });
  await sellTicket(queue);

  await queue.dispatchAction(replaySaleQueue());

  expect(queue.getSaleRequests().map(({ queuedAt }) => queuedAt)).toEqual([
    undefined,
  ]);
});

test("a sale is replayed if the app closes during its first attempt", async () => {
  const queue = await launchSaleQueue({ "POST /sales": waitForever });
  await sellTicket(queue);

  queue.restoreServer();
  await queue.restartApp();

  expect(queue.api.sales).toHaveLength(1);
});

test("a confirmed sale that stays in storage is not sold again after a restart", async () => {
  const queue = await launchSaleQueue();
  failQueueStorage("setItem", 1);
  failQueueStorage("removeItem");
  await sellTicket(queue);

  await queue.restartApp();

  expect(queue.getSaleRequests()).toMatchObject([
    { clientRef: "ref-1" },
    { clientRef: "ref-1" },
  ]);
});

describe("when the server stops answering", () => {
  async function timeOutSale() {
    const firstReply = createDeferred();
    const queue = await launchSaleQueue({
      "POST /sales": ({ body }) =>
        body.queuedAt ? waitForever() : firstReply.promise,
    });
    const outcome = await sellTicket(queue);
    await queue.advanceTime(CHECKOUT_TIMEOUT_MS);
    return { queue, outcome, firstReply };
  }

  test("the first sale is queued after the checkout timeout", async () => {
    const { queue, outcome } = await timeOutSale();

    expect(outcome.status).toBe("fulfilled");
    expect(queue.getEntries()).toHaveLength(1);
  });

  test("the next sale is queued without waiting", async () => {
    const { queue } = await timeOutSale();

    const outcome = await sellTicket(queue, { clientRef: "ref-2" });

    expect(outcome.status).toBe("fulfilled");
    expect(queue.getEntries()).toHaveLength(2);
  });

  test("sales wait for the server again once it has answered a replay", async () => {
    const queue = await launchSaleQueue({ "POST /sales": waitForever });
    await sellTicket(queue);
    queue.restoreServer();
    await queue.advanceTime(CHECKOUT_TIMEOUT_MS);
    await waitFor(() => expect(queue.getEntries()).toEqual([]));

    await sellTicket(queue, { clientRef: "ref-2" });

    expect(queue.api.sales.map(({ queuedAt }) => queuedAt)).toEqual([
      buildCashEntry().soldAt,
      undefined,
    ]);
  });

  test("a late refusal does not remove a sale whose cash is taken", async () => {
    const { queue, firstReply } = await timeOutSale();

    await queue.dispatchAction(() => firstReply.resolve(HUNT_FULL));

    expect(queue.getEntries()).toHaveLength(1);
    expect(await getStoredEntryKeys()).toHaveLength(1);
  });
});
