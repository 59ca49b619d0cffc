import { useFormState } from "react-final-form";
import ErrorNotice from "../ui/ErrorNotice";

/** Shows the failure of the last submission, unless it belongs to a field. */
export default function FormErrorNotice() {
  const { submitting, submitError } = useFormState();
  return <ErrorNotice message={submitting ? undefined : submitError} />;
}
