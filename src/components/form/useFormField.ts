import type { FieldState } from "final-form";
import { useContext, useMemo } from "react";
import { useField } from "react-final-form";
import { ReadOnlyContext } from "./ReadOnlyContext";
import type { FieldError } from "./validators";

type FormField<Value> = {
  value: Value;
  setValue: (value: Value) => void;
  error: FieldError;
  isReadOnly: boolean;
};

// The default parser turns an empty string into undefined.
const keepValue = <Value>(value: Value): Value => value;

/** Errors appear at the first submission. A server error lasts until the value changes. */
export function getVisibleError(
  state: Partial<FieldState<unknown>>,
): FieldError {
  const serverError = state.dirtySinceLastSubmit
    ? undefined
    : state.submitError;
  return state.submitFailed ? (state.error ?? serverError) : undefined;
}

/** FieldErrorSummary shows the `label` of the first call for `name`. */
export function useFormField<Value>(
  name: string,
  label?: string,
): FormField<Value> {
  const data = useMemo(() => (label ? { label } : undefined), [label]);
  const { input, meta } = useField<Value>(name, { parse: keepValue, data });
  return {
    value: input.value,
    setValue: input.onChange,
    error: getVisibleError(meta),
    isReadOnly: useContext(ReadOnlyContext),
  };
}
