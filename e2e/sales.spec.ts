import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import {
  fillFields,
  getButton,
  getText,
  openTab,
  pressButton,
  signIn,
} from "./support/actions.ts";
import { createStaff } from "./support/api.ts";
import {
  createCashSale,
  createLiveHunt,
  createLocation,
} from "./support/factories.ts";
import { test as baseTest, expect } from "./support/fixtures.ts";

const test = baseTest.extend({
  hunt: async ({ director, location }, provide) =>
    provide(await createLiveHunt(director, location, { capacity: 10 })),
});

async function openFromMore(page: Page, staff, rowName: string) {
  await signIn(page, staff);
  await openTab(page, "More");
  await pressButton(page, rowName);
}

async function openReport(page: Page, director, location) {
  await openFromMore(page, director, "Sales Report");
  await pressButton(page, "Location: All locations");
  await expect(
    page.getByRole("radio", { name: "All locations" }),
  ).toBeVisible();
  // The picker has a search box only when it has many options.
  for (const searchBox of await page.getByRole("searchbox").all()) {
    await searchBox.fill(location.name);
  }
  await page.getByRole("radio", { name: location.name }).click();
}

async function expectFacts(page: Page, ...facts: string[]) {
  for (const fact of facts) {
    await expect(page.getByLabel(fact, { exact: true })).toBeVisible();
  }
}

async function createPaidCardSale(staff, hunt, paymentRef = "SLIP-1") {
  const { id } = await createCashSale(staff, hunt, 1, {
    method: "card",
    tenderedCents: null,
  });
  return staff.api.post(`/sales/${id}/payment-result`, {
    outcome: "paid",
    paymentRef,
  });
}

/** Sells out `hunt`, then replays an offline sale of two more tickets. */
async function createCapacityConflict(staff, hunt) {
  await createCashSale(staff, hunt, hunt.capacity);
  return createCashSale(staff, hunt, 2, { queuedAt: new Date() });
}

test("a code typed in lower case with a hyphen finds its sale", async ({
  page,
  operator,
  hunt,
}) => {
  const [{ code }] = (await createCashSale(operator, hunt, 2)).codes;
  await createCashSale(operator, hunt, 3);
  await openFromMore(page, operator, "Sales history");
  await expect(getButton(page, /3 tickets/)).toBeVisible();

  await page
    .getByRole("searchbox")
    .fill(` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());

  await expect(getButton(page, /3 tickets/)).toBeHidden();
  await pressButton(page, /2 tickets/);
  await pressButton(page, new RegExp(code));
  await expect(page.getByLabel("QR code, Ticket 1 of 2")).toBeVisible();
});

test("a payment reference finds its card sale", async ({
  page,
  operator,
  hunt,
}) => {
  const paymentRef = randomUUID();
  await createPaidCardSale(operator, hunt, paymentRef);
  await createCashSale(operator, hunt);
  await openFromMore(page, operator, "Sales history");
  await expect(getButton(page, /Cash · 1 ticket/)).toBeVisible();

  await page.getByRole("searchbox").fill(paymentRef);

  await expect(getButton(page, /Cash · 1 ticket/)).toBeHidden();
  await pressButton(page, /Card · 1 ticket/);
  await expectFacts(page, `Payment reference: ${paymentRef}`);
});

test("refunding one ticket voids its code and lowers the day's total", async ({
  page,
  operator,
  hunt,
}) => {
  const sale = await createCashSale(operator, hunt, 3);
  await openFromMore(page, operator, "Sales history");
  await pressButton(page, /3 tickets/);

  await pressButton(page, "Refund");
  await page.getByRole("checkbox", { name: sale.codes[1].code }).click();
  await fillFields(page, { Reason: "One player is ill" });
  await expectFacts(page, "Cash to return: $15.00");
  await pressButton(page, "Record refund");

  await expect(getText(page, "Return $15.00 in cash.")).toBeVisible();
  const { codes } = await operator.api.get(`/sales/${sale.id}`);
  expect(codes.map(({ status }) => status)).toEqual([
    "issued",
    "void",
    "issued",
  ]);
  await pressButton(page, "Back");
  await expect(getText(page, "Cash $30.00 · Card $0.00")).toBeVisible();
});

test("accepting a conflict issues its codes", async ({
  page,
  operator,
  hunt,
}) => {
  await createCapacityConflict(operator, hunt);
  await openFromMore(page, operator, "Sales history");

  await pressButton(page, /The hunt filled up/);
  await pressButton(page, "Accept");
  await pressButton(page, "Accept sale");

  await expect(getText(page, "Not used yet")).toHaveCount(2);
  await pressButton(page, "Back");
  await expect(getButton(page, /Paid.*2 tickets/)).toBeVisible();
  await expect(getText(page, "Needs attention")).toHaveCount(0);
});

test("a Partner refunds their own conflict in full", async ({
  page,
  director,
  location,
  hunt,
}) => {
  const partner = await createStaff(director, "partner", [location]);
  const conflict = await createCapacityConflict(partner, hunt);
  await openFromMore(page, partner, "Sales history");

  await pressButton(page, /The hunt filled up/);
  await pressButton(page, "Refund");
  await fillFields(page, { Reason: "Sold out" });
  await pressButton(page, "Record refund");

  await expect(getText(page, "Return $30.00 in cash.")).toBeVisible();
  expect(await partner.api.get(`/sales/${conflict.id}`)).toMatchObject({
    status: "refunded",
    refundedCents: 3000,
  });
});

test("the report keeps two currencies apart", async ({
  page,
  director,
  hunt,
}) => {
  const tokyo = await createLocation(director, {
    timezone: "Asia/Tokyo",
    currency: "JPY",
  });
  await createCashSale(director, hunt, 2);
  await createCashSale(director, await createLiveHunt(director, tokyo), 2);
  // Other tests sell at the same time, so the expected totals come from the same response.
  const response = page.waitForResponse(
    (candidate) =>
      candidate.url().includes("/reports/sales?") &&
      candidate.request().method() === "GET",
  );

  await openFromMore(page, director, "Sales Report");

  const { totals } = await (await response).json();
  for (const [currency, minorUnitsPerMajor] of [
    ["USD", 100],
    ["JPY", 1],
  ] as const) {
    const { netCents } = totals.find((total) => total.currency === currency);
    const expectedAmount = (netCents / minorUnitsPerMajor).toLocaleString(
      "en-US",
      {
        style: "currency",
        currency,
      },
    );
    await expectFacts(page, `Net sales in ${currency}: ${expectedAmount}`);
  }
});

for (const timezone of ["Pacific/Kiritimati", "Pacific/Pago_Pago"]) {
  test(`Today includes a sale made now in ${timezone}`, async ({
    page,
    director,
  }) => {
    const location = await createLocation(director, { timezone });
    await createCashSale(director, await createLiveHunt(director, location));
    await openReport(page, director, location);

    await page.getByRole("radio", { name: "Today" }).click();

    await expectFacts(page, "Net sales in USD: $15.00");
  });
}

test("a custom period that ends before it starts is refused", async ({
  page,
  director,
}) => {
  await openFromMore(page, director, "Sales Report");
  await page.getByRole("radio", { name: "Custom" }).click();

  await pressButton(page, /^Last day/);
  await page.getByLabel("Date", { exact: true }).fill("2020-01-01");
  await pressButton(page, "Show report");

  await expect(
    getText(page, "The end date can't be before the start date"),
  ).toBeVisible();
});

test("the export holds the selected location's transactions", async ({
  page,
  director,
  location,
  hunt,
}) => {
  const sale = await createCashSale(director, hunt, 2);
  await openReport(page, director, location);
  await expectFacts(page, "Net sales in USD: $30.00");
  const downloadEvent = page.waitForEvent("download");

  await pressButton(page, "Export CSV");

  const download = await downloadEvent;
  const csv = await readFile(await download.path(), "utf8");
  expect(download.suggestedFilename()).toContain(`-to-${sale.localDay}.csv`);
  expect(csv.trimEnd().split("\r\n")).toEqual([
    expect.stringMatching(/^\uFEFFDate,Time,/),
    expect.stringMatching(`${hunt.name},.*,30.00,USD,.*${sale.id}`),
  ]);
});

test("a shift with cash, card, a refund and a late offline sale closes with the right expected cash", async ({
  page,
  operator,
  hunt,
}) => {
  await openFromMore(page, operator, "Register shift");
  await pressButton(page, "Start a shift");
  await fillFields(page, { "Opening cash": "100" });
  await pressButton(page, "Open shift");
  await expectFacts(page, "Expected cash: $100.00");
  await pressButton(page, "Back");
  const queuedAt = new Date();
  const sale = await createCashSale(operator, hunt, 3, { tenderedCents: 5000 });
  await createPaidCardSale(operator, hunt);
  await operator.api.post(`/sales/${sale.id}/refund`, {
    reason: "One player is ill",
    codeIds: [sale.codes[0].id],
  });
  await createCashSale(operator, hunt, 2, { queuedAt });

  await pressButton(page, "Register shift");
  await pressButton(page, "Count and close");
  await fillFields(page, { "Counted cash": "159,50" });
  await pressButton(page, "Close shift");

  await expectFacts(
    page,
    "Counted cash: $159.50",
    "Expected cash: $160.00",
    "Difference: $0.50 short",
    "Card total: $15.00",
  );
});

test("a Director opens a seller's shift from the report", async ({
  page,
  director,
  operator,
  location,
}) => {
  const { id } = await operator.api.post("/shifts", {
    locationId: location.id,
    openingCashCents: 10_000,
  });
  await operator.api.post(`/shifts/${id}/close`, { countedCashCents: 10_200 });
  await openReport(page, director, location);

  await pressButton(page, new RegExp(operator.name));

  await expectFacts(page, "Difference: $2.00 over");
});
