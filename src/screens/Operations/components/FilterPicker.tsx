import { useState } from "react";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import OptionSheet from "../../../components/ui/OptionSheet";
import { useTextBoxStyles } from "../../../components/ui/TextBox";
import Touchable from "../../../components/ui/Touchable";
import { layout } from "../../../theme/layout";
import type { Option } from "../../../utils/options";

type Props = {
  label: string;
  /** The label of the choice that removes the filter. */
  unfilteredLabel: string;
  options: Option<string>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
};

export default function FilterPicker({
  label,
  unfilteredLabel,
  options,
  value,
  onChange,
}: Props) {
  const { box } = useTextBoxStyles();
  const [isOpen, setIsOpen] = useState(false);
  const text =
    options.find((option) => option.value === value)?.label ?? unfilteredLabel;
  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[box, layout.fill]}
      >
        <AppText variant="label" numberOfLines={1} style={layout.fill}>
          {text}
        </AppText>
        <Icon name="chevron-down" size="sm" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{ value: undefined, label: unfilteredLabel }, ...options]}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
