import { buildProfile } from "./factories";

export function buildStaffMember(overrides = {}) {
  return buildProfile({
    id: "staff-2",
    name: "Omar Haddad",
    email: "omar@example.com",
    invitationStatus: "accepted",
    mailFailureReason: null,
    ...overrides,
  });
}
