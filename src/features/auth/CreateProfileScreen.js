import { coachSchema } from 'arcbook-functions/domain/schemas.js';
import { SubmitButton } from '../../components/SubmitButton.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { getPreferences } from '../../lib/preferences.js';
import { AuthLayout } from './components/AuthLayout.js';
import { DisplayNameField } from './components/DisplayNameField.js';
import { SignOutButton } from './components/SignOutButton.js';
import { createProfile } from './services.js';
import { useSubmitOnMount } from './useSubmitOnMount.js';

export function CreateProfileScreen() {
  const session = useSession();
  const { signUp } = getPreferences();
  const hasSignUpName = signUp?.email === session.account.email;
  const form = useSchemaForm({
    schema: coachSchema,
    defaultValues: { displayName: hasSignUpName ? signUp.displayName : '' },
    onSubmit: (values) => createProfile(session, values),
  });
  useSubmitOnMount(form, hasSignUpName);

  return (
    <AuthLayout title="Welcome, coach" message="Other coaches on your teams will see this name.">
      <DisplayNameField control={form.control} enterKeyHint="go" onSubmitEditing={form.submit} />
      <SubmitButton form={form} label="Continue" />
      <SignOutButton />
    </AuthLayout>
  );
}
