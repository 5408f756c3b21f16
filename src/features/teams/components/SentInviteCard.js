import { getDay } from 'arcbook-functions/domain/days.js';
import { XStack } from 'tamagui';
import { Card } from '../../../components/Card.js';
import { InlineError } from '../../../components/InlineError.js';
import { Note } from '../../../components/Note.js';
import { Body, CardTitle } from '../../../components/Text.js';
import { TextLink } from '../../../components/TextLink.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useSession } from '../../../hooks/useSession.js';
import { formatDay } from '../../../lib/formatDates.js';
import { SHARE_LABEL, shareMessage } from '../../../lib/shareMessage';
import { revokeInvite } from '../services.js';

export function SentInviteCard({ invite }) {
  const { sync } = useSession();
  const expiryDay = formatDay(getDay(invite.expiresAt));
  const message = `Join ${invite.teamName} on Arcbook as an assistant coach. Sign in with ${invite.email} and accept the invite by ${expiryDay}.`;
  const sharing = useAsyncAction(() => shareMessage(message));
  const revocation = useAsyncAction(() => revokeInvite(sync, invite.id));

  return (
    <Card paddingBottom="$1">
      <CardTitle isProportional>{invite.email}</CardTitle>
      <Note>Invite pending. Arcbook doesn’t email them, so pass this on:</Note>
      <Body isProportional style={{ userSelect: 'text' }}>
        {message}
      </Body>
      <InlineError message={revocation.error ?? sharing.error} />
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap="$4">
        <TextLink label={SHARE_LABEL} onPress={sharing.run} />
        <TextLink
          label="Revoke invite"
          aria-label={`Revoke invite for ${invite.email}`}
          tone="danger"
          isDisabled={revocation.isBusy}
          onPress={revocation.run}
        />
      </XStack>
    </Card>
  );
}
