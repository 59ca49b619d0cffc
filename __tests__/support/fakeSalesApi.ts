import AsyncStorage from "@react-native-async-storage/async-storage";
import { buildHunt, buildPage } from "./factories";

export function buildCashEntry(overrides = {}) {
  return {
    clientRef: "ref-1",
    receiptToken: "0123456789abcdef0123456789abcdef",
    sequence: 1,
    soldAt: "2027-01-16T05:50:00.000Z",
    sellerId: "staff-1",
    sellerName: "Test Operator",
    huntId: "hunt-1",
    huntName: "Loop Landmarks",
    timezone: "America/Chicago",
    currency: "USD",
    currencyDecimals: 2,
    quantity: 1,
    unitPriceCents: 1500,
    refusalMessage: null,
    isObsolete: false,
    method: "cash",
    tenderedCents: 1500,
    ...overrides,
  };
}

export function buildCardEntry(overrides = {}) {
  return buildCashEntry({
    method: "card",
    tenderedCents: undefined,
    saleId: null,
    result: null,
    ...overrides,
  });
}

export async function getStoredEntryKeys() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith("saleQueue:"));
}

/** Makes an AsyncStorage `method` reject for queue entries after `successCount` calls. */
export function failQueueStorage(method: string, successCount = 0) {
  const originalMethod = AsyncStorage[method];
  let callCount = 0;
  return jest
    .spyOn(AsyncStorage, method)
    .mockImplementation((key, value) =>
      key.startsWith("saleQueue:") && callCount++ >= successCount
        ? Promise.reject(new Error("The disk is full"))
        : originalMethod(key, value),
    );
}

export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

export const waitForever = () => new Promise(() => {});

/** Returns the `routes` of a server that stores one sale per `clientRef`, and its `sales`. */
export function createFakeSalesApi(hunts = [buildHunt()]) {
  const sales = [];

  function markPaid(sale) {
    sale.status = "paid";
    sale.codes = Array.from({ length: sale.quantity }, (_, index) => ({
      code: `ABCDEF${sales.indexOf(sale) + 2}${index + 2}`,
      status: "issued",
    }));
  }

  function createSale({ body }) {
    let sale = sales.find(({ clientRef }) => clientRef === body.clientRef);
    if (!sale) {
      sale = {
        ...body,
        id: `sale-${sales.length + 1}`,
        status: "pending",
        conflictReason: null,
        codes: [],
      };
      sales.push(sale);
      if (sale.method === "cash") {
        markPaid(sale);
      }
    }
    return { ...sale };
  }

  function recordPaymentResult({ route, body }) {
    const sale = sales.find(({ id }) => route.includes(`/${id}/`));
    if (body.outcome === "paid") {
      sale.paymentRef = body.paymentRef;
      markPaid(sale);
    } else if (sale.status !== "paid") {
      sale.status = "failed";
    }
    return { ...sale };
  }

  function listHunts() {
    return buildPage(
      hunts.map((hunt) => ({
        ...hunt,
        remainingCapacity: sales
          .filter((sale) => sale.huntId === hunt.id && sale.status !== "failed")
          .reduce(
            (count, sale) => count - sale.quantity,
            hunt.remainingCapacity,
          ),
      })),
    );
  }

  const routes = {
    "GET /health/ready": { status: "ok" },
    "GET /hunts": listHunts,
    "GET /hunts/hunt-1/finish-time": { medianMinutes: null },
    "GET /sales": buildPage(),
    "POST /sales": createSale,
    "POST /sales/sale-1/payment-result": recordPaymentResult,
    "POST /sales/sale-2/payment-result": recordPaymentResult,
  };
  return { sales, routes, createSale, recordPaymentResult };
}
