import TextBox, { type TextBoxProps } from "../ui/TextBox";
import FieldFrame, { type FieldProps } from "./FieldFrame";
import { useFormField } from "./useFormField";

export type TextFieldProps = FieldProps & TextBoxProps;

export default function TextField({
  name,
  label,
  hint,
  ...textBoxProps
}: TextFieldProps) {
  const { value, setValue, error, isReadOnly } = useFormField<string>(
    name,
    label,
  );
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextBox
        aria-label={label}
        value={value}
        onChangeText={setValue}
        readOnly={isReadOnly}
        hasError={error !== undefined}
        {...textBoxProps}
      />
    </FieldFrame>
  );
}
