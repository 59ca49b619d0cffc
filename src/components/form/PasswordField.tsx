import { useState } from "react";
import IconButton from "../ui/IconButton";
import TextField, { type TextFieldProps } from "./TextField";

type Props = TextFieldProps & {
  autoComplete: "current-password" | "new-password";
};

export default function PasswordField(fieldProps: Props) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          label={`${isVisible ? "Hide" : "Show"} ${fieldProps.label.toLowerCase()}`}
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
