import type { IconName } from "../../components/ui/Icon";
import type { Tone } from "../../theme/colors";

type EntityType = { value: string; label: string; icon: IconName; tone: Tone };

export const ENTITY_TYPES: EntityType[] = [
  { value: "hunt", label: "Hunts", icon: "map-outline", tone: "brand" },
  {
    value: "challenge",
    label: "Challenges",
    icon: "trophy-outline",
    tone: "warning",
  },
  { value: "sale", label: "Sales", icon: "receipt-outline", tone: "success" },
  { value: "shift", label: "Shifts", icon: "cash-outline", tone: "success" },
  { value: "staff", label: "Staff", icon: "people-outline", tone: "info" },
  {
    value: "location",
    label: "Locations",
    icon: "location-outline",
    tone: "brand",
  },
];

const ACTION_LABELS: Record<string, string> = {
  "challenge.approved": "Challenge approved",
  "challenge.created": "Challenge created",
  "challenge.deleted": "Challenge deleted",
  "challenge.rejected": "Challenge rejected",
  "challenge.updated": "Challenge edited",
  "hunt.announcement_sent": "Announcement sent",
  "hunt.archived": "Hunt archived",
  "hunt.completion_revoked": "Completion revoked",
  "hunt.concierges_assigned": "Concierges changed",
  "hunt.created": "Hunt created",
  "hunt.deleted": "Hunt deleted",
  "hunt.duplicated": "Hunt created as a copy",
  "hunt.ended": "Hunt ended",
  "hunt.paused": "Hunt paused",
  "hunt.published": "Hunt published",
  "hunt.resumed": "Hunt resumed",
  "hunt.stop_added": "Stop added",
  "hunt.stop_deleted": "Stop deleted",
  "hunt.stop_updated": "Stop edited",
  "hunt.stops_reordered": "Stops reordered",
  "hunt.suspended": "Hunt suspended",
  "hunt.suspension_lifted": "Hunt suspension lifted",
  "hunt.updated": "Hunt edited",
  "location.created": "Location added",
  "location.updated": "Location edited",
  "sale.accepted": "Sale conflict accepted",
  "sale.cancelled": "Card payment cancelled",
  "sale.created": "Sale recorded",
  "sale.declined": "Card declined",
  "sale.paid": "Card payment approved",
  "sale.refunded": "Refund given",
  "shift.closed": "Shift closed",
  "shift.opened": "Shift opened",
  "staff.created": "Staff account created",
  "staff.invitation_accepted": "Invitation accepted",
  "staff.invitation_resent": "Invitation sent again",
  "staff.invited": "Staff member invited",
  "staff.password_changed": "Password changed",
  "staff.password_reset": "Password reset",
  "staff.reactivated": "Staff member reactivated",
  "staff.suspended": "Staff member suspended",
  "staff.updated": "Staff member edited",
};

export function getActionLabel(action: string): string {
  // A server that is newer than the app can record other actions.
  return ACTION_LABELS[action] ?? "Change made";
}
