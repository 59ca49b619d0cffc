import { validateMoney } from "../../src/components/form/validators";
import {
  formatMoney,
  formatMoneyInput,
  parseMoney,
} from "../../src/utils/money";

const CURRENCIES = {
  JPY: { currency: "JPY", currencyDecimals: 0 },
  USD: { currency: "USD", currencyDecimals: 2 },
  OMR: { currency: "OMR", currencyDecimals: 3 },
};

test.each([
  ["1500", "JPY", 1500],
  ["１５００", "JPY", 1500],
  ["2.755", "OMR", 2755],
  ["٢٫٧٥٥", "OMR", 2755],
  ["40,50", "USD", 4050],
  ["40.50", "USD", 4050],
  ["1.15", "USD", 115],
  ["19.99", "USD", 1999],
  [" $40 ", "USD", 4000],
  ["40.", "USD", 4000],
  [",5", "USD", 50],
  ["0", "USD", 0],
])("parseMoney reads %j in %s as %i", (text, code, expectedCents) => {
  expect(parseMoney(text, CURRENCIES[code])).toBe(expectedCents);
});

test.each([
  ["1,500", "USD"],
  ["1,500", "JPY"],
  ["1.500,00", "USD"],
  ["-5", "USD"],
  ["1e3", "USD"],
  [".", "USD"],
  ["", "USD"],
  ["9999999999999999", "USD"],
])("parseMoney refuses %j in %s", (text, code) => {
  expect(parseMoney(text, CURRENCIES[code])).toBeNull();
});

test("the error for a grouped amount names the expected format", () => {
  expect(validateMoney("1,500", CURRENCIES.USD, Infinity)).toContain(
    "at most 2 decimals and no grouping",
  );
});

test.each([
  [3000, "JPY", "¥3,000"],
  [5, "USD", "$0.05"],
  [2_000_000_000, "USD", "$20,000,000.00"],
  [-1050, "USD", "−$10.50"],
  [5510, "OMR", "OMR\u00a05.510"],
])("formatMoney shows %i %s as %s", (cents, code, expectedText) => {
  expect(formatMoney(cents, CURRENCIES[code])).toBe(expectedText);
});

test.each(Object.values(CURRENCIES))(
  "parseMoney inverts formatMoneyInput in $currency",
  (currency) => {
    const amounts = [0, 1, 99, 1000, 100_000_000];

    expect(
      amounts.map((cents) =>
        parseMoney(formatMoneyInput(cents, currency), currency),
      ),
    ).toEqual(amounts);
  },
);

test.each([
  ["1000", undefined],
  ["1000.01", "Enter at most $1,000.00"],
])("a limit of 100000 cents gives %s the error %s", (text, expectedError) => {
  expect(validateMoney(text, CURRENCIES.USD, 100_000)).toBe(expectedError);
});
