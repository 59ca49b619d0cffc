import type { HuntResponse, HuntStatus } from "./generatedApi";

type HuntState = Pick<HuntResponse, "status" | "suspensionReason">;

export const OPEN_HUNT_STATUSES: HuntStatus[] = ["published", "live", "paused"];

export function isHuntOnSale(hunt: HuntState): boolean {
  return (
    OPEN_HUNT_STATUSES.includes(hunt.status) && hunt.suspensionReason === null
  );
}

export function isHuntReadOnly(hunt: HuntState): boolean {
  return hunt.status === "ended" || hunt.status === "archived";
}

/** Returns why the hunt and its challenges cannot be edited, if so. */
export function getHuntReadOnlyReason(hunt: HuntState): string | undefined {
  return isHuntReadOnly(hunt)
    ? "This hunt has ended and can't be changed"
    : undefined;
}

/** Returns why the hunt's stops cannot be edited, if so. */
export function getStopsReadOnlyReason(hunt: HuntState): string | undefined {
  return hunt.status === "live"
    ? "Pause the hunt to change its stops"
    : getHuntReadOnlyReason(hunt);
}
