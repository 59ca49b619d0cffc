import { darkColors, lightColors } from "../../src/theme/colors";

const WCAG_AA_CONTRAST = 4.5;

const TONES = ["brand", "success", "warning", "danger", "info", "neutral"];
const TINTS = TONES.map((tone) => `${tone}Tint`);

function combineNames(textNames: string[], backgroundNames: string[]) {
  return textNames.flatMap((textName) =>
    backgroundNames.map((backgroundName) => [textName, backgroundName]),
  );
}

const PAIRS = [
  ...combineNames(
    ["text", "secondary", "muted", ...TONES],
    ["background", "surface"],
  ),
  ...combineNames(["text", "secondary"], TINTS),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ...combineNames(["onFill"], ["brandFill", "dangerFill", "successFill"]),
  ...combineNames(
    ["onFill", "headerSubtitle", "headerAccent"],
    ["header", "headerRaised"],
  ),
  ["qrForeground", "qrBackground"],
];

/** Returns the relative luminance of "#RRGGBB", as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((channel) =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors: string[]): number {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s theme", (_name, colors) => {
  test.each(PAIRS)("%s on %s meets WCAG AA", (textName, backgroundName) => {
    expect(
      getContrast(colors[textName], colors[backgroundName]),
    ).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
  });
});
