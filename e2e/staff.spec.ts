import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import {
  fillFields,
  getButton,
  getText,
  openTab,
  pressButton,
  signIn,
} from "./support/actions.ts";
import {
  createStaff,
  createUniqueName,
  PASSWORD,
  waitForMailLink,
} from "./support/api.ts";
import { createHunt } from "./support/factories.ts";
import { expect, test } from "./support/fixtures.ts";
import { getAppLink, openAppLink, submitNewPassword } from "./support/links.ts";

function createDirectorByCommand() {
  const email = `founder-${randomUUID()}@huntdesk.example`;
  execFileSync(
    ".venv/bin/huntdesk",
    [
      "create-director",
      `--email=${email}`,
      "--name=Founder",
      "--password-stdin",
    ],
    { cwd: "server", input: PASSWORD },
  );
  return { email };
}

async function selectOption(page, label: string, search: string, name: string) {
  await pressButton(page, new RegExp(`^${label}:`));
  await page
    .getByRole("searchbox", { name: "Search", exact: true })
    .fill(search);
  await page.getByRole("radio", { name }).click();
}

async function selectRole(page, name: string) {
  await pressButton(page, /^Role:/);
  await page.getByRole("radio", { name }).click();
}

async function addLocation(page, name: string) {
  await openTab(page, "More");
  await pressButton(page, "Locations");
  await pressButton(page, "Add");
  await fillFields(page, { Name: name, Latitude: "40.758, -73.9855" });
  await selectOption(page, "Time zone", "new york", "America/New_York");
  await selectOption(page, "Currency", "us dollar", "USD");
  await pressButton(page, "Save");
  await expect(getButton(page, "Add")).toBeVisible();
  await pressButton(page, "Back");
}

async function inviteOperator(page, email: string, locationName: string) {
  await pressButton(page, "Staff");
  await pressButton(page, "Invite");
  await fillFields(page, { Name: "Omar Haddad", Email: email });
  await selectRole(page, "Operator");
  await pressButton(page, /^Locations:/);
  await page.getByRole("checkbox", { name: locationName }).click();
  await pressButton(page, "Done");
  await pressButton(page, "Send invitation");
}

async function openStaffMember(page, { email }) {
  await openTab(page, "More");
  await pressButton(page, "Staff");
  await page.getByRole("searchbox").fill(email);
  await page.getByRole("button", { name: email }).click();
}

test("a new Director adds a location and invites an Operator, who sees only that location", async ({
  page,
  browser,
  director,
  location: otherLocation,
}) => {
  await createHunt(director, otherLocation);
  // The name sorts first, so the picker lists it however many locations other tests have added.
  const locationName = createUniqueName("5th Avenue");
  const email = `omar-${randomUUID()}@huntdesk.example`;
  await signIn(page, createDirectorByCommand());

  await addLocation(page, locationName);
  await inviteOperator(page, email, locationName);
  await using operatorPage = await browser.newPage();
  const appLink = await getAppLink(operatorPage, await waitForMailLink(email));
  await openAppLink(operatorPage, appLink);
  await submitNewPassword(operatorPage, PASSWORD, "Accept invitation");

  await expect(getText(operatorPage, "No hunts yet")).toBeVisible();
  await pressButton(operatorPage, "New");
  await pressButton(operatorPage, /^Location:/);
  await expect(operatorPage.getByRole("radio")).toHaveText([
    new RegExp(locationName),
  ]);
});

test("a suspension signs the user out at their next request", async ({
  page,
  browser,
  director,
  operator,
}) => {
  await page.clock.install();
  await signIn(page, operator);
  await using directorPage = await browser.newPage();
  await signIn(directorPage, director);
  await openStaffMember(directorPage, operator);

  await pressButton(directorPage, "Suspend");
  await directorPage
    .getByRole("alertdialog")
    .getByRole("button", { name: "Suspend" })
    .click();
  await expect(getButton(directorPage, "Reactivate")).toBeVisible();

  // The Hunts list refetches every 30 seconds.
  await page.clock.fastForward(30_000);
  await expect(getText(page, "No staff access for this account")).toBeVisible();
  await expect(getButton(page, "Sign in")).toBeVisible();
});

test("a Director who changes their own role gets that role's tabs", async ({
  page,
  director,
}) => {
  const secondDirector = await createStaff(director, "director");
  await signIn(page, secondDirector);
  await openStaffMember(page, secondDirector);

  await selectRole(page, "Concierge");
  await pressButton(page, "Save");

  await expect(page.getByRole("tab")).toHaveText([
    /My Hunts/,
    /Register/,
    /More/,
  ]);
});
