import { useRef, type ComponentRef, type RefObject } from "react";
import type { FocusEvent, View, ViewProps } from "react-native";
import { spacing } from "../theme/metrics";

type FocusedFieldScroll = {
  /** Spread on the view that holds the fields. It must start at scroll offset 0. */
  contentProps: Pick<ViewProps, "onFocus" | "onBlur" | "collapsable"> & {
    ref: RefObject<ComponentRef<typeof View> | null>;
  };
  onScrollOffsetChange: (offset: number) => void;
  onViewportHeightChange: (height: number) => void;
};

/**
 * Keeps the focused field visible while the keyboard shrinks a scroll container. For containers
 * that cannot be a KeyboardAwareScrollView.
 */
export function useFocusedFieldScroll(
  scrollToOffset: (offset: number) => void,
): FocusedFieldScroll {
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const focusedFieldRef = useRef<FocusEvent["target"]>(null);
  const scrollOffsetRef = useRef(0);

  function scrollToFocusedField(viewportHeight: number): void {
    const field = focusedFieldRef.current;
    if (!field || typeof field === "number" || !contentRef.current) {
      return;
    }
    const contentTop = contentRef.current.getBoundingClientRect().top;
    const { top, bottom } = field.getBoundingClientRect();
    // A field that is taller than the viewport shows its first line.
    const minimumOffset =
      Math.min(top, bottom + spacing.lg - viewportHeight) - contentTop;
    if (scrollOffsetRef.current < minimumOffset) {
      scrollToOffset(minimumOffset);
    }
  }

  return {
    contentProps: {
      ref: contentRef,
      collapsable: false,
      onFocus: (event) => {
        // A sheet's events would otherwise reach the list that renders the sheet.
        event.stopPropagation();
        focusedFieldRef.current = event.target;
      },
      onBlur: () => {
        focusedFieldRef.current = null;
      },
    },
    onScrollOffsetChange: (offset) => {
      scrollOffsetRef.current = offset;
    },
    onViewportHeightChange: scrollToFocusedField,
  };
}
