import type { ConflictReason } from "./generatedApi";

export const CONFLICT_EXPLANATIONS: Record<ConflictReason, string> = {
  capacity_exceeded: "The hunt filled up before this sale reached Huntdesk.",
  hunt_not_on_sale:
    "The hunt was no longer on sale when this sale reached Huntdesk.",
  price_mismatch: "The ticket price changed before this sale reached Huntdesk.",
  hunt_out_of_scope:
    "The seller was no longer on this hunt when the sale reached Huntdesk.",
  seller_mismatch:
    "Someone other than the seller was signed in when the phone sent this sale.",
};
