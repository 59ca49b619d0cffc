import {
  getButton,
  getField,
  getText,
  openHunt,
  pressButton,
  signIn,
} from "./support/actions.ts";
import { createHunt, createStop } from "./support/factories.ts";
import { expect, test } from "./support/fixtures.ts";

const VIEWPORT = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 260;

test.use({ viewport: VIEWPORT });

/** The browser has no keyboard, so this shrinks the screen as one would. */
async function simulateKeyboard(page) {
  await page.setViewportSize({
    ...VIEWPORT,
    height: VIEWPORT.height - KEYBOARD_HEIGHT,
  });
}

test("the Hunt Editor scrolls its focused field above the keyboard", async ({
  page,
  operator,
  location,
}) => {
  const hunt = await createHunt(operator, location);
  await signIn(page, operator);
  await openHunt(page, hunt);
  await pressButton(page, "Edit");
  await getField(page, "Price").click();

  await simulateKeyboard(page);

  await expect(getField(page, "Price")).toBeInViewport({ ratio: 1 });
});

test("a sheet scrolls its focused field above the keyboard", async ({
  page,
  director,
  location,
}) => {
  const hunt = await createHunt(director, location);
  await signIn(page, director);
  await openHunt(page, hunt);
  await pressButton(page, "Suspend");
  await getField(page, "Reason").click();

  await simulateKeyboard(page);

  await expect(getField(page, "Reason")).toBeInViewport({ ratio: 1 });
});

test("Retry can be scrolled into view", async ({ page, operator }) => {
  await page.route(/\/hunts\?/, (route) => route.abort());
  await signIn(page, operator);
  await expect(getText(page, "Couldn't load this")).toBeVisible();
  await page.setViewportSize({ ...VIEWPORT, height: 400 });

  await page.mouse.move(20, 250);
  await page.mouse.wheel(0, 1000);

  await expect(getButton(page, "Retry")).toBeInViewport({ ratio: 1 });
});

test("the refusal to publish 30 stops fits the screen", async ({
  page,
  operator,
  location,
}) => {
  const hunt = await createHunt(operator, location);
  for (let index = 0; index < 30; index++) {
    await createStop(operator, hunt);
  }
  await signIn(page, operator);
  await openHunt(page, hunt);

  await pressButton(page, "Publish");

  await expect(page.getByRole("status")).toBeInViewport({ ratio: 1 });
});
