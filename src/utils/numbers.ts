const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const ARABIC_DECIMAL_SEPARATOR = "\u066B";

const countFormatter = new Intl.NumberFormat("en-US");

/** Converts the digits of full-width and Arabic keypads to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize("NFKC")
    .trim()
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ARABIC_DECIMAL_SEPARATOR, ".");
}

/** Returns the whole number in `text`, which may group thousands, or null. */
export function parseWholeNumber(text: string): number | null {
  const digits = normalizeDigits(text);
  return /^(\d{1,15}|\d{1,3}([, ]\d{3}){1,4})$/.test(digits)
    ? Number(digits.replace(/\D/g, ""))
    : null;
}

/** Returns the signed number in `text`, with a point or a comma as its separator, or null. */
export function parseDecimal(text: string): number | null {
  const decimal = normalizeDigits(text).replace("−", "-").replace(",", ".");
  return /^[-+]?(\d{1,15}\.?\d*|\.\d+)$/.test(decimal) ? Number(decimal) : null;
}

export function formatNumber(value: number): string {
  return countFormatter.format(value);
}

/** Formats `count` with its noun: "1 stop", "1,200 stops". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
