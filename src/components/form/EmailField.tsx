import type { TextBoxProps } from "../ui/TextBox";
import TextField from "./TextField";

/** Edits the form's `email`. */
export default function EmailField(textBoxProps: TextBoxProps) {
  return (
    <TextField
      name="email"
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...textBoxProps}
    />
  );
}
