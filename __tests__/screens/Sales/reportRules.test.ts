import {
  getRecentRange,
  groupByDay,
} from "../../../src/screens/Sales/reportRules";
import {
  buildCurrencyTotal,
  buildDailyTotal,
  buildSalesReport,
} from "../../support/salesFactories";

describe("on 15 January in Chicago, which is 16 January in Tokyo", () => {
  const currentTime = Date.parse("2027-01-16T01:30:00Z");

  test.each([
    [1, ["America/Chicago"], "2027-01-15", "2027-01-15"],
    [1, ["Asia/Tokyo"], "2027-01-16", "2027-01-16"],
    [1, ["Asia/Tokyo", "America/Chicago"], "2027-01-15", "2027-01-16"],
    [7, ["Asia/Tokyo", "America/Chicago"], "2027-01-09", "2027-01-16"],
    [30, ["America/Chicago"], "2026-12-17", "2027-01-15"],
  ])(
    "the last %i days in %j are %s to %s",
    (dayCount, timezones, startDate, endDate) => {
      expect(getRecentRange(dayCount, timezones, currentTime)).toEqual({
        startDate,
        endDate,
      });
    },
  );

  test("a zone that the device does not know gets every possible date", () => {
    expect(getRecentRange(1, ["Unknown/Zone"], currentTime)).toEqual({
      startDate: "2027-01-15",
      endDate: "2027-01-16",
    });
  });
});

test("a day adds up its cash and card figures", () => {
  const cardTotal = buildDailyTotal({
    method: "card",
    grossCents: 1500,
    refundedCents: 500,
    netCents: 1000,
  });

  const [day] = groupByDay(
    buildSalesReport({ items: [buildDailyTotal(), cardTotal] }),
  );

  expect(day.totals).toEqual([
    buildCurrencyTotal({
      saleCount: 2,
      grossCents: 4500,
      refundedCents: 500,
      netCents: 4000,
      cardNetCents: 1000,
    }),
  ]);
});

test("a day has one total for each currency that it sold in", () => {
  const yenTotal = buildCurrencyTotal({ currency: "JPY", currencyDecimals: 0 });
  const report = buildSalesReport({
    items: [
      buildDailyTotal({ currency: "JPY" }),
      buildDailyTotal(),
      buildDailyTotal({ day: "2027-01-14" }),
    ],
    totals: [yenTotal, buildCurrencyTotal()],
  });

  expect(groupByDay(report).map(({ totals }) => totals)).toEqual([
    [yenTotal, buildCurrencyTotal()],
    [buildCurrencyTotal()],
  ]);
});
