import FormScreen from "../../components/form/FormScreen";
import PasswordField from "../../components/form/PasswordField";
import { validateRequired } from "../../components/form/validators";
import Notice from "../../components/ui/Notice";
import ScrollContent from "../../components/ui/ScrollContent";
import Section from "../../components/ui/Section";
import { useProfile } from "../../context/ProfileContext";
import { useChangePasswordMutation } from "../../services/data/generatedApi";
import ForgotPasswordButton from "./components/ForgotPasswordButton";
import NewPasswordField from "./components/NewPasswordField";
import { useNextFieldFocus } from "./useNextFieldFocus";

export default function ChangePasswordScreen() {
  const { email } = useProfile();
  const [changePassword] = useChangePasswordMutation();
  const { returnKeyProps, nextFieldRef } = useNextFieldFocus();
  return (
    <FormScreen
      title="Change password"
      initialValues={{ currentPassword: "", newPassword: "" }}
      validate={({ currentPassword, newPassword }) => ({
        currentPassword: validateRequired(currentPassword),
        newPassword: validateRequired(newPassword),
      })}
      successMessage="Password changed"
      onSubmit={(changePasswordRequest) =>
        changePassword({ changePasswordRequest }).unwrap()
      }
    >
      <ScrollContent>
        <Section title="Password" icon="key-outline">
          <PasswordField
            name="currentPassword"
            label="Current password"
            autoComplete="current-password"
            {...returnKeyProps}
          />
          <ForgotPasswordButton email={email} />
          <NewPasswordField name="newPassword" ref={nextFieldRef} />
        </Section>
        <Notice
          tone="info"
          message="You'll stay signed in here, and be signed out on every other phone."
        />
      </ScrollContent>
    </FormScreen>
  );
}
