import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import AppText from "../../../components/ui/AppText";
import Touchable from "../../../components/ui/Touchable";
import { spacing } from "../../../theme/metrics";

type Props = { email: string };

export default function ForgotPasswordButton({ email }: Props) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate("ForgotPassword", { email })}
      style={styles.button}
    >
      <AppText variant="label" color="brand">
        Forgot password?
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the touch target's height around one line of text.
  button: {
    alignSelf: "flex-end",
    justifyContent: "center",
    marginVertical: -spacing.md,
  },
});
