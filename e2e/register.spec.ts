import {
  fillFields,
  getButton,
  getText,
  openHunt,
  openTab,
  pressButton,
  signIn,
} from "./support/actions.ts";
import {
  createCashSale,
  createLiveHunt,
  redeemCode,
} from "./support/factories.ts";
import { expect, test } from "./support/fixtures.ts";
import {
  decodeQrImage,
  listSales,
  openRegister,
  sellForExactCash,
  UNLOCK_CODE,
} from "./support/register.ts";

/** Creates a Live hunt with capacity 20, 18 participants and price 1500. */
async function createNearlyFullHunt(director, location) {
  const hunt = await createLiveHunt(director, location);
  for (const quantity of [10, 8]) {
    const { codes } = await createCashSale(director, hunt, quantity);
    await Promise.all(codes.map(({ code }) => redeemCode(code, "Player")));
  }
  return hunt;
}

async function sellByCard(page) {
  await page.getByRole("radio", { name: "Card" }).click();
  await pressButton(page, /^Charge /);
}

test("acceptance 6: three tickets for two places show Only 2 places left", async ({
  page,
  director,
  location,
  operator,
}) => {
  await createNearlyFullHunt(director, location);
  await openRegister(page, operator);

  await pressButton(page, "Add a ticket");
  await pressButton(page, "Add a ticket");

  await expect(getText(page, "Only 2 places left")).toBeVisible();
  await expect(getButton(page, "Take $45.00 cash")).toBeDisabled();
});

test("acceptance 7: a cash sale shows the change and two codes that their QR codes decode to", async ({
  page,
  director,
  location,
  operator,
}) => {
  const hunt = await createNearlyFullHunt(director, location);
  await openRegister(page, operator);

  await pressButton(page, "Add a ticket");
  await fillFields(page, { "Amount tendered": "40" });
  await pressButton(page, "Take $30.00 cash");

  await expect(page.getByLabel("Change $10.00")).toContainText("$10.00");
  const [sale] = await listSales(operator, hunt);
  const expectedCodes = sale.codes.map(({ code }) => code);
  await expect(getText(page, UNLOCK_CODE)).toHaveText(expectedCodes);
  expect([
    await decodeQrImage(page, "Ticket 1 of 2"),
    await decodeQrImage(page, "Ticket 2 of 2"),
  ]).toEqual(expectedCodes);
});

test("acceptance 9: a declined card fails the sale, issues no codes and offers Retry", async ({
  page,
  director,
  location,
  operator,
}) => {
  const hunt = await createLiveHunt(director, location);
  await openRegister(page, operator);
  await page.evaluate('localStorage.cardOutcomes = "declined,paid"');

  await sellByCard(page);

  await expect(getText(page, "Card declined")).toBeVisible();
  await expect
    .poll(() => listSales(operator, hunt))
    .toMatchObject([{ status: "failed", codes: [] }]);
  await pressButton(page, "Retry");
  await expect(getText(page, UNLOCK_CODE)).toHaveCount(1);
});

test("a card payment that the app was closed during is recorded at the next launch", async ({
  page,
  director,
  location,
  operator,
}) => {
  const hunt = await createLiveHunt(director, location);
  await openRegister(page, operator);
  await sellByCard(page);
  await expect(getButton(page, "Approved")).toBeVisible();

  await page.reload();
  await fillFields(page, { "Slip reference": "004211" });
  await pressButton(page, "Approved");

  await expect
    .poll(() => listSales(operator, hunt))
    .toMatchObject([{ status: "paid", paymentRef: "004211" }]);
});

test("the server refuses a ticket that another desk has just sold", async ({
  page,
  director,
  location,
  operator,
}) => {
  const hunt = await createLiveHunt(director, location, { capacity: 1 });
  await openRegister(page, operator);
  await page.route("**/sales", async (route) => {
    await createCashSale(director, hunt);
    await route.continue();
  });

  await sellForExactCash(page);

  await expect(getText(page, "No places left")).toBeVisible();
  expect(await listSales(operator, hunt)).toMatchObject([
    { staffId: director.id },
  ]);
});

test("Sell on Hunt Detail selects that hunt", async ({
  page,
  director,
  location,
  operator,
}) => {
  const hunts = [
    await createLiveHunt(director, location),
    await createLiveHunt(director, location),
  ];
  await signIn(page, operator);

  for (const hunt of hunts) {
    await openHunt(page, hunt);
    await pressButton(page, "Sell");

    await expect(getButton(page, `Hunt: ${hunt.name}`)).toBeVisible();
  }
});

test("a hunt chosen after Sell stays selected", async ({
  page,
  director,
  location,
  operator,
}) => {
  const firstHunt = await createLiveHunt(director, location);
  const secondHunt = await createLiveHunt(director, location);
  await signIn(page, operator);
  await openHunt(page, firstHunt);
  await pressButton(page, "Sell");
  await pressButton(page, /^Hunt: /);
  await page.getByRole("radio", { name: secondHunt.name }).click();

  await sellForExactCash(page);
  await pressButton(page, "Done");
  await openTab(page, "More");
  await openTab(page, "Register");

  await expect(getButton(page, `Hunt: ${secondHunt.name}`)).toBeVisible();
});
