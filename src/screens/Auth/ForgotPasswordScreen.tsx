import { useState } from "react";
import ApiForm from "../../components/form/ApiForm";
import EmailField from "../../components/form/EmailField";
import FormErrorNotice from "../../components/form/FormErrorNotice";
import { validateRequired } from "../../components/form/validators";
import AppText from "../../components/ui/AppText";
import Button from "../../components/ui/Button";
import Notice from "../../components/ui/Notice";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import {
  useRequestPasswordResetMutation,
  type PasswordResetRequest,
} from "../../services/data/generatedApi";
import type { StackScreenProps } from "../../types/routes";
import AuthLayout from "./components/AuthLayout";
import ExitButton from "./components/ExitButton";

export default function ForgotPasswordScreen({
  route,
}: StackScreenProps<"ForgotPassword">) {
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const [successMessage, setSuccessMessage] = useState<string>();
  useAnnouncement(successMessage);

  async function submitEmail(
    passwordResetRequest: PasswordResetRequest,
  ): Promise<void> {
    setSuccessMessage(undefined);
    await requestPasswordReset({ passwordResetRequest }).unwrap();
    setSuccessMessage(
      `If ${passwordResetRequest.email.trim()} has a staff account, a link is on its way. Open it on this phone within an hour.`,
    );
  }

  return (
    <ApiForm<PasswordResetRequest>
      initialValues={{ email: route.params?.email ?? "" }}
      validate={({ email }) => ({ email: validateRequired(email) })}
      onSubmit={submitEmail}
    >
      {({ handleSubmit, submitting }) => (
        <AuthLayout title="Forgot your password?">
          <AppText color="secondary">
            We'll email you a link to choose a new one.
          </AppText>
          <EmailField
            autoComplete="email"
            returnKeyType="send"
            onSubmitEditing={() => handleSubmit()}
          />
          <FormErrorNotice />
          {successMessage && <Notice tone="success" message={successMessage} />}
          <Button
            label={successMessage ? "Send again" : "Send link"}
            isBusy={submitting}
            onPress={handleSubmit}
          />
          <ExitButton />
        </AuthLayout>
      )}
    </ApiForm>
  );
}
