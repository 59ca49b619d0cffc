// Writes the README's pictures from the seed: `npm run screenshots`.
import {
  fillFields,
  getButton,
  getText,
  openTab,
  pressButton,
  signIn,
} from "../support/actions.ts";
import { expect, test } from "../support/fixtures.ts";
import { UNLOCK_CODE } from "../support/register.ts";

const SEEDED_HUNT = /Loop Landmarks Live/;

async function saveScreenshot(page, name: string) {
  await page.screenshot({
    path: `docs/images/${name}.png`,
    animations: "disabled",
  });
}

async function openSeededHunt(page) {
  await openTab(page, "Hunts");
  await pressButton(page, SEEDED_HUNT);
}

test.use({ deviceScaleFactor: 1.5 });

test.beforeEach(({ page, director }) => signIn(page, director));

test("dashboard", async ({ page }) => {
  await expect(getText(page, "Chicago Loop").first()).toBeVisible();
  await saveScreenshot(page, "dashboard");
});

test("hunts", async ({ page }) => {
  await openTab(page, "Hunts");
  await expect(getButton(page, SEEDED_HUNT)).toBeVisible();
  await saveScreenshot(page, "hunts");
});

test("tracker", async ({ page }) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await openSeededHunt(page);
  await pressButton(page, "Live Tracker");
  await expect(getButton(page, /^Rank 1,/)).toBeVisible();
  await saveScreenshot(page, "tracker");
});

test("receipt", async ({ page }) => {
  await openSeededHunt(page);
  await pressButton(page, "Sell");
  await fillFields(page, { "Amount tendered": "50" });
  await pressButton(page, /^Take /);
  await expect(getText(page, UNLOCK_CODE)).toBeVisible();
  await saveScreenshot(page, "receipt");
});
