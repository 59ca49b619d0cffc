import {
  fillFields,
  getButton,
  getField,
  getText,
  openHunt,
  pickDateTime,
  pressButton,
  signIn,
} from "./support/actions.ts";
import { createStaff } from "./support/api.ts";
import { createHunt, createStop } from "./support/factories.ts";
import { expect, test } from "./support/fixtures.ts";

let hunt;

async function openEditor(page) {
  await openHunt(page, hunt);
  await pressButton(page, "Edit");
}

async function saveAndFetchHunt(page, operator) {
  await pressButton(page, "Save");
  await expect(getText(page, "Hunt saved")).toBeVisible();
  return operator.api.get(`/hunts/${hunt.id}`);
}

test.use({ timezoneId: "Europe/Berlin" });

test.beforeEach(async ({ page, operator, location }) => {
  hunt = await createHunt(operator, location);
  await signIn(page, operator);
});

test("times are entered in the location's zone", async ({ page, operator }) => {
  await openEditor(page);

  await pickDateTime(page, "Ends", "2035-06-01T10:00");

  expect(await saveAndFetchHunt(page, operator)).toMatchObject({
    endsAt: "2035-06-01T15:00:00Z",
  });
});

test("an invalid price shows its message and keeps what was typed", async ({
  page,
}) => {
  await openEditor(page);

  await fillFields(page, { Price: "1,500" });
  await pressButton(page, "Save");

  await expect(
    page.getByRole("alert").getByText("at most 2 decimals and no grouping"),
  ).toBeVisible();
  await expect(getField(page, "Price")).toHaveValue("1,500");
});

test("a picked concierge is assigned", async ({
  page,
  director,
  operator,
  location,
}) => {
  const concierge = await createStaff(director, "concierge", [location]);
  await openEditor(page);

  await pressButton(page, /^Concierges:/);
  await page.getByRole("checkbox", { name: concierge.name }).click();
  await pressButton(page, "Done");

  expect(await saveAndFetchHunt(page, operator)).toMatchObject({
    concierges: [{ id: concierge.id }],
  });
});

test("a version conflict keeps both the typed text and the colleague's change", async ({
  page,
  operator,
}) => {
  await openEditor(page);
  await fillFields(page, { Name: "My name" });
  await operator.api.patch(`/hunts/${hunt.id}`, { version: 1, capacity: 77 });

  await pressButton(page, "Save");
  await expect(getText(page, "Someone else changed this")).toBeVisible();
  await expect(getField(page, "Capacity")).toHaveValue("77");

  expect(await saveAndFetchHunt(page, operator)).toMatchObject({
    name: "My name",
    capacity: 77,
  });
});

test("going back with unsaved changes asks first", async ({ page }) => {
  await openEditor(page);
  await fillFields(page, { Name: "Unsaved" });

  await pressButton(page, "Back");
  await pressButton(page, "Keep editing");

  await expect(getField(page, "Name")).toHaveValue("Unsaved");
});

test("the editor is read-only while offline", async ({ page, context }) => {
  await openEditor(page);
  await expect(getField(page, "Name")).toBeEditable();

  await context.setOffline(true);

  await expect(
    getText(page, "Offline — read-only until you reconnect"),
  ).toBeVisible();
  await expect(getField(page, "Name")).not.toBeEditable();
  await expect(getButton(page, "Save")).toBeDisabled();
});

test("a dragged stop keeps its new index after a reload", async ({
  page,
  operator,
}) => {
  for (const title of ["Alpha", "Bravo", "Charlie"]) {
    await createStop(operator, hunt, { title });
  }
  await openEditor(page);
  await getButton(page, "Publish").scrollIntoViewIfNeeded();
  const target = await getButton(page, "Reorder Charlie").boundingBox();

  await getButton(page, "Reorder Alpha").hover();
  await page.mouse.down();
  await expect(getButton(page, "Reorder Alpha")).toHaveAttribute(
    "aria-selected",
    "true",
  );
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, {
    steps: 30,
  });
  await page.mouse.up();
  await expect(getText(page, "Stop order saved")).toBeVisible();
  await page.reload();
  await openHunt(page, hunt);

  await expect(getText(page, /^(Alpha|Bravo|Charlie)$/)).toHaveText([
    "Bravo",
    "Charlie",
    "Alpha",
  ]);
});
