import {
  canResendInvitation,
  formatScope,
  getAccessState,
  getRoleWarnings,
} from "../../../src/screens/Staff/staffRules";
import { buildStaffMember } from "../../support/staffFactories";

const OWN_STAFF_ID = "staff-1";

describe.each([
  ["active", "accepted", "Active", false],
  ["active", "pending", "Invited", true],
  ["active", "expired", "Invitation expired", true],
  ["active", "mail_failed", "Email failed", true],
  ["suspended", "accepted", "Suspended", false],
  ["suspended", "expired", "Suspended", false],
])("status %s, invitation %s", (status, invitationStatus, label, canResend) => {
  const member = buildStaffMember({ status, invitationStatus });

  test(`is labelled ${label}`, () => {
    expect(getAccessState(member).label).toBe(label);
  });

  test(`canResendInvitation is ${canResend}`, () => {
    expect(canResendInvitation(member)).toBe(canResend);
  });
});

test.each([
  ["director", "All locations"],
  ["operator", "1 location"],
  ["partner", "1 location"],
  ["concierge", "Assigned hunts"],
])("the scope of the %s role reads %s", (role, expected) => {
  expect(formatScope(buildStaffMember({ role }))).toBe(expected);
});

describe("getRoleWarnings", () => {
  const values = { role: "operator", locationIds: ["location-1"] };

  test("warns a Director who changes their own role", () => {
    const member = buildStaffMember({ id: OWN_STAFF_ID, role: "director" });

    expect(getRoleWarnings(values, member, OWN_STAFF_ID)).toEqual([
      expect.stringContaining("lose Director access"),
    ]);
  });

  test("is empty for another Director's role change", () => {
    const member = buildStaffMember({ role: "director" });

    expect(getRoleWarnings(values, member, OWN_STAFF_ID)).toEqual([]);
  });

  test("warns that a Concierge loses their assignments", () => {
    const member = buildStaffMember({ role: "concierge" });

    expect(getRoleWarnings(values, member, OWN_STAFF_ID)).toEqual([
      expect.stringContaining("removes them from the hunts"),
    ]);
  });

  test.each(["operator", "partner"])("warns of no location for %s", (role) => {
    expect(
      getRoleWarnings({ role, locationIds: [] }, undefined, OWN_STAFF_ID),
    ).toEqual([expect.stringContaining("sees no hunts")]);
  });
});
