import ApiForm from "../../components/form/ApiForm";
import FormErrorNotice from "../../components/form/FormErrorNotice";
import PasswordField from "../../components/form/PasswordField";
import TextField from "../../components/form/TextField";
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

export default function SignInScreen() {
  const dispatch = useAppDispatch();
  const signOutMessage = useAppSelector((state) => state.auth.signOutMessage);
  const [signInWithPassword] = useSignInWithPasswordMutation();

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
      {({ handleSubmit, submitting, submitFailed }) => (
        <AuthLayout title="Sign in">
          {!submitFailed && !submitting && (
            <ErrorNotice message={signOutMessage ?? undefined} />
          )}
          <TextField
            name="email"
            label="Email"
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <PasswordField
            name="password"
            label="Password"
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => handleSubmit()}
          />
          <FormErrorNotice />
          <Button label="Sign in" isBusy={submitting} onPress={handleSubmit} />
        </AuthLayout>
      )}
    </ApiForm>
  );
}
