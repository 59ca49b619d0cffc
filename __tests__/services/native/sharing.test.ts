import Share from "react-native-share";
import { shareCsv, shareText } from "../../../src/services/native/sharing";

jest.mock("react-native-share", () => ({ open: jest.fn() }));

const CSV_TEXT = "\uFEFFHunt,Amount\r\nCafé,15.00\r\n";

// Node has Blob but no FileReader.
globalThis.FileReader = class {
  async readAsDataURL(blob) {
    const base64 = Buffer.from(await blob.arrayBuffer()).toString("base64");
    this.result = `data:${blob.type};base64,${base64}`;
    this.onload();
  }
};

/** Behaves as the library does when the user closes the share sheet. */
async function cancelShare({ failOnCancel = true }) {
  if (failOnCancel) {
    throw new Error("User did not share");
  }
  return { success: false, dismissedAction: true };
}

test("text is shared as the message", async () => {
  await shareText("ABCD-2345");

  expect(Share.open.mock.lastCall[0].message).toBe("ABCD-2345");
});

test("a blob with no type is shared as a named text/csv file with the same bytes", async () => {
  await shareCsv("sales.csv", new Blob([CSV_TEXT]));

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    urls: [`data:text/csv;base64,${Buffer.from(CSV_TEXT).toString("base64")}`],
    filenames: ["sales.csv"],
  });
});

describe.each([
  ["shareText", () => shareText("ABCD-2345")],
  ["shareCsv", () => shareCsv("sales.csv", new Blob([CSV_TEXT]))],
])("%s", (_name, startShare) => {
  test("resolves when the user cancels", async () => {
    Share.open.mockImplementationOnce(cancelShare);

    await expect(startShare()).resolves.toBeUndefined();
  });

  test("rejects when the share sheet fails", async () => {
    Share.open.mockRejectedValueOnce(new Error("not_available"));

    await expect(startShare()).rejects.toThrow("not_available");
  });
});
