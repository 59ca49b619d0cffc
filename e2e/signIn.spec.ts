import { SSO_ISSUER_URL } from "../dev/addresses.mts";
import {
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  signIn,
  submitSignIn,
} from "./support/actions.ts";
import { PASSWORD, waitForMailLink } from "./support/api.ts";
import { expect, test } from "./support/fixtures.ts";
import { getAppLink, openAppLink, submitNewPassword } from "./support/links.ts";

const NEW_PASSWORD = "a different long password";

async function createSsoLink(email: string) {
  const response = await fetch(
    `${SSO_ISSUER_URL}/link?${new URLSearchParams({ email })}`,
  );
  return (await response.json()).link;
}

async function signOut(page) {
  await openTab(page, "More");
  await pressButton(page, "Sign out");
  await page
    .getByRole("alertdialog")
    .getByRole("button", { name: "Sign out" })
    .click();
  await expect(getButton(page, "Sign in")).toBeVisible();
}

test("acceptance 1: an account with no staff profile is refused and returns to Sign-in", async ({
  page,
}) => {
  await page.goto("/");

  await submitSignIn(page, "visitor@huntdesk.example");

  await expect(getText(page, "No staff access for this account")).toBeVisible();
  await expect(getButton(page, "Sign in")).toBeEnabled();
});

test("the return key moves from Email to Password", async ({ page }) => {
  await page.goto("/");

  await getField(page, "Email").press("Enter");

  await expect(getField(page, "Password")).toBeFocused();
});

test("a forgotten password is replaced through the mailed link", async ({
  page,
  operator,
}) => {
  await page.goto("/");
  await fillFields(page, { Email: operator.email });
  await pressButton(page, "Forgot password?");
  await pressButton(page, "Send link");
  const mailLink = await waitForMailLink(operator.email, 1);

  await openAppLink(page, await getAppLink(page, mailLink));
  await submitNewPassword(page, NEW_PASSWORD, "Reset password");
  await submitSignIn(page, operator.email, NEW_PASSWORD);

  await expect(page.getByRole("tablist")).toBeVisible();
});

test("a changed password works at the next sign-in", async ({
  page,
  operator,
}) => {
  await signIn(page, operator);
  await openTab(page, "More");
  await pressButton(page, "Change password");
  await fillFields(page, { "Current password": PASSWORD });

  await submitNewPassword(page, NEW_PASSWORD, "Save");
  await signOut(page);
  await submitSignIn(page, operator.email, NEW_PASSWORD);

  await expect(page.getByRole("tablist")).toBeVisible();
});

test("a used invitation says what to do next", async ({ page, operator }) => {
  const { search } = new URL(await waitForMailLink(operator.email));
  await openAppLink(page, `huntdesk://accept-invitation${search}`);

  await submitNewPassword(page, NEW_PASSWORD, "Accept invitation");

  await expect(getText(page, /already used.*ask a Director/)).toBeVisible();
  await expect(getButton(page, "Back to sign in")).toBeVisible();
});

test("an SSO link signs in its account", async ({ page, operator }) => {
  await openAppLink(page, await createSsoLink(operator.email));

  await openTab(page, "More");

  await expect(getText(page, operator.email)).toBeVisible();
});

test("an SSO link replaces the signed-in user after Continue", async ({
  page,
  director,
  operator,
}) => {
  await signIn(page, director);
  await openTab(page, "More");
  await openAppLink(page, await createSsoLink(operator.email));

  await pressButton(page, "Continue");
  await openTab(page, "More");

  await expect(getText(page, operator.email)).toBeVisible();
});

test("signing out revokes the sign-in on the server", async ({
  page,
  operator,
}) => {
  await signIn(page, operator);
  const logoutResponse = page.waitForResponse("**/auth/logout");

  await signOut(page);

  expect((await logoutResponse).status()).toBe(204);
});
