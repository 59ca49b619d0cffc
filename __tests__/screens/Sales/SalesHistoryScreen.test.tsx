import { screen } from "@testing-library/react-native";
import { writeStoredEntry } from "../../../src/services/saleQueue/queueStorage";
import { buildPage } from "../../support/factories";
import { buildCardEntry, waitForever } from "../../support/fakeSalesApi";
import { ErrorReply, NO_RESPONSE } from "../../support/fakeServer";
import { advanceTime, fillField, pressControl } from "../../support/renderApp";
import {
  buildConflict,
  buildCurrencyTotal,
  buildSaleDetail,
  buildSalesReport,
} from "../../support/salesFactories";
import { openFromMore, serveSales, storeQueuedSale } from "./support";

const ONE_SALE = { "GET /sales": serveSales([buildSaleDetail()]) };
const LARGE_REPORT = buildSalesReport({
  totals: [buildCurrencyTotal({ cashNetCents: 90_000, cardNetCents: 45_000 })],
});

function openHistory(routes = {}) {
  return openFromMore("Sales history", { routes });
}

test("an empty history says where sales come from", async () => {
  await openHistory();

  expect(
    await screen.findByText(/Sales from the Register appear here/),
  ).toBeVisible();
});

test("a day's totals come from the report, not from the loaded sales", async () => {
  await openHistory({
    ...ONE_SALE,
    "GET /reports/sales": ({ params }) =>
      params.startDate === "2027-01-15" &&
      params.endDate === "2027-01-15" &&
      LARGE_REPORT,
  });

  expect(await screen.findByText("Cash $900.00 · Card $450.00")).toBeVisible();
});

test("a day's totals follow other sellers' sales while the screen is open", async () => {
  const { server } = await openHistory(ONE_SALE);
  await screen.findByText("Cash $30.00 · Card $0.00");
  server.routes["GET /reports/sales"] = LARGE_REPORT;

  await advanceTime(30_000);

  expect(await screen.findByText("Cash $900.00 · Card $450.00")).toBeVisible();
});

test("totals that fail to load are not shown as zero", async () => {
  await openHistory({
    ...ONE_SALE,
    "GET /reports/sales": new ErrorReply(500, "internal_error"),
  });

  expect(
    await screen.findByText("Couldn't load this day's totals"),
  ).toBeVisible();
});

test("a day that spans two pages has one header", async () => {
  const pagesByCursor = {
    first: buildPage([buildSaleDetail()], "second"),
    second: buildPage([
      buildSaleDetail({ id: "sale-2", huntName: "Second page" }),
    ]),
  };
  await openHistory({
    "GET /sales": ({ params }) =>
      params.needsAttention
        ? buildPage()
        : pagesByCursor[params.cursor ?? "first"],
  });

  await screen.findByText("Second page");

  expect(screen.getAllByRole("heading", { name: /15 Jan/ })).toHaveLength(1);
});

test("search results omit the totals of the whole day", async () => {
  await openHistory(ONE_SALE);
  await screen.findByText("Cash $30.00 · Card $0.00");

  await fillField("Code or reference", "abcd");
  await advanceTime(1000);

  expect(await screen.findByText("Loop Landmarks")).toBeVisible();
  expect(screen.queryByText("Cash $30.00 · Card $0.00")).toBeNull();
});

test("conflicts and queued sales come before the first day", async () => {
  await storeQueuedSale();
  await openHistory({
    "GET /sales": serveSales([buildConflict()]),
    "POST /sales": new ErrorReply(500, "internal_error"),
  });
  await screen.findByText(/The hunt filled up/);

  const headings = screen.getAllByRole("heading", {
    name: /attention|phone|Jan/,
  });

  expect(headings.map(({ children }) => children[0])).toEqual([
    "Needs attention",
    "Only on this phone",
    expect.stringContaining("15 Jan"),
  ]);
});

test("a queued sale shows although the history cannot load", async () => {
  await storeQueuedSale();

  await openHistory({ "GET /sales": NO_RESPONSE, "POST /sales": NO_RESPONSE });

  expect(await screen.findByText("pending sync")).toBeVisible();
});

test("a typed slip reference survives the arrival of the history", async () => {
  await writeStoredEntry(
    buildCardEntry({ sellerId: "staff-2", saleId: "sale-2" }),
  );
  const { server } = await openHistory({ "GET /sales": NO_RESPONSE });
  await pressControl("Record the outcome");
  await fillField("Slip reference", "004211");

  Object.assign(server.routes, ONE_SALE);
  await advanceTime(31_000);

  expect(screen.getByLabelText("Slip reference")).toHaveDisplayValue("004211");
});

test("a queued sale stays visible when a refetch of the history is refused", async () => {
  await storeQueuedSale();
  const { server } = await openHistory({ "POST /sales": waitForever });
  await screen.findByText("No sales yet");

  server.routes["GET /sales"] = new ErrorReply(429, "rate_limited");
  await advanceTime(31_000);

  expect(screen.getByText("pending sync")).toBeVisible();
});
