import { FormEmailField } from '../../components/FormEmailField.js';
import { SubmitButton } from '../../components/SubmitButton.js';
import { TextLink } from '../../components/TextLink.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { getPreferences } from '../../lib/preferences.js';
import { AuthLayout } from './components/AuthLayout.js';
import { emailSchema } from './schemas.js';
import { signInWithLink } from './services.js';
import { useSubmitOnMount } from './useSubmitOnMount.js';

/** Completes a sign-in link. On a device that did not request it, asks for the address first. */
export function EmailLinkScreen({ link, onCancel }) {
  const { auth } = useSession();
  const { linkEmail } = getPreferences();
  const form = useSchemaForm({
    schema: emailSchema,
    defaultValues: { email: linkEmail ?? '' },
    onSubmit: ({ email }) => signInWithLink(auth, email, link),
  });
  useSubmitOnMount(form, linkEmail !== null);

  return (
    <AuthLayout
      title="Finish signing in"
      message="Confirm the email address this link was sent to."
    >
      <FormEmailField control={form.control} enterKeyHint="go" onSubmitEditing={form.submit} />
      <SubmitButton form={form} label="Sign in" />
      <TextLink label="Back to sign in" onPress={onCancel} />
    </AuthLayout>
  );
}
