import { API_URL } from "../dev/addresses.mts";
import { getText, openTab, signIn } from "./support/actions.ts";
import { createCashSale, createLiveHunt } from "./support/factories.ts";
import { expect, test as baseTest } from "./support/fixtures.ts";
import {
  decodeQrImage,
  disconnectPhone,
  listSales,
  openRegister,
  sellForExactCash,
  UNLOCK_CODE,
} from "./support/register.ts";

const test = baseTest.extend({
  hunt: async ({ director, location }, provide) =>
    provide(await createLiveHunt(director, location, { capacity: 2 })),
});

async function sellOffline(page, seller) {
  await openRegister(page, seller);
  await disconnectPhone(page);
  await sellForExactCash(page);
  await expect(getText(page, "pending sync")).toBeVisible();
}

test("acceptance 8: an offline cash sale is pending, then reaches the server once", async ({
  page,
  context,
  operator,
  hunt,
}) => {
  await sellOffline(page, operator);
  expect(await listSales(operator, hunt)).toEqual([]);

  await context.setOffline(false);

  const code = await getText(page, UNLOCK_CODE).innerText();
  expect(await listSales(operator, hunt)).toMatchObject([
    { status: "paid", codes: [{ code }] },
  ]);
});

test("the app opens and sells while the API is unreachable", async ({
  page,
  operator,
  hunt,
}) => {
  await signIn(page, operator);
  await page.waitForFunction(
    'localStorage["persist:readCache"]?.includes("listOnSaleHunts")',
  );
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();
  await openTab(page, "Register");
  await sellForExactCash(page);
  await expect(getText(page, "pending sync")).toBeVisible();
  await page.reload();
  await page.unrouteAll();

  await expect
    .poll(() => listSales(operator, hunt))
    .toMatchObject([{ status: "paid" }]);
});

test("a sale whose response is lost is recorded once", async ({
  page,
  operator,
  hunt,
}) => {
  await openRegister(page, operator);
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(`${API_URL}/sales`, dropResponse, { times: 1 });

  await sellForExactCash(page);

  await expect(getText(page, UNLOCK_CODE)).toBeVisible();
  expect(await listSales(operator, hunt)).toHaveLength(1);
});

test("an offline sale of a hunt that has filled up becomes a conflict", async ({
  page,
  context,
  operator,
  hunt,
}) => {
  await sellOffline(page, operator);
  await createCashSale(operator, hunt, 2);

  await context.setOffline(false);

  await expect(getText(page, "no codes were issued")).toBeVisible();
  expect(
    (await operator.api.get("/sales?needsAttention=true")).items,
  ).toMatchObject([{ conflictReason: "capacity_exceeded", codes: [] }]);
});

test("an offline receipt's link shows the customer the codes once the Register reconnects", async ({
  page,
  context,
  browser,
  operator,
  hunt,
}) => {
  await sellOffline(page, operator);
  const customerPage = await browser.newPage();
  await customerPage.goto(await decodeQrImage(page, "receipt link"));
  await expect(
    getText(customerPage, "Your codes are on their way"),
  ).toBeVisible();

  await context.setOffline(false);

  const code = await getText(page, UNLOCK_CODE).innerText();
  await expect(
    customerPage.getByLabel(`Unlock code ${[...code].join(", ")}`),
  ).toHaveText(code);
  await expect(getText(customerPage, hunt.name)).toBeVisible();
  await customerPage.close();
});
