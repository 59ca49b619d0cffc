import { useState, type PropsWithChildren } from "react";
import { showToast } from "../../utils/toast";
import Button, { type ButtonVariant } from "../ui/Button";
import ConfirmationDialog from "../ui/ConfirmationDialog";
import Sheet from "../ui/Sheet";
import ApiForm, { type ApiFormOptions } from "./ApiForm";
import { DISCARD_CONFIRMATION } from "./DiscardGuard";
import FormErrorNotice from "./FormErrorNotice";

export type FormSheetProps<Values> = PropsWithChildren<
  ApiFormOptions<Values>
> & {
  title: string;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  successMessage: string;
  /** Called after a successful submission, and when the user closes the sheet. */
  onClose: () => void;
};

export default function FormSheet<Values extends object>({
  title,
  submitLabel,
  submitVariant,
  successMessage,
  onSubmit,
  onClose,
  children,
  ...formOptions
}: FormSheetProps<Values>) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function submitValues(values: Values): Promise<void> {
    await onSubmit(values);
    onClose();
    showToast("success", successMessage);
  }

  return (
    <ApiForm<Values> {...formOptions} onSubmit={submitValues}>
      {({ handleSubmit, submitting, dirty }) => (
        <Sheet
          title={title}
          onClose={dirty ? () => setIsConfirmingDiscard(true) : onClose}
          footer={
            <>
              <FormErrorNotice />
              <Button
                label={submitLabel}
                variant={submitVariant}
                isBusy={submitting}
                onPress={handleSubmit}
              />
            </>
          }
        >
          {children}
          {isConfirmingDiscard && (
            <ConfirmationDialog
              {...DISCARD_CONFIRMATION}
              onConfirm={onClose}
              onCancel={() => setIsConfirmingDiscard(false)}
            />
          )}
        </Sheet>
      )}
    </ApiForm>
  );
}
