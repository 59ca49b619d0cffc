import ApiForm from "../../components/form/ApiForm";
import EmailField from "../../components/form/EmailField";
import FormErrorNotice from "../../components/form/FormErrorNotice";
import PasswordField from "../../components/form/PasswordField";
import { validateRequired } from "../../components/form/validators";
import Button from "../../components/ui/Button";
import ErrorNotice from "../../components/ui/ErrorNotice";
import {
  useSignInWithPasswordMutation,
  type LoginRequest,
} from "../../services/data/generatedApi";
import { completeSignIn } from "../../store/authActions";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import AuthLayout from "./components/AuthLayout";
import ForgotPasswordButton from "./components/ForgotPasswordButton";
import { useNextFieldFocus } from "./useNextFieldFocus";

export default function SignInScreen() {
  const dispatch = useAppDispatch();
  const signOutMessage = useAppSelector((state) => state.auth.signOutMessage);
  const [signInWithPassword] = useSignInWithPasswordMutation();
  const { returnKeyProps, nextFieldRef } = useNextFieldFocus();

  async function submitCredentials(loginRequest: LoginRequest): Promise<void> {
    await dispatch(
      completeSignIn(await signInWithPassword({ loginRequest }).unwrap()),
    );
  }

  return (
    <ApiForm<LoginRequest>
      initialValues={{ email: "", password: "" }}
      validate={({ email, password }) => ({
        email: validateRequired(email),
        password: validateRequired(password),
      })}
      onSubmit={submitCredentials}
    >
      {({ handleSubmit, submitting, submitFailed, values }) => (
        <AuthLayout title="Sign in">
          {!submitFailed && !submitting && (
            <ErrorNotice message={signOutMessage ?? undefined} />
          )}
          <EmailField autoComplete="username" {...returnKeyProps} />
          <PasswordField
            ref={nextFieldRef}
            name="password"
            label="Password"
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => handleSubmit()}
          />
          <ForgotPasswordButton email={values.email} />
          <FormErrorNotice />
          <Button label="Sign in" isBusy={submitting} onPress={handleSubmit} />
        </AuthLayout>
      )}
    </ApiForm>
  );
}
