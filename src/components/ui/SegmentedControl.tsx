import { View } from "react-native";
import { createThemedStyles } from "../../context/PaletteContext";
import { radii, shadows, spacing } from "../../theme/metrics";
import type { Option } from "../../utils/options";
import AppText from "./AppText";
import Touchable from "./Touchable";

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};

export default function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          disabled={isDisabled}
          onPress={() => onChange(option.value)}
          style={[
            styles.segment,
            option.value === value && styles.selectedSegment,
          ]}
        >
          <AppText
            variant="label"
            color={option.value === value ? "brand" : "secondary"}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.neutralTint,
  },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
