import type { Page } from "@playwright/test";
import { fillFields, pressButton } from "./actions.ts";

export async function openAppLink(page: Page, link: string) {
  await page.goto(`/?${new URLSearchParams({ link })}`);
}

/** Loads the web page of a mailed link, and returns the huntdesk:// link of its button. */
export async function getAppLink(page: Page, mailLink: string) {
  await page.goto(mailLink);
  return page.getByRole("link", { name: "Open Huntdesk" }).getAttribute("href");
}

export async function submitNewPassword(
  page: Page,
  password: string,
  buttonName: string,
) {
  await fillFields(page, { "New password": password });
  await pressButton(page, buttonName);
}
