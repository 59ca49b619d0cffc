import { useRef, type ComponentRef, type RefObject } from "react";
import type { TextInput, TextInputProps } from "react-native";

type NextFieldFocus = {
  /** Spread on the field whose return key moves the focus. */
  returnKeyProps: Pick<
    TextInputProps,
    "returnKeyType" | "submitBehavior" | "onSubmitEditing"
  >;
  nextFieldRef: RefObject<ComponentRef<typeof TextInput> | null>;
};

/** Moves the focus from one field to the next without closing the keyboard. */
export function useNextFieldFocus(): NextFieldFocus {
  const nextFieldRef = useRef<ComponentRef<typeof TextInput>>(null);
  return {
    nextFieldRef,
    returnKeyProps: {
      returnKeyType: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => nextFieldRef.current?.focus(),
    },
  };
}
