import { ActionDialog } from '../../../components/ActionDialog.js';
import { useSession } from '../../../hooks/useSession.js';
import { removePlayer } from '../services.js';

export function RemovePlayerDialog({ entry, onClose }) {
  const { sync } = useSession();
  return (
    <ActionDialog
      title={`Remove ${entry.displayName}?`}
      message="Their results stay under former players. Work they haven’t finished stops counting."
      confirmLabel="Remove player"
      action={() => removePlayer(sync, entry)}
      onClose={onClose}
    />
  );
}
