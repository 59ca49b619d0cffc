import {
  fillFields,
  getButton,
  getText,
  openHunt,
  pressButton,
  signIn,
} from "./support/actions.ts";
import { createStaff } from "./support/api.ts";
import {
  createChallenge,
  createHunt,
  createLiveHunt,
  createStop,
} from "./support/factories.ts";
import { expect, test } from "./support/fixtures.ts";

test("acceptance 2: a new Operator sees the empty message and New", async ({
  page,
  operator,
}) => {
  await signIn(page, operator);

  await expect(
    getText(page, "No hunts yet — create your first hunt"),
  ).toBeVisible();
  await expect(getButton(page, "New")).toBeVisible();
});

test("acceptance 3: Publish names the stop that has only a pending challenge", async ({
  page,
  operator,
  location,
}) => {
  const hunt = await createHunt(operator, location);
  await createChallenge(
    operator,
    await createStop(operator, hunt, { title: "Navy Pier" }),
  );
  await signIn(page, operator);
  await openHunt(page, hunt);

  await pressButton(page, "Publish");

  await expect(page.getByRole("status")).toContainText(
    "“Navy Pier” needs an approved challenge",
  );
  expect(await operator.api.get(`/hunts/${hunt.id}`)).toMatchObject({
    status: "draft",
  });
});

test("acceptance 10: My Hunts lists only the assigned hunt", async ({
  page,
  director,
  location,
}) => {
  const concierge = await createStaff(director, "concierge", [location]);
  await createLiveHunt(director, location, {
    name: "Hunt A",
    conciergeIds: [concierge.id],
  });
  await createLiveHunt(director, location, { name: "Hunt B" });

  await signIn(page, concierge);

  await expect(getText(page, "Hunt A")).toBeVisible();
  await expect(getText(page, "Hunt B")).toBeHidden();
});

test("an Operator pauses, resumes, ends and archives a hunt", async ({
  page,
  director,
  operator,
  location,
}) => {
  const hunt = await createLiveHunt(director, location);
  await signIn(page, operator);
  await openHunt(page, hunt);

  for (const name of [
    "Pause",
    "Resume",
    "End",
    "End hunt",
    "Archive",
    "Archive hunt",
  ]) {
    await pressButton(page, name);
  }

  await expect(getText(page, /^Archived$/)).toBeVisible();
});

test("a deleted hunt leaves the list", async ({ page, operator, location }) => {
  const hunt = await createHunt(operator, location);
  await signIn(page, operator);
  await openHunt(page, hunt);

  await pressButton(page, "Delete");
  await pressButton(page, "Delete hunt");

  await expect(getText(page, "No hunts match")).toBeVisible();
});

test("a suspended hunt shows the Director's reason and cannot be sold", async ({
  page,
  director,
  location,
}) => {
  const hunt = await createLiveHunt(director, location);
  await signIn(page, director);
  await openHunt(page, hunt);

  await pressButton(page, "Suspend");
  await fillFields(page, { Reason: "Storm warning" });
  await pressButton(page, "Suspend hunt");

  await expect(
    getText(page, "Suspended by a Director: Storm warning"),
  ).toBeVisible();
  await expect(getButton(page, "Sell")).toBeHidden();
});

test("a duplicated hunt publishes with no new review", async ({
  page,
  director,
  operator,
  location,
}) => {
  const hunt = await createLiveHunt(director, location);
  await signIn(page, operator);
  await openHunt(page, hunt);

  for (const name of ["Duplicate", "Create draft", "Publish", "Publish hunt"]) {
    await pressButton(page, name);
  }

  await expect(getText(page, /^Published$/)).toBeVisible();
});
