import { measureClockOffset } from "../../../src/services/network/clockOffset";

const DATE_HEADER = "Fri, 15 Jan 2027 11:00:00 GMT";

test.each([
  ["a correct clock", "11:00:01", "11:00:02", 0],
  ["a clock that is behind", "10:00:00", "10:00:01", 3_600_000],
  ["a clock that is ahead", "11:05:00", "11:05:01", -300_000],
  ["a response that a suspended app reads late", "11:00:00", "13:00:00", 0],
])(
  "%s, from %s to %s, has an offset of %i ms",
  (_case, sentAt, receivedAt, expectedOffset) => {
    jest.setSystemTime(new Date(`2027-01-15T${receivedAt}Z`));

    const offset = measureClockOffset(
      DATE_HEADER,
      Date.parse(`2027-01-15T${sentAt}Z`),
    );

    expect(offset).toBeCloseTo(expectedOffset);
  },
);

test("a response without a Date header has no offset", () => {
  expect(measureClockOffset(undefined, Date.now())).toBeNull();
});
