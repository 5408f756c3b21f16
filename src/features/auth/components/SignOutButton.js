import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { ActionDialog } from '../../../components/ActionDialog.js';
import { Button } from '../../../components/Button.js';
import { InlineError } from '../../../components/InlineError.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useSession, useUnsentEntries } from '../../../hooks/useSession.js';
import { formatCount } from '../../../lib/formatText.js';
import { signOutCoach } from '../services.js';

/** Signs out, after a warning if edits are still unsent. */
export function SignOutButton(buttonProps) {
  const session = useSession();
  const unsentCount = useUnsentEntries().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAsyncAction(() => signOutCoach(session));

  return (
    <>
      <InlineError message={signOut.error} />
      <Button
        label="Sign out"
        variant="secondary"
        icon={LogOut}
        isBusy={signOut.isBusy}
        onPress={unsentCount > 0 ? () => setIsConfirming(true) : signOut.run}
        {...buttonProps}
      />
      {isConfirming ? (
        <ActionDialog
          title={`${formatCount(unsentCount, 'change')} not synced`}
          message="Signing out deletes anything that hasn’t synced. Reconnect first to keep it."
          confirmLabel="Sign out anyway"
          action={() => signOutCoach(session)}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
