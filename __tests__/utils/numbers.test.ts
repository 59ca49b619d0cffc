import {
  formatCount,
  parseDecimal,
  parseWholeNumber,
} from "../../src/utils/numbers";

test.each([
  [" 20 ", 20],
  ["1,000", 1000],
  ["1 000", 1000],
  ["２０", 20],
  ["12.5", null],
  ["1.000", null],
  ["1,5", null],
  ["", null],
])("parseWholeNumber reads %j as %j", (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});

test.each([
  ["41,8827", 41.8827],
  [" −87.6233", -87.6233],
  ["41°N", null],
  ["-", null],
])("parseDecimal reads %j as %j", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  [0, "0 stops"],
  [1, "1 stop"],
  [1200, "1,200 stops"],
])("formatCount shows %i as %s", (count, expected) => {
  expect(formatCount(count, "stop")).toBe(expected);
});
