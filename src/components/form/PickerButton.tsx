import { Keyboard, StyleSheet } from "react-native";
import { spacing } from "../../theme/metrics";
import AppText from "../ui/AppText";
import Icon, { type IconName } from "../ui/Icon";
import { useTextBoxStyles } from "../ui/TextBox";
import Touchable from "../ui/Touchable";

type Props = {
  label: string;
  text: string;
  placeholder?: string;
  icon?: IconName;
  hasError?: boolean;
  isReadOnly?: boolean;
  onPress: () => void;
};

/** Looks like a text box, and opens a picker. */
export default function PickerButton({
  label,
  text,
  placeholder,
  icon = "chevron-down",
  hasError,
  isReadOnly,
  onPress,
}: Props) {
  const boxStyles = useTextBoxStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      disabled={isReadOnly}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[
        boxStyles.box,
        hasError && boxStyles.invalidBox,
        isReadOnly && boxStyles.readOnlyBox,
      ]}
    >
      <AppText color={text ? "text" : "muted"} style={styles.text}>
        {text || placeholder}
      </AppText>
      {!isReadOnly && <Icon name={icon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
});
