import { useForm, useFormState } from "react-final-form";
import Notice from "../ui/Notice";
import { getVisibleError } from "./useFormField";

/** Repeats the first field error beside the submit button, since its field can be out of view. */
export default function FieldErrorSummary() {
  const form = useForm();
  useFormState();
  const field = form
    .getRegisteredFields()
    .map((name) => form.getFieldState(name))
    .find((state) => state && getVisibleError(state));
  return field ? (
    <Notice
      tone="danger"
      message={[field.data?.label, getVisibleError(field)]
        .filter(Boolean)
        .join(": ")}
    />
  ) : null;
}
