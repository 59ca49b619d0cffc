import type {
  ChallengeResponse,
  ChallengeStatus,
  ChallengeType,
} from "../../services/data/generatedApi";
import type { IconName } from "./Icon";
import type { Badge } from "./StatusBadge";

export const CHALLENGE_TYPES: Record<
  ChallengeType,
  { label: string; icon: IconName }
> = {
  photo: { label: "Photo", icon: "camera-outline" },
  pose: { label: "Pose", icon: "body-outline" },
  question: { label: "Question", icon: "help-circle-outline" },
  checkin: { label: "Check-in", icon: "navigate-outline" },
};

export const CHALLENGE_STATUS_BADGES: Record<ChallengeStatus, Badge> = {
  draft: { label: "Draft", tone: "neutral" },
  pending: { label: "Pending review", tone: "info" },
  approved: { label: "Approved", tone: "success" },
  rejected: { label: "Rejected", tone: "danger" },
};

export function formatTypeAndXp({
  type,
  xp,
}: Pick<ChallengeResponse, "type" | "xp">): string {
  return `${CHALLENGE_TYPES[type].label} · ${xp} XP`;
}
