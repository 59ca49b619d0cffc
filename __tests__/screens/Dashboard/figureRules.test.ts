import {
  formatFigure,
  getTrend,
  hasActivity,
} from "../../../src/screens/Dashboard/figureRules";
import { ZERO_FIGURES } from "../../support/directorFactories";

const JPY = { currency: "JPY", currencyDecimals: 0 };

test.each([
  ["visits", 1200, "1,200"],
  ["revenueCents", 3000, "¥3,000"],
  ["avgCompletionMin", 42.4, "42 min"],
  ["avgCompletionMin", 75, "1 h 15 min"],
  ["avgCompletionMin", null, "No finishers"],
])("%s of %s is formatted as %s", (name, value, expected) => {
  expect(formatFigure(name, value, JPY)).toBe(expected);
});

test.each([
  [100, 150, "Up 50%", "success"],
  [100, 0, "Down 100%", "danger"],
  [100, 100, "No change", "neutral"],
  [1000, 1001, "Up <1%", "success"],
  [-100, 100, "Up 200%", "success"],
])(
  "revenue from %d to %d has the trend %s",
  (previous, current, label, tone) => {
    expect(getTrend("revenueCents", current, previous)).toMatchObject({
      label,
      tone,
    });
  },
);

test.each([
  [0, 5],
  [0, 0],
  [null, 5],
  [5, null],
])("a figure from %s to %s has no trend", (previous, current) => {
  expect(getTrend("avgCompletionMin", current, previous)).toBeUndefined();
});

test("a change in completion time has a neutral tone", () => {
  expect(getTrend("avgCompletionMin", 90, 60).tone).toBe("neutral");
});

test("a period with only a refund has activity", () => {
  expect(hasActivity({ ...ZERO_FIGURES, revenueCents: -1500 })).toBe(true);
});
