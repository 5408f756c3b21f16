import { getDeletionBlocker } from 'arcbook-functions/domain/deletion.js';
import { ActionDialog } from '../../../components/ActionDialog.js';
import { ConfirmDialog } from '../../../components/ConfirmDialog.js';
import { useSession } from '../../../hooks/useSession.js';
import { useActiveAssignments } from '../../schedule/services.js';
import { deleteLibraryItem, useLibrary } from '../services.js';

/** Confirms a deletion, or says why the item cannot be deleted. */
export function DeleteItemDialog({ kind, item, onDeleted, onClose }) {
  const { sync } = useSession();
  const { workouts } = useLibrary();
  const activeAssignments = useActiveAssignments();
  const blocker = getDeletionBlocker(item.id, { workouts, activeAssignments });

  async function deleteItem() {
    await deleteLibraryItem(sync, kind, item);
    onDeleted();
  }

  if (blocker) {
    return (
      <ConfirmDialog
        isOpen
        title={`Can’t delete this ${kind} yet`}
        message={blocker}
        cancelLabel="OK"
        onCancel={onClose}
      />
    );
  }
  return (
    <ActionDialog
      title={`Delete “${item.name}”?`}
      message="It leaves the library. Past results stay in every player’s stats."
      confirmLabel="Delete"
      action={deleteItem}
      onClose={onClose}
    />
  );
}
