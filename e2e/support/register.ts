import { expect, type Page } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";
import { getButton, getText, openTab, pressButton, signIn } from "./actions.ts";

export const UNLOCK_CODE = /^[A-HJ-NP-Z2-9]{8}$/;

/** Signs in and opens the Register, which selects the seller's only hunt. */
export async function openRegister(page: Page, seller) {
  await signIn(page, seller);
  await openTab(page, "Register");
  await expect(getButton(page, "Exact")).toBeVisible();
}

export async function sellForExactCash(page: Page) {
  await pressButton(page, "Exact");
  await pressButton(page, /^Take /);
}

export async function disconnectPhone(page: Page) {
  await page.context().setOffline(true);
  await expect(getText(page, "Offline — cash sales")).toBeVisible();
}

export async function decodeQrImage(page: Page, name: string) {
  const screenshot = await page.getByRole("img", { name }).screenshot();
  const { data, width, height } = PNG.sync.read(screenshot);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

export async function listSales(staff, hunt) {
  return (await staff.api.get(`/sales?huntId=${hunt.id}`)).items;
}
