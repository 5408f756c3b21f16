import { useState } from 'react';
import { ActionDialog } from '../../../components/ActionDialog.js';
import { Button } from '../../../components/Button.js';
import { useSession } from '../../../hooks/useSession.js';
import { cancelAssignment } from '../services.js';

export function CancelAssignmentButton({ assignment }) {
  const { sync } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const seriesNote = assignment.seriesId ? ' The other dates in its series stay.' : '';

  return (
    <>
      <Button
        label="Cancel assignment"
        variant="danger"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ActionDialog
          title="Cancel this assignment?"
          message={`Players won’t be able to send results for it.${seriesNote}`}
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep it"
          action={() => cancelAssignment(sync, assignment)}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
