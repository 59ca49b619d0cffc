import { PNG } from "pngjs";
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
  createApprovedChallenge,
  createLiveHunt,
  createParticipant,
} from "./support/factories.ts";
import { test as baseTest, expect } from "./support/fixtures.ts";

const OFFLINE_BANNER = /^Offline — showing data from \d\d:\d\d$/;

/** `foxes` and `otters` have 0 XP, and `foxes` ranks first for joining first. */
const test = baseTest.extend({
  hunt: async ({ director, location }, provide) => {
    const hunt = await createLiveHunt(director, location);
    const foxes = await createParticipant(director, hunt, "Foxes");
    const otters = await createParticipant(director, hunt, "Otters");
    await provide({ ...hunt, foxes, otters });
  },
});

function getRow(page, rank: number, name: string, xp: number) {
  return getButton(page, new RegExp(`^Rank ${rank}, ${name}, ${xp} XP,`));
}

async function openTracker(page, staff, hunt) {
  await signIn(page, staff);
  await openHunt(page, hunt);
  await pressButton(page, "Live Tracker");
  await expect(getButton(page, /^Rank 1,/)).toBeVisible();
}

function answerQuestion(participant, { id, answer }) {
  return participant.api.post("/participant/completions", {
    challengeId: id,
    answer,
  });
}

test("acceptance 11: a completion adds 50 XP and moves the participant up within 5 s", async ({
  page,
  operator,
  hunt,
}) => {
  await openTracker(page, operator, hunt);
  await expect(getRow(page, 2, "Otters", 0)).toBeVisible();

  await answerQuestion(hunt.otters, hunt.challenge);

  const firstRow = getRow(page, 1, "Otters", 50);
  await expect(firstRow).toContainText("50 XP", { timeout: 5000 });
  const firstBox = await firstRow.boundingBox();
  const secondBox = await getRow(page, 2, "Foxes", 0).boundingBox();
  expect(firstBox.y).toBeLessThan(secondBox.y);
  await expect(getText(page, OFFLINE_BANNER)).toBeHidden();
});

test("after a dropped socket the ranking equals the database with no user action", async ({
  page,
  operator,
  hunt,
}) => {
  const firstSocket = Promise.withResolvers();
  let isSocketBlocked = false;
  await page.routeWebSocket(/\/live$/, (socket) => {
    if (isSocketBlocked) {
      socket.close({ code: 1013 });
    } else {
      socket.connectToServer();
      firstSocket.resolve(socket);
    }
  });
  await openTracker(page, operator, hunt);

  isSocketBlocked = true;
  await (await firstSocket.promise).close();
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await answerQuestion(hunt.otters, hunt.challenge);
  await expect(getRow(page, 1, "Otters", 50)).toBeVisible();
  await answerQuestion(
    await createParticipant(operator, hunt, "Herons"),
    hunt.challenge,
  );
  isSocketBlocked = false;

  await expect(getText(page, OFFLINE_BANNER)).toBeHidden();
  const { items } = await operator.api.get(`/hunts/${hunt.id}/participants`);
  await expect(getButton(page, /^Rank /)).toHaveCount(3);
  for (const [index, { displayName, xpTotal }] of items.entries()) {
    await expect(getRow(page, index + 1, displayName, xpTotal)).toBeVisible();
  }
});

test("an Operator's announcement reaches the participants", async ({
  page,
  operator,
  hunt,
}) => {
  await openTracker(page, operator, hunt);

  await pressButton(page, "Announcements");
  await fillFields(page, { Message: "The pier is closed" });
  await pressButton(page, "Send announcement");

  await expect(
    getButton(page, "Latest announcement: The pier is closed"),
  ).toBeVisible();
  expect(await hunt.foxes.api.get("/participant/hunt")).toMatchObject({
    announcements: [{ message: "The pier is closed" }],
  });
});

test("a Partner sees an announcement arrive", async ({
  page,
  director,
  location,
  hunt,
}) => {
  await openTracker(
    page,
    await createStaff(director, "partner", [location]),
    hunt,
  );

  await director.api.post(`/hunts/${hunt.id}/announcements`, {
    message: "Prizes at five",
  });

  await expect(getText(page, "Prizes at five")).toBeVisible();
});

test("an uploaded photo appears in the feed and opens at full size", async ({
  page,
  director,
  operator,
  hunt,
}) => {
  const challenge = await createApprovedChallenge(director, hunt.stop, {
    type: "photo",
    answer: null,
  });
  const upload = new FormData();
  upload.set("challengeId", challenge.id);
  upload.set(
    "file",
    new Blob([PNG.sync.write(new PNG({ width: 1024, height: 768 }))]),
  );
  await openTracker(page, operator, hunt);
  await page.getByRole("radio", { name: "Photos" }).click();
  await expect(getText(page, "No photos yet")).toBeVisible();

  await hunt.otters.api.post("/participant/media-completions", upload);

  const thumbnail = getButton(page, "Photo by Otters at Cloud Gate");
  await expect(thumbnail.locator("img")).not.toHaveJSProperty(
    "naturalWidth",
    0,
  );
  await thumbnail.click();
  await expect(
    page.getByRole("img", { name: "Full-size photo" }).locator("img"),
  ).toHaveJSProperty("naturalWidth", 1024);
});

test("a revocation removes the XP and moves the participant down", async ({
  page,
  operator,
  hunt,
}) => {
  await answerQuestion(hunt.otters, hunt.challenge);
  await openTracker(page, operator, hunt);
  await getRow(page, 1, "Otters", 50).click();

  await pressButton(page, `Revoke ${hunt.challenge.title}`);
  await fillFields(page, { Reason: "Copied answer" });
  await pressButton(page, "Revoke completion");

  await expect(getText(page, "Reason: Copied answer")).toBeVisible();
  await pressButton(page, "Back");
  await expect(getRow(page, 2, "Otters", 0)).toBeVisible();
});
