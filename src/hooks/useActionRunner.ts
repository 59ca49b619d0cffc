import { useRef, useState } from "react";
import {
  useConfirmation,
  type Confirmation,
} from "../context/ConfirmationContext";
import { useDependencies } from "../context/DependenciesContext";
import { convertToApiError } from "../services/data/apiError";
import { showToast } from "../utils/toast";

type ActionOptions = { confirmation?: Confirmation; successMessage?: string };

type ActionRunner = {
  isRunning: boolean;
  /** Resolves to whether `action` succeeded. Ignores a call while another action runs. */
  runAction: (
    action: () => Promise<unknown>,
    options?: ActionOptions,
  ) => Promise<boolean>;
};

/** Runs a request that has no form, and reports its outcome in a toast. */
export function useActionRunner(): ActionRunner {
  const { triggerHaptic } = useDependencies();
  const requestConfirmation = useConfirmation();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  function updateRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  async function runAction(
    action: () => Promise<unknown>,
    { confirmation, successMessage }: ActionOptions = {},
  ): Promise<boolean> {
    if (confirmation && !(await requestConfirmation(confirmation))) {
      return false;
    }
    if (isRunningRef.current) {
      return false;
    }
    updateRunning(true);
    try {
      await action();
      if (successMessage) {
        showToast("success", successMessage);
      }
      return true;
    } catch (error) {
      triggerHaptic("refusal");
      showToast("error", convertToApiError(error).message);
      return false;
    } finally {
      updateRunning(false);
    }
  }

  return { isRunning, runAction };
}
