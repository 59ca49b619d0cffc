import { useState, type ComponentProps, type ReactNode } from "react";
import { TextInput, View } from "react-native";
import {
  createThemedStyles,
  useColors,
  useIsDark,
} from "../../context/PaletteContext";
import { radii, sizes, spacing } from "../../theme/metrics";
import { MAX_FONT_SCALE, textVariants } from "../../theme/typography";

export type TextBoxProps = ComponentProps<typeof TextInput> & {
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
};

export default function TextBox({
  leading,
  trailing,
  hasError,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps) {
  const colors = useColors();
  const isDark = useIsDark();
  const styles = useTextBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focusedBox,
        hasError && styles.invalidBox,
        inputProps.readOnly && styles.readOnlyBox,
      ]}
    >
      {leading}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        keyboardAppearance={isDark ? "dark" : "light"}
        // The iOS number pads have no key that closes them unless this is set.
        returnKeyType={inputProps.multiline ? "default" : "done"}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

export const useTextBoxStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.brand },
  invalidBox: { borderColor: colors.danger },
  readOnlyBox: { opacity: 1, backgroundColor: colors.background },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
  multilineInput: {
    minHeight: 2 * sizes.control,
    maxHeight: 4 * sizes.control,
    textAlignVertical: "top",
  },
}));
