import type { Page } from "@playwright/test";
import { openTab, pressButton, signIn } from "./actions.ts";
import { createCashSale, createLiveHunt } from "./factories.ts";
import { test as baseTest, expect } from "./fixtures.ts";

/** Adds a Live `hunt` of 10 places at the test's location. */
export const test = baseTest.extend({
  hunt: async ({ director, location }, provide) =>
    provide(await createLiveHunt(director, location, { capacity: 10 })),
});

export async function openFromMore(page: Page, staff, rowName: string) {
  await signIn(page, staff);
  await openTab(page, "More");
  await pressButton(page, rowName);
}

export async function openReport(page: Page, director, location) {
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

export async function expectFacts(page: Page, ...facts: string[]) {
  for (const fact of facts) {
    await expect(page.getByLabel(fact, { exact: true })).toBeVisible();
  }
}

export async function createPaidCardSale(staff, hunt, paymentRef = "SLIP-1") {
  const { id } = await createCashSale(staff, hunt, 1, {
    method: "card",
    tenderedCents: null,
  });
  return staff.api.post(`/sales/${id}/payment-result`, {
    outcome: "paid",
    paymentRef,
  });
}
