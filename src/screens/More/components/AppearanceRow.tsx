import { useState } from "react";
import ListRow from "../../../components/list/ListRow";
import IconTile from "../../../components/ui/IconTile";
import OptionSheet from "../../../components/ui/OptionSheet";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import {
  appearanceSelected,
  type Appearance,
} from "../../../store/preferencesSlice";
import { buildOptions } from "../../../utils/options";

const APPEARANCES: Record<Appearance, { label: string }> = {
  system: { label: "Same as phone" },
  light: { label: "Light" },
  dark: { label: "Dark" },
};

export default function AppearanceRow() {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Appearance"
        description={APPEARANCES[appearance].label}
        leading={<IconTile icon="contrast-outline" tone="neutral" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Appearance"
          options={buildOptions(APPEARANCES)}
          selectedValues={[appearance]}
          onSelect={(value) => dispatch(appearanceSelected(value))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
