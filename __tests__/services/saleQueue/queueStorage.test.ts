import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  readStoredQueue,
  writeStoredEntry,
} from "../../../src/services/saleQueue/queueStorage";
import { buildCashEntry, failQueueStorage } from "../../support/fakeSalesApi";
import { launchSaleQueue } from "../../support/launchSaleQueue";

// Phones hold these exact strings. Never edit them: add fixtures for a new format.
const FORMAT_1_CASH_SALE =
  '{"version":1,"entry":{"clientRef":"cash-ref","receiptToken":"0123456789abcdef0123456789abcdef","sequence":1800078600000,"soldAt":"2027-01-16T05:50:00.000Z","sellerId":"staff-1","sellerName":"Ana","huntId":"hunt-1","huntName":"Loop","timezone":"America/Chicago","currency":"USD","currencyDecimals":2,"quantity":2,"unitPriceCents":1500,"refusalMessage":null,"isObsolete":false,"method":"cash","tenderedCents":4000}}';
const FORMAT_1_CARD_RESULT =
  '{"version":1,"entry":{"clientRef":"card-ref","receiptToken":"fedcba9876543210fedcba9876543210","sequence":1800078660000,"soldAt":"2027-01-16T05:51:00.000Z","sellerId":"staff-1","sellerName":"Ana","huntId":"hunt-1","huntName":"Loop","timezone":"America/Chicago","currency":"USD","currencyDecimals":2,"quantity":1,"unitPriceCents":1500,"refusalMessage":null,"isObsolete":false,"method":"card","saleId":"sale-9","result":{"outcome":"paid","paymentRef":"A1B2"}}}';

afterEach(() => jest.restoreAllMocks());

test("a cash sale of format 1 is replayed", async () => {
  await AsyncStorage.setItem("saleQueue:cash-ref", FORMAT_1_CASH_SALE);

  const queue = await launchSaleQueue();

  expect(queue.getSaleRequests()).toEqual([
    {
      clientRef: "cash-ref",
      receiptToken: "0123456789abcdef0123456789abcdef",
      huntId: "hunt-1",
      quantity: 2,
      unitPriceCents: 1500,
      method: "cash",
      tenderedCents: 4000,
      sellerId: "staff-1",
      queuedAt: "2027-01-16T05:50:00.000Z",
    },
  ]);
});

test("a card result of format 1 is sent", async () => {
  const route = "POST /sales/sale-9/payment-result";
  await AsyncStorage.setItem("saleQueue:card-ref", FORMAT_1_CARD_RESULT);

  const { server } = await launchSaleQueue({
    [route]: { clientRef: "card-ref" },
  });

  expect(server.getRequests(route)).toMatchObject([
    { body: { outcome: "paid", paymentRef: "A1B2" } },
  ]);
});

test.each([
  ["truncated JSON", FORMAT_1_CASH_SALE.slice(0, 90)],
  ["missing fields", '{"version":1,"entry":{"clientRef":"cash-ref"}}'],
  [
    "a later format",
    FORMAT_1_CASH_SALE.replace('"version":1', '"version":999'),
  ],
])("an entry with %s is reported, kept and skipped", async (_name, text) => {
  await AsyncStorage.setItem("saleQueue:cash-ref", text);
  await writeStoredEntry(buildCashEntry());

  const { api } = await launchSaleQueue();

  expect(api.sales).toMatchObject([{ clientRef: "ref-1" }]);
  expect(await AsyncStorage.getItem("saleQueue:cash-ref")).toBe(text);
  expect(await readStoredQueue(() => false)).toEqual({
    entries: [],
    hasUnreadableEntries: true,
  });
});

test.each([
  ["entry", () => failQueueStorage("getItem")],
  [
    "key list",
    () =>
      jest
        .spyOn(AsyncStorage, "getAllKeys")
        .mockRejectedValue(new Error("Locked")),
  ],
])("a failed read of the %s is repeated", async (_name, failRead) => {
  await writeStoredEntry(buildCashEntry());
  const failingRead = failRead();
  const queue = await launchSaleQueue();
  expect(queue.api.sales).toEqual([]);

  failingRead.mockRestore();
  await queue.advanceTime(30_000);

  expect(queue.api.sales).toHaveLength(1);
});
