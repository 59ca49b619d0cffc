import { isManager } from "../../context/ProfileContext";
import type {
  HuntDetailResponse,
  HuntStatus,
  StaffRole,
} from "../../services/data/generatedApi";
import { isHuntOnSale, isHuntReadOnly } from "../../services/data/huntStatus";

export type StatusActionName =
  "publish" | "pause" | "resume" | "end" | "archive";

export type HuntActionName =
  | StatusActionName
  | "track"
  | "sell"
  | "edit"
  | "duplicate"
  | "suspend"
  | "liftSuspension"
  | "delete";

type HuntState = Pick<
  HuntDetailResponse,
  "status" | "suspensionReason" | "hasSales"
>;

export const STATUS_ACTIONS: Record<HuntStatus, StatusActionName[]> = {
  draft: ["publish"],
  published: [],
  live: ["pause", "end"],
  paused: ["resume", "end"],
  ended: ["archive"],
  archived: [],
};

/** Returns the actions that the server would accept. The first one is the primary action. */
export function getHuntActionNames(
  hunt: HuntState,
  role: StaffRole,
): HuntActionName[] {
  const canManage = isManager(role);
  const isSuspended = hunt.suspensionReason !== null;
  const candidates: (HuntActionName | false)[] = [
    hunt.status !== "draft" && "track",
    isHuntOnSale(hunt) && "sell",
    ...(canManage ? STATUS_ACTIONS[hunt.status] : []),
    canManage && !isHuntReadOnly(hunt) && "edit",
    canManage && "duplicate",
    role === "director" && !isSuspended && !isHuntReadOnly(hunt) && "suspend",
    role === "director" && isSuspended && "liftSuspension",
    canManage && !hunt.hasSales && "delete",
  ];
  return candidates.filter((name) => name !== false);
}
