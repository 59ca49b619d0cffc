import {
  getCapacityError,
  getCardBlockedReason,
  getFinishTimeWarning,
  getRoundAmounts,
  validateTendered,
} from "../../../src/screens/Register/registerRules";
import { buildHunt } from "../../support/factories";

test.each([
  [0, []],
  [1200, [1500, 2000, 5000]],
  [3000, [4000, 5000, 10_000]],
  [5510, [6000, 10_000]],
  [1_000_000_000, [2_000_000_000]],
])("the round amounts above %i are %j", (totalCents, expectedAmounts) => {
  expect(getRoundAmounts(totalCents)).toEqual(expectedAmounts);
});

test.each([
  [2, 2, undefined],
  [3, 2, "Only 2 places left"],
  [2, 1, "Only 1 place left"],
  [1, 0, "No places left"],
])(
  "the error for quantity %i and remaining capacity %i is %p",
  (quantity, remainingCapacity, expected) => {
    expect(getCapacityError(quantity, remainingCapacity)).toBe(expected);
  },
);

test.each([
  ["30", undefined],
  [" ", "Tap Exact or enter the amount"],
  ["29.99", "That is $0.01 less than the total"],
  [
    "1,500",
    "Enter an amount with at most 2 decimals and no grouping, such as 1500.00",
  ],
  ["20000000.01", "Enter at most $20,000,000.00"],
])("the error for %p tendered against $30.00 is %p", (text, expected) => {
  expect(validateTendered(text, 3000, buildHunt())).toBe(expected);
});

test("a free hunt cannot be charged to a card", () => {
  expect(getCardBlockedReason(buildHunt({ priceCents: 0 }), true)).toMatch(
    /free/,
  );
});

test.each([
  ["11:10", 85, "Most players need 85 minutes. This hunt ends in 50."],
  ["10:35", 85, undefined],
  ["08:00", 130, "Most players need 130 minutes. This hunt lasts 120."],
])(
  "at %s, with a median of %i minutes, the warning is %p",
  (time, medianMinutes, expected) => {
    const hunt = buildHunt({
      startsAt: "2027-01-15T10:00Z",
      endsAt: "2027-01-15T12:00Z",
    });

    expect(
      getFinishTimeWarning(
        hunt,
        medianMinutes,
        Date.parse(`2027-01-15T${time}Z`),
      ),
    ).toBe(expected);
  },
);
