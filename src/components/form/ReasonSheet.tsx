import AppText from "../ui/AppText";
import FormSheet, { type FormSheetProps } from "./FormSheet";
import TextField from "./TextField";
import { validateRequired } from "./validators";

type Values = { reason: string };

type Props = Omit<FormSheetProps<Values>, "initialValues" | "validate"> & {
  explanation: string;
};

/** Asks for the reason of a rejection, suspension, revocation or refund. */
export default function ReasonSheet({
  explanation,
  children,
  ...sheetProps
}: Props) {
  return (
    <FormSheet<Values>
      initialValues={{ reason: "" }}
      validate={({ reason }) => ({ reason: validateRequired(reason) })}
      submitVariant="danger"
      {...sheetProps}
    >
      <AppText color="secondary">{explanation}</AppText>
      {children}
      <TextField name="reason" label="Reason" multiline />
    </FormSheet>
  );
}
