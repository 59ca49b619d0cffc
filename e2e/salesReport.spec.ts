import { readFile } from "node:fs/promises";
import { getText, pressButton } from "./support/actions.ts";
import {
  createCashSale,
  createLiveHunt,
  createLocation,
} from "./support/factories.ts";
import { expect } from "./support/fixtures.ts";
import {
  expectFacts,
  openFromMore,
  openReport,
  test,
} from "./support/salesScreens.ts";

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
