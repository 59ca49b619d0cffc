import type { ConflictReason } from "../../services/data/generatedApi";

export const CONFLICT_LABELS: Record<ConflictReason, string> = {
  capacity_exceeded: "The hunt was full",
  hunt_not_on_sale: "The hunt wasn't on sale",
  price_mismatch: "The price had changed",
  hunt_out_of_scope: "The seller no longer had this hunt",
  seller_mismatch: "Uploaded by someone other than the seller",
};
