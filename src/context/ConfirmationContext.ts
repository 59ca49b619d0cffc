import { createContext, useContext } from "react";
import { requireValue } from "../utils/assertions";

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(
  null,
);

/** iOS cannot present sibling modals: inside a sheet, render ConfirmationDialog instead. */
export function useConfirmation(): RequestConfirmation {
  return requireValue(useContext(ConfirmationContext), "ConfirmationContext");
}
