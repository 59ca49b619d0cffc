import { randomUUID } from "node:crypto";
import {
  fillFields,
  getButton,
  getText,
  pressButton,
} from "./support/actions.ts";
import { createStaff } from "./support/api.ts";
import { createCashSale } from "./support/factories.ts";
import { expect } from "./support/fixtures.ts";
import {
  createPaidCardSale,
  expectFacts,
  openFromMore,
  test,
} from "./support/salesScreens.ts";

/** Sells out `hunt`, then replays an offline sale of two more tickets. */
async function createCapacityConflict(staff, hunt) {
  await createCashSale(staff, hunt, hunt.capacity);
  return createCashSale(staff, hunt, 2, { queuedAt: new Date() });
}

function formatCodeLabel(code: string) {
  return [...code].join(", ");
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
  await pressButton(page, new RegExp(formatCodeLabel(code)));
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
  await page
    .getByRole("checkbox", { name: formatCodeLabel(sale.codes[1].code) })
    .click();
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
