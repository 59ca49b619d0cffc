import { useState } from "react";
import Notice from "../../../components/ui/Notice";
import type { HuntFigures } from "../../../services/data/generatedApi";
import { findLargestDropOff } from "../funnelRules";
import FunnelSheet from "./FunnelSheet";

type Props = { hunt: HuntFigures };

export default function FunnelNotice({ hunt }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dropOff = findLargestDropOff(hunt);
  return (
    <>
      <Notice
        tone={dropOff ? "warning" : "success"}
        icon="funnel-outline"
        message={
          dropOff
            ? `Biggest drop at stop ${dropOff.stop.order}, ${dropOff.stop.title}`
            : "Everyone completed every stop"
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FunnelSheet
          hunt={hunt}
          dropOff={dropOff}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
