import { trigger } from "react-native-haptic-feedback";
import { triggerHaptic } from "../../../src/services/native/haptics";

jest.mock("react-native-haptic-feedback", () => ({ trigger: jest.fn() }));

test.each([
  ["reorder", "impactLight"],
  ["success", "notificationSuccess"],
  ["refusal", "notificationError"],
])("%s triggers %s", (event, expectedType) => {
  triggerHaptic(event);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
