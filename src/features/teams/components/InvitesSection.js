import { LIMITS } from 'arcbook-functions/domain/limits.js';
import { inviteSchema } from 'arcbook-functions/domain/schemas.js';
import { FormEmailField } from '../../../components/FormEmailField.js';
import { Section } from '../../../components/Section.js';
import { SubmitButton } from '../../../components/SubmitButton.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { useSession } from '../../../hooks/useSession.js';
import { useTeam } from '../../../hooks/useTeam.js';
import { inviteAssistant, useSentInvites } from '../services.js';
import { SentInviteCard } from './SentInviteCard.js';

export function InvitesSection() {
  const { sync } = useSession();
  const { teamId } = useTeam();
  const invites = useSentInvites();
  const form = useSchemaForm({
    schema: inviteSchema,
    defaultValues: { email: '' },
    onSubmit: sendInvite,
  });

  async function sendInvite({ email }) {
    const submittedText = form.getValues('email');
    await inviteAssistant(sync, teamId, email);
    if (form.getValues('email') === submittedText) form.reset();
  }

  return (
    <Section title="Invite an assistant">
      <FormEmailField
        control={form.control}
        label="Assistant’s email"
        hint={`An invite is valid for ${LIMITS.inviteDays} days.`}
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Invite" />
      {invites.map((invite) => (
        <SentInviteCard key={invite.id} invite={invite} />
      ))}
    </Section>
  );
}
