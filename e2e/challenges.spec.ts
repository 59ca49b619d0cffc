import {
  fillFields,
  getButton,
  getField,
  getText,
  openHunt,
  openTab,
  pressButton,
  scrollListTo,
  signIn,
} from "./support/actions.ts";
import {
  createChallenge,
  createHunt,
  createStop,
} from "./support/factories.ts";
import { expect, test } from "./support/fixtures.ts";

let hunt;
let stop;

async function openStop(page, operator) {
  await signIn(page, operator);
  await openHunt(page, hunt);
  await pressButton(page, /needs an approved challenge/);
}

async function openReview(page, director) {
  await signIn(page, director);
  await openTab(page, "Review");
}

test.beforeEach(async ({ operator, location }) => {
  hunt = await createHunt(operator, location);
  stop = await createStop(operator, hunt);
});

test("acceptance 4: a rejection reaches the author with its reason", async ({
  page,
  browser,
  director,
  operator,
}) => {
  const challenge = await createChallenge(operator, stop);
  await openReview(page, director);

  await (
    await scrollListTo(getButton(page, `Reject ${challenge.title}`))
  ).click();
  await fillFields(page, { Reason: "Unsafe spot" });
  await pressButton(page, "Reject challenge");
  await expect(getText(page, "Challenge rejected")).toBeVisible();

  const authorPage = await browser.newPage();
  await signIn(authorPage, operator);
  await pressButton(authorPage, "1 of your challenges was rejected");
  await expect(
    getButton(
      authorPage,
      new RegExp(`${challenge.title} Rejected .* Unsafe spot`),
    ),
  ).toBeVisible();
  await authorPage.close();
});

test("acceptance 5: XP 1500 gets an error that says 1–1000", async ({
  page,
  operator,
}) => {
  await openStop(page, operator);
  await pressButton(page, "Add challenge");

  await fillFields(page, { Title: "Group photo", XP: "1500" });
  await pressButton(page, "Save");

  await expect(page.getByRole("alert").getByText("1–1000")).toBeVisible();
  await expect(getField(page, "XP")).toHaveValue("1500");
});

test("Save as draft keeps a challenge out of review", async ({
  page,
  operator,
}) => {
  await openStop(page, operator);
  await pressButton(page, "Add challenge");

  await fillFields(page, { Title: "Group photo" });
  await pressButton(page, "Save as draft");

  await expect(getButton(page, /Group photo .* Draft/)).toBeVisible();
});

test("a deleted stop leaves its hunt", async ({ page, operator }) => {
  await openStop(page, operator);

  await pressButton(page, "Delete stop");
  await pressButton(page, "Delete");

  await expect(getText(page, "This hunt has no stops yet")).toBeVisible();
});

test("approving several lists the one that was edited after its selection", async ({
  page,
  director,
  operator,
}) => {
  const unchanged = await createChallenge(operator, stop);
  const edited = await createChallenge(operator, stop);
  await openReview(page, director);
  await (
    await scrollListTo(page.getByRole("checkbox", { name: unchanged.title }))
  ).hover();
  await page.mouse.down();
  await expect(getButton(page, "Approve 1")).toBeVisible();
  await page.mouse.up();
  await (
    await scrollListTo(page.getByRole("checkbox", { name: edited.title }))
  ).click();
  await operator.api.patch(`/challenges/${edited.id}`, { version: 1, xp: 999 });

  await pressButton(page, "Approve 2");

  await expect(page.getByRole("dialog")).toContainText(
    `${edited.title}Someone else changed this`,
  );
  expect(await operator.api.get(`/challenges/${unchanged.id}`)).toMatchObject({
    status: "approved",
  });
});
