import type { StaffRole } from "./generatedApi";

export const STAFF_ROLES: Record<
  StaffRole,
  { label: string; description: string }
> = {
  director: {
    label: "Director",
    description: "Manages every location and all staff, and reviews challenges",
  },
  operator: {
    label: "Operator",
    description: "Builds, runs and sells the hunts at their locations",
  },
  concierge: {
    label: "Concierge",
    description: "Follows and sells the hunts assigned to them",
  },
  partner: {
    label: "Partner",
    description: "Follows and sells the hunts at their locations",
  },
};
