import { FORM_ERROR, type FormApi, type SubmissionErrors } from "final-form";
import type { ReactNode } from "react";
import { Form, type FormRenderProps } from "react-final-form";
import { Keyboard } from "react-native";
import { useDependencies } from "../../context/DependenciesContext";
import { convertToApiError } from "../../services/data/apiError";
import type { FieldError } from "./validators";

export type FormErrors<Values> = Partial<Record<keyof Values, FieldError>>;

export type ApiFormOptions<Values> = {
  /** Name each value like its request field, so that the server's message appears under it. */
  initialValues: Values;
  validate?: (values: Values) => FormErrors<Values>;
  onSubmit: (values: Values) => Promise<unknown>;
  onVersionConflict?: () => void;
};

type Props<Values> = ApiFormOptions<Values> & {
  children: (form: FormRenderProps<Values>) => ReactNode;
};

const VERSION_CONFLICT_ADVICE =
  "Your edits are kept. Check the other fields and save again.";

function areValuesEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** A form whose `onSubmit` sends a request. A failure becomes field errors or a form error. */
export default function ApiForm<Values extends object>({
  initialValues,
  validate,
  onSubmit,
  onVersionConflict,
  children,
}: Props<Values>) {
  const { triggerHaptic } = useDependencies();

  async function submitValues(
    values: Values,
    form: FormApi<Values>,
  ): Promise<SubmissionErrors> {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
      return undefined;
    } catch (cause) {
      triggerHaptic("refusal");
      const { code, message, fields = {} } = convertToApiError(cause);
      if (code === "version_conflict" && onVersionConflict) {
        onVersionConflict();
        return { [FORM_ERROR]: `${message}. ${VERSION_CONFLICT_ADVICE}` };
      }
      const hasVisibleField = form
        .getRegisteredFields()
        .some((name) => name in fields);
      return hasVisibleField ? fields : { [FORM_ERROR]: message };
    }
  }

  return (
    <Form<Values>
      initialValues={initialValues}
      initialValuesEqual={areValuesEqual}
      keepDirtyOnReinitialize
      validate={validate}
      onSubmit={submitValues}
    >
      {children}
    </Form>
  );
}
