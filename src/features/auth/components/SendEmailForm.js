import { useNavigation, useRoute } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner.js';
import { FormEmailField } from '../../../components/FormEmailField.js';
import { SubmitButton } from '../../../components/SubmitButton.js';
import { TextLink } from '../../../components/TextLink.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { useSession } from '../../../hooks/useSession.js';
import { emailSchema } from '../schemas.js';
import { AuthLayout } from './AuthLayout.js';

/** Asks for an address and calls `sendEmail(auth, email)`. */
export function SendEmailForm({ title, message, buttonLabel, sentMessage, sendEmail }) {
  const { auth } = useSession();
  const navigation = useNavigation();
  const route = useRoute();
  const form = useSchemaForm({
    schema: emailSchema,
    defaultValues: { email: route.params?.email ?? '' },
    onSubmit: ({ email }) => sendEmail(auth, email),
  });
  const { isDone } = useStore(form.submissionStore);

  return (
    <AuthLayout title={title} message={message}>
      <FormEmailField control={form.control} enterKeyHint="send" onSubmitEditing={form.submit} />
      {isDone ? <Banner icon={MailCheck} title="Check your email" message={sentMessage} /> : null}
      <SubmitButton form={form} label={buttonLabel} />
      <TextLink label="Back to sign in" onPress={() => navigation.goBack()} />
    </AuthLayout>
  );
}
