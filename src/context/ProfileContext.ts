import { createContext, useContext } from "react";
import type {
  OwnProfileResponse,
  StaffRole,
} from "../services/data/generatedApi";
import { requireValue } from "../utils/assertions";

export const ProfileContext = createContext<OwnProfileResponse | null>(null);

/** Returns the signed-in user. Only for screens behind the sign-in. */
export function useProfile(): OwnProfileResponse {
  return requireValue(useContext(ProfileContext), "ProfileContext");
}

/** A manager is an Operator or a Director. */
export function isManager(role: StaffRole): boolean {
  return role === "director" || role === "operator";
}
