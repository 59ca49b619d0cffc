import { useState, type ReactNode } from "react";
import ApiForm from "../../../components/form/ApiForm";
import FormErrorNotice from "../../../components/form/FormErrorNotice";
import { validateRequired } from "../../../components/form/validators";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import { convertToApiError } from "../../../services/data/apiError";
import CurrentUserNotice from "./CurrentUserNotice";
import NewPasswordField from "./NewPasswordField";

type Values = { password: string };

type Props = {
  explanation: string;
  submitLabel: string;
  /** Appears under the server's message when the link has expired or was used. */
  invalidLinkAction?: ReactNode;
  onSubmit: (password: string) => Promise<void>;
};

/** Sets a password with a mailed link. */
export default function SetPasswordForm({
  explanation,
  submitLabel,
  invalidLinkAction,
  onSubmit,
}: Props) {
  const [isLinkInvalid, setIsLinkInvalid] = useState(false);

  async function submitValues({ password }: Values): Promise<void> {
    try {
      await onSubmit(password);
    } catch (error) {
      setIsLinkInvalid(convertToApiError(error).code === "invalid_link");
      throw error;
    }
  }

  return (
    <ApiForm<Values>
      initialValues={{ password: "" }}
      validate={({ password }) => ({ password: validateRequired(password) })}
      onSubmit={submitValues}
    >
      {({ handleSubmit, submitting }) =>
        isLinkInvalid ? (
          <>
            <FormErrorNotice />
            {invalidLinkAction}
          </>
        ) : (
          <>
            <AppText color="secondary">{explanation}</AppText>
            <CurrentUserNotice />
            <NewPasswordField name="password" />
            <FormErrorNotice />
            <Button
              label={submitLabel}
              isBusy={submitting}
              onPress={handleSubmit}
            />
          </>
        )
      }
    </ApiForm>
  );
}
