import { useForm } from "react-final-form";
import PasswordField from "../../../components/form/PasswordField";
import type { TextFieldProps } from "../../../components/form/TextField";

type Props = Pick<TextFieldProps, "name" | "ref">;

/** The last field of its form: the return key submits. */
export default function NewPasswordField(fieldProps: Props) {
  const form = useForm();
  return (
    <PasswordField
      {...fieldProps}
      label="New password"
      hint="At least 12 characters. A few unrelated words work well."
      autoComplete="new-password"
      returnKeyType="go"
      onSubmitEditing={() => form.submit()}
    />
  );
}
