import { useState } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../context/PaletteContext";
import { layout } from "../../theme/layout";
import { radii, spacing } from "../../theme/metrics";
import type { Option } from "../../utils/options";
import { matchesSearch } from "../../utils/search";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";
import SearchBox from "./SearchBox";
import Sheet from "./Sheet";
import Touchable from "./Touchable";

type Props<Value> = {
  title: string;
  options: Option<Value>[];
  selectedValues: Value[];
  /** Keeps the sheet open after a selection. */
  isMultiple?: boolean;
  emptyMessage?: string;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

const MIN_SEARCHABLE_OPTION_COUNT = 8;
const MAX_VISIBLE_OPTION_COUNT = 50;

const ICONS = {
  checkbox: { selected: "checkbox", unselected: "square-outline" },
  radio: { selected: "radio-button-on", unselected: "radio-button-off" },
} as const;

export default function OptionSheet<Value>({
  title,
  options,
  selectedValues,
  isMultiple,
  emptyMessage = "There is nothing to choose from yet.",
  onSelect,
  onClose,
}: Props<Value>) {
  const styles = useStyles();
  const [search, setSearch] = useState("");
  const role = isMultiple ? "checkbox" : "radio";
  const matches = options.filter(({ label, description = "" }) =>
    matchesSearch(`${label} ${description}`, search),
  );

  function selectOption(value: Value): void {
    onSelect(value);
    if (!isMultiple) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={isMultiple && <Button label="Done" onPress={onClose} />}
    >
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchBox label="Search" value={search} onChange={setSearch} />
      )}
      {matches
        .slice(0, MAX_VISIBLE_OPTION_COUNT)
        .map(({ value, label, description }) => {
          const isSelected = selectedValues.includes(value);
          return (
            <Touchable
              key={String(value)}
              role={role}
              aria-checked={isSelected}
              onPress={() => selectOption(value)}
              style={[
                layout.row,
                styles.option,
                isSelected && styles.selectedOption,
              ]}
            >
              <Icon
                name={ICONS[role][isSelected ? "selected" : "unselected"]}
                color={isSelected ? "brand" : "muted"}
              />
              <View style={layout.fill}>
                <AppText variant="strong">{label}</AppText>
                {description !== undefined && (
                  <AppText variant="detail" color="secondary">
                    {description}
                  </AppText>
                )}
              </View>
            </Touchable>
          );
        })}
      {matches.length === 0 && (
        <AppText color="secondary">
          {search ? "Nothing matches your search." : emptyMessage}
        </AppText>
      )}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <AppText color="secondary">
          Search to find the other {matches.length - MAX_VISIBLE_OPTION_COUNT}.
        </AppText>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedOption: {
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
}));
