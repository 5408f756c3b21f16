import { XStack } from 'tamagui';
import { Card } from '../../../components/Card.js';
import { InlineError } from '../../../components/InlineError.js';
import { StatusText } from '../../../components/StatusText.js';
import { CardTitle } from '../../../components/Text.js';
import { TextLink } from '../../../components/TextLink.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useSession } from '../../../hooks/useSession.js';
import { UserFacingError } from '../../../lib/errors.js';
import { sendVerificationEmail } from '../services.js';

export function VerifyEmailCard({ checkVerification }) {
  const { auth, account } = useSession();
  const sending = useAsyncAction(() => sendVerificationEmail(auth));
  const checking = useAsyncAction(async () => {
    if (!(await checkVerification())) {
      throw new UserFacingError('Not verified yet. Open the link in the email first.');
    }
  });

  return (
    <Card paddingBottom="$1">
      <CardTitle>Expecting an invite?</CardTitle>
      <StatusText isProportional tone="secondary">
        {sending.isDone
          ? `Open the link we sent to ${account.email}.`
          : `Verify ${account.email} to see invites sent to it.`}
      </StatusText>
      <InlineError message={sending.error ?? checking.error} />
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap="$4">
        <TextLink
          label="Send verification email"
          isDisabled={sending.isBusy}
          onPress={sending.run}
        />
        <TextLink label="I’ve verified" isDisabled={checking.isBusy} onPress={checking.run} />
      </XStack>
    </Card>
  );
}
