import { writeStoredEntry } from "../../../src/services/saleQueue/queueStorage";
import { buildLocation, buildPage } from "../../support/factories";
import { pressControl, renderApp } from "../../support/renderApp";
import { buildSalesReport } from "../../support/salesFactories";

/** Returns a handler of "GET /sales" that applies only the needsAttention filter. */
export function serveSales(sales) {
  return ({ params }) =>
    buildPage(
      sales.filter((sale) => !params.needsAttention || sale.conflictReason),
    );
}

export async function openFromMore(
  rowName: string,
  { role = "operator", routes = {} } = {},
) {
  const app = await renderApp({
    role,
    routes: {
      "GET /locations": buildPage([buildLocation()]),
      "GET /reports/sales": buildSalesReport(),
      "GET /sales": buildPage(),
      "GET /shifts": buildPage(),
      ...routes,
    },
  });
  await pressControl("More", "tab");
  await pressControl(new RegExp(rowName));
  return app;
}

/** Stores a cash sale for the next launch to load. */
export function storeQueuedSale(overrides = {}) {
  return writeStoredEntry({
    clientRef: "client-ref-1",
    receiptToken: "0".repeat(32),
    sequence: 1,
    soldAt: "2027-01-16T01:30:00Z",
    sellerId: "staff-1",
    sellerName: "Test Operator",
    huntId: "hunt-1",
    huntName: "Loop Landmarks",
    timezone: "America/Chicago",
    currency: "USD",
    currencyDecimals: 2,
    quantity: 1,
    unitPriceCents: 1500,
    method: "cash",
    tenderedCents: 1500,
    refusalMessage: null,
    isObsolete: false,
    ...overrides,
  });
}
