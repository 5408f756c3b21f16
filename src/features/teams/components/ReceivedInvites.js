import { getDay } from 'arcbook-functions/domain/days.js';
import { XStack } from 'tamagui';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { InlineError } from '../../../components/InlineError.js';
import { Body, CardTitle } from '../../../components/Text.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useSession } from '../../../hooks/useSession.js';
import { formatDay } from '../../../lib/formatDates.js';
import { acceptInvite, declineInvite, useReceivedInvites } from '../services.js';

function ReceivedInviteCard({ invite }) {
  const { sync } = useSession();
  const { run, isBusy, error } = useAsyncAction((answerInvite) => answerInvite(sync, invite.id), {
    isSingleUse: true,
  });

  return (
    <Card isHighlighted>
      <CardTitle isProportional>{invite.teamName}</CardTitle>
      <Body isProportional tone="secondary">
        {`${invite.invitedByName} invited you as an assistant. Expires ${formatDay(getDay(invite.expiresAt))}.`}
      </Body>
      <InlineError message={error} />
      <XStack gap="$2" marginTop="$1">
        <Button
          label="Decline"
          variant="secondary"
          isCompact
          flex={1}
          isDisabled={isBusy}
          onPress={() => run(declineInvite)}
        />
        <Button
          label="Accept"
          isCompact
          flex={1}
          isDisabled={isBusy}
          onPress={() => run(acceptInvite)}
        />
      </XStack>
    </Card>
  );
}

export function ReceivedInvites() {
  return useReceivedInvites().map((invite) => (
    <ReceivedInviteCard key={invite.id} invite={invite} />
  ));
}
