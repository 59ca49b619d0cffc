import { writeStoredEntry } from "../../src/services/saleQueue/queueStorage";
import { completeSignIn, signOut } from "../../src/store/authActions";
import { checkOutWithCash } from "../../src/store/checkoutActions";
import { setOnline } from "../../src/store/connectionActions";
import { onFocus } from "../../src/store/connectionSlice";
import { replaySaleQueue } from "../../src/store/replayActions";
import { TOKENS } from "../support/dependencies";
import { buildProfile } from "../support/factories";
import {
  buildCashEntry,
  createDeferred,
  getStoredEntryKeys,
  waitForever,
} from "../support/fakeSalesApi";
import { ErrorReply, NO_RESPONSE } from "../support/fakeServer";
import { launchSaleQueue } from "../support/launchSaleQueue";

const SERVER_ERROR = new ErrorReply(500, "internal_error");
const INVALID_TOKEN = new ErrorReply(401, "invalid_token");

const getClientRefs = (records) => records.map(({ clientRef }) => clientRef);

/** Sells `clientRefs` offline. `getReply` can replace the server's reply to a later request. */
async function queueSales(clientRefs, getReply = (_request) => undefined) {
  const queue = await launchSaleQueue({
    "POST /sales": async (request) =>
      (await getReply(request)) ?? queue.api.createSale(request),
  });
  await queue.dispatchAction(setOnline(false));
  for (const [sequence, clientRef] of clientRefs.entries()) {
    await queue.dispatchAction(
      checkOutWithCash(buildCashEntry({ clientRef, sequence })),
    );
  }
  return queue;
}

function replyToSale(clientRef: string, reply) {
  return ({ body }) => (body.clientRef === clientRef ? reply : undefined);
}

test("stored sales are replayed at launch in the order they were made", async () => {
  await writeStoredEntry(buildCashEntry({ clientRef: "A", sequence: 10 }));
  await writeStoredEntry(buildCashEntry({ clientRef: "B", sequence: 9 }));

  const queue = await launchSaleQueue();

  expect(getClientRefs(queue.api.sales)).toEqual(["B", "A"]);
});

test("a refused sale keeps its reason and does not block the next ones", async () => {
  const refusal = new ErrorReply(404, "not_found", "Hunt not found");
  const queue = await queueSales(["A", "B", "C"], replyToSale("A", refusal));

  await queue.dispatchAction(setOnline(true));
  await queue.restartApp();

  expect(getClientRefs(queue.getSaleRequests())).toEqual(["A", "B", "C"]);
  expect(queue.getEntries()).toMatchObject([
    { clientRef: "A", refusalMessage: "Hunt not found" },
  ]);
});

test("a sale that gets a 500 stays queued and does not block the next one", async () => {
  const queue = await queueSales(["A", "B"], replyToSale("A", SERVER_ERROR));

  await queue.dispatchAction(setOnline(true));

  expect(getClientRefs(queue.api.sales)).toEqual(["B"]);
  expect(queue.getEntries()).toMatchObject([
    { clientRef: "A", refusalMessage: null },
  ]);
});

test("a connection lost after the first of three sales, then a restart, makes three sales", async () => {
  const queue = await queueSales(
    ["A", "B", "C"],
    replyToSale("B", NO_RESPONSE),
  );
  await queue.dispatchAction(setOnline(true));

  queue.restoreServer();
  await queue.restartApp();

  expect(getClientRefs(queue.api.sales)).toEqual(["A", "B", "C"]);
  expect(await getStoredEntryKeys()).toEqual([]);
});

test.each([403, 408, 429, 503])(
  "a %i stops the replay and refuses no sale",
  async (status) => {
    const queue = await queueSales(
      ["A", "B"],
      () => new ErrorReply(status, "try_later"),
    );

    await queue.dispatchAction(setOnline(true));

    expect(getClientRefs(queue.getSaleRequests())).toEqual(["A"]);
    expect(queue.getEntries()).toMatchObject([
      { refusalMessage: null },
      { refusalMessage: null },
    ]);
  },
);

test("the backoff doubles from 1 s up to 30 s", async () => {
  const queue = await queueSales(["A"], () => SERVER_ERROR);
  await queue.dispatchAction(setOnline(true));

  for (const [index, seconds] of [1, 2, 4, 8, 16, 30, 30].entries()) {
    await queue.advanceTime(seconds * 1000 - 200);
    expect(queue.getSaleRequests()).toHaveLength(index + 1);
    await queue.advanceTime(200);
    expect(queue.getSaleRequests()).toHaveLength(index + 2);
  }
});

test("a reconnect during the backoff sends nothing", async () => {
  const queue = await queueSales(["A"], () => NO_RESPONSE);
  await queue.dispatchAction(setOnline(true));

  await queue.dispatchAction(setOnline(true));

  expect(queue.getSaleRequests()).toHaveLength(1);
});

test("returning to the foreground ends the backoff", async () => {
  const queue = await queueSales(["A"], () => SERVER_ERROR);
  await queue.dispatchAction(setOnline(true));
  queue.restoreServer();

  await queue.dispatchAction(onFocus());

  expect(queue.api.sales).toHaveLength(1);
});

test("only one replay runs at a time", async () => {
  const queue = await queueSales(["A", "B"], waitForever);
  await queue.dispatchAction(setOnline(true));

  await queue.dispatchAction(onFocus());
  await queue.dispatchAction(replaySaleQueue());

  expect(queue.getSaleRequests()).toHaveLength(1);
});

test("a sale queued during a replay is sent after it", async () => {
  const slowReply = createDeferred();
  const queue = await queueSales(["A"], replyToSale("A", slowReply.promise));
  await queue.dispatchAction(setOnline(true));
  await queue.dispatchAction(setOnline(false));
  await queue.dispatchAction(
    checkOutWithCash(buildCashEntry({ clientRef: "B" })),
  );

  await queue.dispatchAction(() => slowReply.resolve());

  expect(getClientRefs(queue.api.sales)).toEqual(["A", "B"]);
});

test("an expired access token is refreshed during the replay", async () => {
  const queue = await queueSales(["A"], ({ authorization }) =>
    authorization === "Bearer access-2" ? undefined : INVALID_TOKEN,
  );
  queue.server.routes["POST /auth/refresh"] = {
    ...TOKENS,
    accessToken: "access-2",
  };

  await queue.dispatchAction(setOnline(true));

  expect(queue.api.sales).toHaveLength(1);
});

test("after an expired sign-in the queue is sent at the next sign-in", async () => {
  const queue = await queueSales(["A"], () => INVALID_TOKEN);
  queue.server.routes["POST /auth/refresh"] = INVALID_TOKEN;
  await queue.dispatchAction(setOnline(true));
  queue.restoreServer();
  await queue.advanceTime(60_000);
  expect(queue.api.sales).toEqual([]);

  await queue.dispatchAction(completeSignIn(TOKENS));

  expect(queue.api.sales).toHaveLength(1);
});

test("another user uploads a sale under its seller and keeps no receipt", async () => {
  const queue = await queueSales(["A"]);
  await queue.dispatchAction(signOut());
  queue.server.routes["GET /me"] = buildProfile({ id: "staff-2" });

  await queue.dispatchAction(completeSignIn(TOKENS));

  expect(queue.api.sales).toMatchObject([{ sellerId: "staff-1" }]);
  expect(queue.getReceipts()).toEqual({});
});

test("sign-out clears the codes of confirmed sales", async () => {
  const queue = await queueSales(["A"]);
  await queue.dispatchAction(setOnline(true));
  expect(queue.getReceipts()).toHaveProperty("A");

  await queue.dispatchAction(signOut());

  expect(queue.getReceipts()).toEqual({});
});
