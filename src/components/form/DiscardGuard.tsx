import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useFormState } from "react-final-form";
import {
  useConfirmation,
  type Confirmation,
} from "../../context/ConfirmationContext";

type Props = { isEnabled: boolean; onDirtyChange?: (isDirty: boolean) => void };

export const DISCARD_CONFIRMATION: Confirmation = {
  title: "Discard your changes?",
  message: "What you entered here hasn't been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/** Asks before the back button or the back gesture removes a dirty form. */
export default function DiscardGuard({ isEnabled, onDirtyChange }: Props) {
  const isDirty = Boolean(useFormState().dirty);
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);
  usePreventRemove(isEnabled && isDirty, async ({ data }) => {
    if (await requestConfirmation(DISCARD_CONFIRMATION)) {
      navigation.dispatch(data.action);
    }
  });
  return null;
}
