import { writeStoredEntry } from "../../../src/services/saleQueue/queueStorage";
import { buildLocation, buildPage } from "../../support/factories";
import { buildCashEntry } from "../../support/fakeSalesApi";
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
  return writeStoredEntry(buildCashEntry(overrides));
}
