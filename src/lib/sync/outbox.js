import { createStore } from 'zustand/vanilla';
import { UserFacingError } from '../errors.js';
import { createOutboxRows } from './outboxRows.js';

const FIRST_RETRY_DELAY_MS = 1000;
const STALLED_RETRY_DELAY_MS = 4000;
const MAX_RETRY_DELAY_MS = 30_000;

/** An outdated row is sent again after a restart, and its receipt keeps it from applying twice. */
function logOutdatedRow(error) {
  console.warn('Outbox row update failed', error);
}

/**
 * A durable first-in, first-out queue of one coach's edits. `store` holds {entries}, each
 * {sequence, edit, label, isOwner, refusal}. A refused entry stays, with the server's reason in
 * `refusal`, until it is dismissed; one without a `label` is dropped instead.
 * `isStalled` in the store is true from the third failure in a row until the next success.
 *
 * storage    AsyncStorage
 * sendEntry  resolves once the edit is committed; throws UserFacingError if it is refused
 */
export async function openOutbox({ storage, coachId, sendEntry }) {
  const rows = createOutboxRows(storage, coachId);
  const storedEntries = await rows.loadEntries();
  const store = createStore(() => ({ entries: storedEntries, isStalled: false }));

  let lastSequence = storedEntries.at(-1)?.sequence ?? 0;
  let retryDelay = FIRST_RETRY_DELAY_MS;
  let retryTimer = null;
  let isSending = false;
  let isClosed = false;

  const getEntries = () => store.getState().entries;
  const getNextEntry = () => getEntries().find((entry) => !entry.refusal);

  async function removeEntry(editId) {
    await rows.removeEntry(editId).catch(logOutdatedRow);
    store.setState({ entries: getEntries().filter(({ edit }) => edit.id !== editId) });
  }

  async function markRefused(entry, refusal) {
    const refusedEntry = { ...entry, refusal };
    await rows.saveEntry(refusedEntry).catch(logOutdatedRow);
    store.setState({
      entries: getEntries().map((other) => (other === entry ? refusedEntry : other)),
    });
  }

  async function processEntry(entry) {
    try {
      await sendEntry(entry);
    } catch (error) {
      if (isClosed || !(error instanceof UserFacingError)) throw error;
      const isCleared = !getEntries().includes(entry);
      if (entry.label && !isCleared) return markRefused(entry, error.message);
    }
    return removeEntry(entry.edit.id);
  }

  async function sendEntries() {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    try {
      while (!isClosed && getNextEntry()) {
        await processEntry(getNextEntry());
        retryDelay = FIRST_RETRY_DELAY_MS;
        store.setState({ isStalled: false });
      }
    } catch {
      if (!isClosed) retryTimer = setTimeout(sendEntries, retryDelay);
      if (retryDelay >= STALLED_RETRY_DELAY_MS) store.setState({ isStalled: true });
      retryDelay = Math.min(retryDelay * 2, MAX_RETRY_DELAY_MS);
    } finally {
      isSending = false;
    }
  }

  /** Sends now instead of waiting for the retry delay. */
  function flush() {
    retryDelay = FIRST_RETRY_DELAY_MS;
    sendEntries();
  }

  /** Resolves once the entry is stored on the device. */
  async function addEntry({ edit, label, isOwner }) {
    lastSequence = Math.max(lastSequence + 1, Date.now());
    const entry = { sequence: lastSequence, edit, label, isOwner, refusal: null };
    await rows.saveEntry(entry);
    store.setState({ entries: [...getEntries(), entry] });
    // Sending starts in a later task, so that the screen shows the edit first.
    setTimeout(flush);
  }

  function close() {
    isClosed = true;
    clearTimeout(retryTimer);
  }

  /** Discards every entry. One that is already being sent may still be committed. */
  async function clear() {
    store.setState({ entries: [] });
    await rows.clear();
  }

  return { store, addEntry, removeEntry, flush, close, clear };
}
