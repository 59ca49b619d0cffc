import { expect, type Locator, type Page } from "@playwright/test";
import { PASSWORD } from "./api.ts";

/** Matches only the screen on top: the screens below it stay in the document. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole("textbox", { name: label, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function fillFields(
  page: Page,
  textsByLabel: Record<string, string>,
) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(page, label).fill(text);
  }
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

export async function submitSignIn(
  page: Page,
  email: string,
  password = PASSWORD,
) {
  await fillFields(page, { Email: email, Password: password });
  await pressButton(page, "Sign in");
}

export async function signIn(page: Page, { email }: { email: string }) {
  await page.goto("/");
  await submitSignIn(page, email);
  await expect(page.getByRole("tablist")).toBeVisible();
}

/** Opens Hunt Detail from any tab. */
export async function openHunt(page: Page, { name }: { name: string }) {
  await openTab(page, "Hunts");
  await page.getByRole("searchbox").fill(name);
  await page.getByRole("button", { name }).click();
}

/** Scrolls down until a virtualized list has rendered `row`. */
export async function scrollListTo(row: Locator): Promise<Locator> {
  const { mouse } = row.page();
  await expect(async () => {
    if (!(await row.isVisible())) {
      await mouse.move(200, 500);
      await mouse.wheel(0, 400);
    }
    await expect(row).toBeVisible({ timeout: 250 });
  }).toPass({ intervals: [0] });
  return row;
}

export async function pickDateTime(
  page: Page,
  label: string,
  wallTime: string,
) {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByLabel("Date and time").fill(wallTime);
  await pressButton(page, new RegExp(`^${label}:`));
}
