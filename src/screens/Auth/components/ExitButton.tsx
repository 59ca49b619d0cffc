import { StackActions, useNavigation } from "@react-navigation/native";
import { useContext } from "react";
import Button from "../../../components/ui/Button";
import { ProfileContext } from "../../../context/ProfileContext";

export default function ExitButton() {
  const navigation = useNavigation();
  const isSignedIn = useContext(ProfileContext) !== null;
  return (
    <Button
      label={isSignedIn ? "Back to the app" : "Back to sign in"}
      variant="secondary"
      onPress={() =>
        navigation.dispatch(
          isSignedIn ? StackActions.pop() : StackActions.popToTop(),
        )
      }
    />
  );
}
