import { Button } from '../../components/Button.js';
import { FormEmailField } from '../../components/FormEmailField.js';
import { FormTextField } from '../../components/FormTextField.js';
import { SubmitButton } from '../../components/SubmitButton.js';
import { TextLink } from '../../components/TextLink.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { AuthLayout } from './components/AuthLayout.js';
import { FooterLink } from './components/FooterLink.js';
import { signInSchema } from './schemas.js';
import { signInWithPassword } from './services.js';

export function SignInScreen({ navigation }) {
  const { auth } = useSession();
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => signInWithPassword(auth, credentials),
  });

  function navigateWithEmail(screenName) {
    const email = form.getValues('email');
    navigation.navigate(screenName, email ? { email } : undefined);
  }

  return (
    <AuthLayout>
      <FormEmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <TextLink
        label="Forgot password?"
        alignSelf="flex-end"
        marginVertical={-8}
        onPress={() => navigateWithEmail('ForgotPassword')}
      />
      <SubmitButton form={form} label="Sign in" />
      <Button
        label="Email me a link"
        variant="secondary"
        onPress={() => navigateWithEmail('RequestLink')}
      />
      <FooterLink
        prompt="New to Arcbook?"
        label="Create an account"
        onPress={() => navigateWithEmail('SignUp')}
      />
    </AuthLayout>
  );
}
