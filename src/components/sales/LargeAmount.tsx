import type { ComponentProps } from "react";
import AppText from "../ui/AppText";

/** Shrinks to fit, because an amount that wraps between its digits is easily misread. */
export default function LargeAmount(props: ComponentProps<typeof AppText>) {
  return (
    <AppText
      variant="display"
      numberOfLines={1}
      adjustsFontSizeToFit
      {...props}
    />
  );
}
