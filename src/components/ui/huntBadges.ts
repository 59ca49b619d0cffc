import type {
  HuntResponse,
  HuntStatus,
} from "../../services/data/generatedApi";
import type { Badge } from "./StatusBadge";

export const HUNT_STATUS_BADGES: Record<HuntStatus, Badge> = {
  live: { label: "Live", tone: "success" },
  paused: { label: "Paused", tone: "warning" },
  published: { label: "Published", tone: "info" },
  draft: { label: "Draft", tone: "brand" },
  ended: { label: "Ended", tone: "neutral" },
  archived: { label: "Archived", tone: "neutral" },
};

export function getHuntBadge(
  hunt: Pick<HuntResponse, "status" | "suspensionReason">,
): Badge {
  const badge = HUNT_STATUS_BADGES[hunt.status];
  return hunt.suspensionReason === null
    ? badge
    : { label: `${badge.label} · Suspended`, tone: "danger" };
}
