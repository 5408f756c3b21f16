import { editSchema } from 'arcbook-functions/domain/edits/edit.js';
import { toRecord } from 'arcbook-functions/domain/records.js';
import { disableNetwork, enableNetwork, getDocsFromServer, terminate } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { NO_CONNECTION_MESSAGE, UserFacingError } from '../errors.js';
import { callFunction } from '../firebase/callFunction.js';
import { findOverwrittenRecords } from './conflicts.js';
import { createLiveQueries } from './liveQueries.js';
import { openOutbox } from './outbox.js';
import { buildFirestoreQuery, listenToQuery } from './queries.js';
import { sendEdit } from './sendEdit.js';
import { createSnapshotStore } from './snapshotStore.js';
import { storeCommittedEdit } from './storeCommittedEdit.js';

/**
 * Opens one coach's connection to the server: live queries over stored snapshots, and the outbox.
 *
 * createId    returns a UUID
 * onConflict  called with {didWin, name} when the last write won over a concurrent edit
 */
export async function openSyncClient({
  db,
  functions,
  coachId,
  outboxStorage,
  snapshotStorage,
  createId,
  onConflict,
}) {
  const membershipsSpec = { collection: 'teamCoaches', equals: { coachId } };
  const connectionStore = createStore(() => ({ isOffline: false, hasSyncedMemberships: false }));
  const snapshotStore = createSnapshotStore({ storage: snapshotStorage, coachId });
  const outbox = await openOutbox({ storage: outboxStorage, coachId, sendEntry });
  const knownEditIds = new Set(outbox.store.getState().entries.map(({ edit }) => edit.id));
  const liveQueries = createLiveQueries({
    listen: (spec, onRecords, onError) => listenToQuery(db, spec, onRecords, onError),
    snapshotStore,
    onSnapshot: handleSnapshot,
    onError: handleListenerError,
  });

  async function sendEntry(entry) {
    const { didOverwrite } = await sendEdit({ db, functions }, entry);
    await storeCommittedEdit({ snapshotStore, liveQueries }, entry.edit);
    if (didOverwrite && entry.label) onConflict({ didWin: true, name: entry.label.name });
  }

  /** The memberships listener is always open, so it also reports the state of the connection. */
  function handleMemberships({ records, isFromCache }) {
    if (isFromCache) {
      connectionStore.setState({ isOffline: true });
      return;
    }
    connectionStore.setState({ isOffline: false, hasSyncedMemberships: true });
    const teamIds = records.map((membership) => membership.teamId);
    liveQueries.closeQueries(({ teamId }) => teamId && !teamIds.includes(teamId));
    snapshotStore.purgeOtherTeams(teamIds);
    outbox.flush();
  }

  function handleSnapshot(snapshot) {
    if (snapshot.spec === membershipsSpec) handleMemberships(snapshot);
    if (snapshot.isFromCache) return;
    for (const record of findOverwrittenRecords(snapshot, coachId, knownEditIds)) {
      knownEditIds.add(record.overwrittenBy[coachId]);
      onConflict({ didWin: false, name: record.name ?? record.displayName });
    }
  }

  /** A denial can arrive without the memberships snapshot that closes the team and purges its data. */
  function handleListenerError({ spec: { teamId }, error }) {
    if (error.code !== 'permission-denied' || !teamId) return;
    // It fails only after sign-out or offline, and reconnecting delivers the snapshot anyway.
    refreshQuery({ ...membershipsSpec, teamId }).catch(() => {});
  }

  /**
   * Validates an edit and resolves once it is stored on the device.
   *
   * label    {action, name}, such as "Edit drill" and the drill's name; omit to fail silently
   * isOwner  whether the coach owns the documents, and so writes them without the server
   */
  async function submitEdit({
    type,
    teamId,
    payload,
    baseEditId = null,
    label = null,
    isOwner = false,
  }) {
    const draft = {
      id: createId(),
      type,
      teamId,
      coachId,
      baseEditId,
      createdAt: Date.now(),
      payload,
    };
    const { data: edit, error } = editSchema.safeParse(draft);
    if (error) throw new UserFacingError(error.issues[0].message);

    knownEditIds.add(edit.id);
    try {
      await outbox.addEntry({ edit, label, isOwner });
    } catch (cause) {
      throw new UserFacingError('Couldn’t save on this device. Free some storage and try again.', {
        cause,
      });
    }
  }

  function requireConnection() {
    if (connectionStore.getState().isOffline) throw new UserFacingError(NO_CONNECTION_MESSAGE);
  }

  /** For actions that need the network and are never queued. */
  async function callServer(name, data) {
    requireConnection();
    return callFunction(functions, name, data);
  }

  async function fetchRecords(spec) {
    requireConnection();
    return (await getDocsFromServer(buildFirestoreQuery(db, spec))).docs.map(toRecord);
  }

  /** Makes Firestore test the connection now; unprompted, it can take a minute to notice a change. */
  async function reconnect() {
    await Promise.all([disableNetwork(db), enableNetwork(db)]);
  }

  async function reconnectIfOffline() {
    if (connectionStore.getState().isOffline) await reconnect();
  }

  /** Resolves once the query's listeners are current with the server. */
  async function refreshQuery(spec) {
    await reconnectIfOffline();
    await getDocsFromServer(buildFirestoreQuery(db, spec));
  }

  /** Stops syncing and deletes the stored snapshots. Unsent edits stay in the outbox. */
  async function close() {
    outbox.close();
    liveQueries.closeQueries(() => true);
    await Promise.all([terminate(db), snapshotStore.clear()]);
  }

  liveQueries.retainQuery(membershipsSpec);

  return {
    db,
    membershipsSpec,
    connectionStore,
    liveQueries,
    outbox,
    createId,
    submitEdit,
    callServer,
    fetchRecords,
    refreshQuery,
    reconnect,
    reconnectIfOffline,
    close,
  };
}
