import { applyPendingEdits, getCollectionWrites } from './overlay.js';

/**
 * Applies `edit` to its team's stored snapshots that no listener is updating. They would otherwise
 * show the state before it, and an edit based on that state would undo it.
 */
export async function storeCommittedEdit({ snapshotStore, liveQueries }, edit) {
  for (const key of await snapshotStore.listKeys(edit.teamId)) {
    const spec = JSON.parse(key);
    if (liveQueries.isQueryOpen(key) || getCollectionWrites(edit, spec.collection).length === 0) {
      continue;
    }
    await snapshotStore.updateRecords(key, edit.teamId, (records) =>
      applyPendingEdits(records, spec, [edit]).map(({ isPending, ...record }) => record),
    );
  }
}
