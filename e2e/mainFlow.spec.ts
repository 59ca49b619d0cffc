import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { API_URL } from "../dev/addresses.mts";
import {
  fillFields,
  getButton,
  getText,
  openTab,
  pickDateTime,
  pressButton,
  scrollListTo,
  signIn,
} from "./support/actions.ts";
import { createUniqueName } from "./support/api.ts";
import { expect, test } from "./support/fixtures.ts";
import {
  decodeQrImage,
  sellForExactCash,
  UNLOCK_CODE,
} from "./support/register.ts";

async function addStopWithChallenge(page, { stopTitle, type, fields }) {
  await pressButton(page, "Add stop");
  await fillFields(page, { Title: stopTitle });
  await page.getByRole("img", { name: "Map" }).click();
  await pressButton(page, "Save");
  await pressButton(page, "Add challenge");
  await page.getByRole("radio", { name: type }).click();
  await fillFields(page, fields);
  await pressButton(page, "Save");
  await expect(getText(page, "Pending review")).toBeVisible();
  await pressButton(page, "Back");
}

async function approveChallenges(browser, director, titles: string[]) {
  const page = await browser.newPage();
  await signIn(page, director);
  await openTab(page, "Review");
  for (const title of titles) {
    const approveButton = await scrollListTo(
      getButton(page, `Approve ${title}`),
    );
    await approveButton.click();
    await expect(approveButton).toBeHidden();
  }
  await page.close();
}

function runSimulator(code: string) {
  const options = [`--code=${code}`, `--api-url=${API_URL}`, "--delay=0"];
  return promisify(execFile)(
    ".venv/bin/python",
    ["-m", "dev.simulator", ...options],
    { cwd: "server" },
  );
}

test("a hunt is built, approved, published, sold and watched while it is played", async ({
  page,
  browser,
  director,
  operator,
}) => {
  const stops = [
    {
      stopTitle: "Cloud Gate",
      type: "Question",
      fields: {
        Title: createUniqueName("Sculptor"),
        Answer: "Kapoor",
        XP: "50",
      },
    },
    {
      stopTitle: "Crown Fountain",
      type: "Check-in",
      fields: { Title: createUniqueName("Arrival"), XP: "30" },
    },
  ];
  await signIn(page, operator);

  await test.step("the Operator builds the hunt", async () => {
    await pressButton(page, "New");
    await fillFields(page, {
      Name: "Park Puzzles",
      Capacity: "20",
      Price: "15",
    });
    await pickDateTime(page, "Starts", "2027-01-01T10:00");
    await pressButton(page, "Save");
    for (const stop of stops) {
      await addStopWithChallenge(page, stop);
    }
  });

  await test.step("a Director approves, and the Operator publishes", async () => {
    await approveChallenges(
      browser,
      director,
      stops.map(({ fields }) => fields.Title),
    );
    await page.reload();
    await pressButton(page, /Park Puzzles/);
    await expect(getText(page, "1 approved")).toHaveCount(2);
    await expect(getText(page, "Before you can publish")).toBeHidden();
    await pressButton(page, "Publish");
    await pressButton(page, "Publish hunt");
  });

  const code = await test.step("a cash sale shows two codes", async () => {
    await pressButton(page, "Sell");
    await pressButton(page, "Add a ticket");
    await sellForExactCash(page);
    await expect(getText(page, UNLOCK_CODE)).toHaveCount(2);
    return decodeQrImage(page, "Ticket 1 of 2");
  });

  await test.step("the ranking follows the simulator", async () => {
    await pressButton(page, "Done");
    await openTab(page, "Hunts");
    await pressButton(page, /Park Puzzles/);
    await pressButton(page, "Live Tracker");
    await runSimulator(code);
    await expect(getButton(page, /^Rank 1, .*, 80 XP,/)).toBeVisible();
  });
});
