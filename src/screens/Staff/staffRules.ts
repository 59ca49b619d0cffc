import type { Badge } from "../../components/ui/StatusBadge";
import type {
  InvitationStatus,
  InviteStaffRequest,
  StaffResponse,
  StaffRole,
  StaffStatus,
} from "../../services/data/generatedApi";
import { formatCount } from "../../utils/numbers";

export type StaffValues = Required<InviteStaffRequest>;

type AccessState = Badge & { description: string };

export const STAFF_STATUSES: Record<StaffStatus, AccessState> = {
  active: { label: "Active", tone: "success", description: "Can sign in." },
  suspended: {
    label: "Suspended",
    tone: "neutral",
    description: "Can't sign in until a Director reactivates them.",
  },
};

const INVITATION_STATES: Record<InvitationStatus, AccessState> = {
  accepted: STAFF_STATUSES.active,
  pending: {
    label: "Invited",
    tone: "info",
    description: "Hasn't accepted the invitation yet.",
  },
  expired: {
    label: "Invitation expired",
    tone: "warning",
    description: "Didn't accept the invitation in time. Send a new one.",
  },
  mail_failed: {
    label: "Email failed",
    tone: "danger",
    description: "The invitation email hasn't been delivered.",
  },
};

/** A suspension revokes the invitation, so it takes precedence. */
export function getAccessState(member: StaffResponse): AccessState {
  return member.status === "suspended"
    ? STAFF_STATUSES.suspended
    : INVITATION_STATES[member.invitationStatus];
}

export function canResendInvitation(member: StaffResponse): boolean {
  return member.status === "active" && member.invitationStatus !== "accepted";
}

function isScopedByLocation(role: StaffRole): boolean {
  return role === "operator" || role === "partner";
}

export function formatScope({ role, locationIds }: StaffResponse): string {
  if (isScopedByLocation(role)) {
    return formatCount(locationIds.length, "location");
  }
  return role === "director" ? "All locations" : "Assigned hunts";
}

/** A new staff member starts with the role that has the least access. */
export function getStaffValues(member: StaffResponse | undefined): StaffValues {
  const {
    name = "",
    email = "",
    role = "concierge",
    locationIds = [],
  } = member ?? {};
  return { name, email, role, locationIds };
}

/** Returns the consequences of saving `values` that a Director might not expect. */
export function getRoleWarnings(
  { role, locationIds }: Pick<StaffValues, "role" | "locationIds">,
  member: StaffResponse | undefined,
  ownStaffId: string,
): string[] {
  const warnings: string[] = [];
  if (member?.id === ownStaffId && role !== "director") {
    warnings.push(
      "You'll lose Director access when you save. Only another Director can give it back.",
    );
  }
  if (member?.role === "concierge" && role !== "concierge") {
    warnings.push("Saving removes them from the hunts they're assigned to.");
  }
  if (isScopedByLocation(role) && locationIds.length === 0) {
    warnings.push("Without a location, this role sees no hunts.");
  }
  return warnings;
}
