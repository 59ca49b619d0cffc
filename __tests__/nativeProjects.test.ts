import { readFileSync } from "node:fs";
import { version } from "../package.json";
import { fonts } from "../src/theme/typography";

const infoPlist = readFileSync("ios/Huntdesk/Info.plist", "utf8");
const xcodeProject = readFileSync(
  "ios/Huntdesk.xcodeproj/project.pbxproj",
  "utf8",
);

test("every Xcode configuration has the version of package.json", () => {
  const versions = xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g);

  expect(new Set(versions)).toEqual(new Set([version]));
});

test.each(Object.values(fonts))("iOS bundles and registers %s", (font) => {
  expect(xcodeProject).toContain(`${font}.ttf in Resources`);
  expect(infoPlist).toContain(`<string>${font}.ttf</string>`);
});
