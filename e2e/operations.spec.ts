import { randomUUID } from "node:crypto";
import { addMinutes } from "date-fns";
import {
  getButton,
  getField,
  getText,
  pressButton,
  signIn,
} from "./support/actions.ts";
import { createUniqueName } from "./support/api.ts";
import { createCashSale, createLiveHunt } from "./support/factories.ts";
import { expect, test } from "./support/fixtures.ts";

async function openOperations(page, director) {
  await signIn(page, director);
  await pressButton(page, "Open operations");
  await expect(getText(page, "Background worker").last()).toBeVisible();
}

/** Other tests' records can fill the first rows of the list. */
async function pressRow(page, listName: string, title: string) {
  const showMoreButton = getButton(page, `Show more ${listName}`);
  if (await showMoreButton.isVisible()) {
    await showMoreButton.click();
  }
  await page.getByRole("button", { name: title }).click();
}

/** Operations lists the hunts that end soonest, so this one ends before those of other tests. */
function createListedHunt(director, location) {
  return createLiveHunt(director, location, {
    endsAt: addMinutes(new Date(), 10),
  });
}

test("a live hunt opens its Live Tracker", async ({
  page,
  director,
  location,
}) => {
  const hunt = await createListedHunt(director, location);
  await openOperations(page, director);

  await pressRow(page, "live hunts", hunt.name);

  await expect(
    page.getByRole("heading", { name: "Live Tracker" }),
  ).toBeVisible();
  await expect(getText(page, hunt.name)).toBeVisible();
});

test("a suspended hunt opens the screen that lifts the suspension", async ({
  page,
  director,
  location,
}) => {
  const hunt = await createListedHunt(director, location);
  await director.api.post(`/hunts/${hunt.id}/suspension`, {
    reason: "Storm warning",
  });
  await openOperations(page, director);

  await pressRow(page, "suspended hunts", hunt.name);

  await expect(getButton(page, /^Lift/)).toBeVisible();
});

test("a pending review opens Challenge Review", async ({ page, director }) => {
  await openOperations(page, director);

  await pressRow(page, "pending reviews", "The bronze lute");

  await expect(
    page.getByRole("tab", { name: "Review", selected: true }),
  ).toBeVisible();
});

test("a sale conflict opens the screen that accepts it", async ({
  page,
  director,
  location,
}) => {
  const hunt = await createLiveHunt(director, location, { capacity: 1 });
  await createCashSale(director, hunt, 2, { queuedAt: new Date() });
  await openOperations(page, director);

  await pressRow(page, "sale conflicts", `${hunt.name} $30.00`);

  await expect(getButton(page, /^Accept/)).toBeVisible();
});

test("a failed email opens its staff member", async ({ page, director }) => {
  const member = await director.api.post("/staff", {
    name: createUniqueName("Invitee"),
    // Accepted as an address, but invalid in a mail header, so the delivery fails.
    email: `=?utf-8?q?a=0ab?=@${randomUUID()}.example`,
    role: "concierge",
    locationIds: [],
  });
  await expect
    .poll(async () =>
      (await director.api.get("/operations")).failedMail.map(
        ({ staffId }) => staffId,
      ),
    )
    .toContain(member.id);
  await openOperations(page, director);

  await pressRow(page, "failed emails", member.name);

  await expect(getField(page, "Name")).toHaveValue(member.name);
});

test("the audit log finds a sale by type, seller and date", async ({
  page,
  director,
  operator,
  location,
}) => {
  const hunt = await createLiveHunt(director, location);
  await createCashSale(operator, hunt, 2);
  await createCashSale(director, hunt);
  await openOperations(page, director);
  await pressButton(page, /^Audit log/);

  await page.getByRole("radio", { name: "Sales" }).click();
  await pressButton(page, "Date: Any day");
  await page.getByRole("radio", { name: "Last 7 days" }).click();
  await pressButton(page, "Changed by: Anyone");
  await page.getByRole("searchbox").fill(operator.name);
  await page.getByRole("radio", { name: operator.name }).click();

  await expect(getButton(page, /^Sale recorded/)).toHaveText([
    /Amount: \$30\.00 · 2 tickets · Cash/,
  ]);
});

test("the app's own screen views appear under its version", async ({
  page,
  director,
}) => {
  await page.clock.install();
  await openOperations(page, director);
  const response = page.waitForResponse("**/telemetry");
  await page.clock.fastForward("01:00");
  expect((await response).status()).toBe(204);

  await page.getByRole("radio", { name: "App usage" }).click();

  await expect(getText(page, /^[\d.]+ on other devices$/)).toBeVisible();
});
