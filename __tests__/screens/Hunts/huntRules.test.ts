import {
  buildUpdateRequest,
  getHuntValues,
} from "../../../src/screens/Hunts/huntFormRules";
import { getHuntActionNames } from "../../../src/screens/Hunts/huntRules";
import { getNextWeeklySchedule } from "../../../src/screens/Hunts/scheduleRules";
import { buildHunt, buildLocation } from "../../support/factories";

describe("getHuntActionNames", () => {
  test.each([
    ["draft", ["publish", "edit", "duplicate"]],
    ["published", ["track", "sell", "edit", "duplicate"]],
    ["live", ["track", "sell", "pause", "end", "edit", "duplicate"]],
    ["paused", ["track", "sell", "resume", "end", "edit", "duplicate"]],
    ["ended", ["track", "archive", "duplicate"]],
    ["archived", ["track", "duplicate"]],
  ])("gives an Operator the actions of a %s hunt", (status, expectedNames) => {
    expect(
      getHuntActionNames(buildHunt({ status, hasSales: true }), "operator"),
    ).toEqual(expectedNames);
  });

  test.each(["concierge", "partner"])(
    "lets a %s only track and sell",
    (role) => {
      expect(getHuntActionNames(buildHunt(), role)).toEqual(["track", "sell"]);
    },
  );

  test("offers Delete for a hunt without sales", () => {
    expect(
      getHuntActionNames(buildHunt({ hasSales: false }), "operator"),
    ).toContain("delete");
  });

  test("lets only a Director lift a suspension", () => {
    const hunt = buildHunt({ suspensionReason: "Storm" });

    expect(getHuntActionNames(hunt, "director")).toContain("liftSuspension");
    expect(getHuntActionNames(hunt, "operator")).not.toContain(
      "liftSuspension",
    );
  });
});

describe("buildUpdateRequest", () => {
  const hunt = buildHunt({ startsAt: "2027-06-01T15:00:30Z", version: 4 });

  test("holds only the changed fields and the version", () => {
    const values = { ...getHuntValues(hunt), priceCents: "19,99" };

    expect(buildUpdateRequest(values, buildLocation(), hunt)).toEqual({
      priceCents: 1999,
      version: 4,
    });
  });

  test("keeps the wall-clock time when the hunt moves to another zone", () => {
    const tokyo = buildLocation({ id: "location-2", timezone: "Asia/Tokyo" });
    const values = { ...getHuntValues(hunt), locationId: tokyo.id };

    expect(buildUpdateRequest(values, tokyo, hunt).startsAt).toBe(
      "2027-06-01T01:00:00.000Z",
    );
  });
});

test("getNextWeeklySchedule keeps the weekday and the local times across a DST change", () => {
  jest.setSystemTime(new Date("2027-03-16T12:00:00Z"));
  const hunt = buildHunt({
    startsAt: "2027-03-06T16:00:00Z",
    endsAt: "2027-03-06T20:00:00Z",
  });

  expect(getNextWeeklySchedule(hunt)).toEqual({
    startsAt: "2027-03-20T10:00",
    endsAt: "2027-03-20T14:00",
  });
});
