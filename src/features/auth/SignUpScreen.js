import { FormEmailField } from '../../components/FormEmailField.js';
import { FormTextField } from '../../components/FormTextField.js';
import { SubmitButton } from '../../components/SubmitButton.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { AuthLayout } from './components/AuthLayout.js';
import { DisplayNameField } from './components/DisplayNameField.js';
import { FooterLink } from './components/FooterLink.js';
import { MIN_PASSWORD_LENGTH, signUpSchema } from './schemas.js';
import { createAccount } from './services.js';

export function SignUpScreen({ navigation, route }) {
  const { auth } = useSession();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: route.params?.email ?? '', password: '' },
    onSubmit: (values) => createAccount(auth, values),
  });

  return (
    <AuthLayout>
      <DisplayNameField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormEmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        isPassword
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Create account" marginTop="$2" />
      <FooterLink
        prompt="Already have an account?"
        label="Sign in"
        onPress={() => navigation.goBack()}
      />
    </AuthLayout>
  );
}
