/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import { validateWallTime } from "../../src/components/form/validators";
import { formatDay, formatTime, formatTimeRange } from "../../src/utils/dates";
import { convertFromWallTime } from "../../src/utils/timeZones";

beforeEach(() => jest.setSystemTime(new Date("2027-03-01T12:00:00Z")));

describe.each([
  ["UTC", 0],
  ["Europe/Berlin", -60],
  ["America/New_York", 300],
  ["Pacific/Auckland", -780],
])("on a phone in %s", (deviceZone, expectedOffsetMinutes) => {
  beforeEach(() => global.setDeviceTimeZone(deviceZone));

  test("the device zone is in effect", () => {
    expect(new Date().getTimezoneOffset()).toBe(expectedOffsetMinutes);
  });

  test.each([
    ["2027-03-20T10:00", "America/Denver", "2027-03-20T16:00:00.000Z"],
    ["2027-06-01T10:00", "Asia/Tokyo", "2027-06-01T01:00:00.000Z"],
    ["2027-06-01T10:00", "Asia/Kathmandu", "2027-06-01T04:15:00.000Z"],
    ["2027-03-14T01:59", "America/Denver", "2027-03-14T08:59:00.000Z"],
    ["2027-03-14T03:00", "America/Denver", "2027-03-14T09:00:00.000Z"],
    ["2027-11-07T01:30", "America/Denver", "2027-11-07T07:30:00.000Z"],
    ["2027-11-07T02:00", "America/Denver", "2027-11-07T09:00:00.000Z"],
  ])("%s in %s is %s", (wallTime, timezone, expectedTimestamp) => {
    expect(convertFromWallTime(wallTime, timezone)).toBe(expectedTimestamp);
  });

  test("a time in the DST gap gets a field error", () => {
    expect(validateWallTime("2027-03-14T02:30", "America/Denver")).toContain(
      "does not exist",
    );
  });

  test.each([
    ["2027-03-13T17:30Z", "Asia/Tokyo", "02:30"],
    ["2027-11-07T08:30Z", "America/Denver", "01:30"],
    ["2027-01-16T06:00Z", "America/Chicago", "00:00"],
  ])("%s in %s shows as %s", (timestamp, timezone, expectedTime) => {
    expect(formatTime(timestamp, timezone)).toBe(expectedTime);
  });

  test("a calendar day does not shift", () => {
    expect(formatDay("2027-03-14")).toBe("Sun 14 Mar");
  });
});

test("a day in another year shows its year", () => {
  expect(formatDay("2026-12-31")).toBe("Thu 31 Dec 2026");
});

test.each([
  ["2027-03-20T20:00Z", "Sat 20 Mar, 10:00 – 14:00"],
  ["2027-03-21T20:00Z", "Sat 20 Mar, 10:00 – Sun 21 Mar, 14:00"],
])("a range that ends at %s shows as %s", (end, expectedText) => {
  expect(formatTimeRange("2027-03-20T16:00Z", end, "America/Denver")).toBe(
    expectedText,
  );
});

test("a zone that the phone does not know shows as labelled UTC", () => {
  expect(formatTime("2027-03-13T17:30Z", "Future/Zone")).toBe("17:30 UTC");
});

test("a zone that the phone does not know accepts no input", () => {
  expect(validateWallTime("2027-03-20T10:00", "Future/Zone")).toContain(
    "doesn't know",
  );
});
