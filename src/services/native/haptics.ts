import {
  trigger,
  type HapticFeedbackTypes,
} from "react-native-haptic-feedback";
import type { HapticEvent } from "../../types/dependencies";

const FEEDBACK_TYPES: Record<HapticEvent, keyof typeof HapticFeedbackTypes> = {
  reorder: "impactLight",
  success: "notificationSuccess",
  refusal: "notificationError",
};

export function triggerHaptic(event: HapticEvent): void {
  trigger(FEEDBACK_TYPES[event]);
}
