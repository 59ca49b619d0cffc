import { format, parseISO } from "date-fns";
import { getButton, getText, signIn } from "./support/actions.ts";
import { expect, test } from "./support/fixtures.ts";

test("a location card opens Location Analytics for the same period", async ({
  page,
  director,
}) => {
  const { items } = await director.api.get("/analytics/locations?days=7");
  const { revenueCents } = items.find(
    ({ locationName }) => locationName === "Tokyo Asakusa",
  );
  const expectedRevenue = `¥${revenueCents.toLocaleString("en-US")}`;
  await signIn(page, director);
  await page.getByRole("radio", { name: "7 days" }).click();

  await getButton(page, /^Tokyo Asakusa/)
    .filter({ hasText: expectedRevenue })
    .click();

  await expect(getText(page, "against the 7 days before")).toBeVisible();
  await expect(getText(page, `${expectedRevenue}Revenue`)).toBeVisible();
});

test("a tap above a bar shows its value at 90 days", async ({
  page,
  director,
}) => {
  const { daily } = await director.api.get("/analytics/locations?days=90");
  const { day, completions } = daily[40];
  await signIn(page, director);
  await page.getByRole("radio", { name: "90 days" }).click();
  const bar = await page.getByTestId(`bar-${day}`).boundingBox();

  await page.mouse.click(bar.x + bar.width / 2, bar.y - 10);

  await expect(
    getText(page, `${completions}${format(parseISO(day), "EEE d MMM")}`),
  ).toBeVisible();
});

test("a seeded hunt shows where participants give up", async ({
  page,
  director,
}) => {
  await signIn(page, director);
  await getButton(page, /^Chicago Loop/).click();

  await getButton(page, /^Biggest drop at stop/)
    .last()
    .click();

  await expect(
    getText(page, /^Biggest drop: \d+ participants? fewer$/),
  ).toBeVisible();
});
