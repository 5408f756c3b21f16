import { createStore } from 'zustand/vanilla';
import { UserFacingError } from '../errors.js';

const FORMAT_VERSION = 1;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * A durable first-in, first-out queue of one coach's edits. `store` holds {entries}, each
 * {formatVersion, sequence, edit, label, isOwner, refusal}. A refused entry stays, with the
 * server's reason in `refusal`, until it is dismissed; one without a `label` is dropped instead.
 *
 * storage    AsyncStorage. Each entry has its own key, so two browser tabs cannot erase each other's
 * sendEntry  resolves once the edit is committed; throws UserFacingError if it is refused
 */
export async function openOutbox({ storage, coachId, sendEntry }) {
  const keyPrefix = `outbox/${coachId}/`;
  const getStoredKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const sortEntries = (entries) => entries.sort((a, b) => a.sequence - b.sequence);

  const storedPairs = await storage.multiGet(await getStoredKeys());
  const storedEntries = sortEntries(storedPairs.map(([, text]) => JSON.parse(text)));
  const store = createStore(() => ({ entries: storedEntries }));

  let lastSequence = storedEntries.at(-1)?.sequence ?? 0;
  let retryDelay = FIRST_RETRY_DELAY_MS;
  let retryTimer = null;
  let isSending = false;
  let isClosed = false;

  const getOtherEntries = (editId) =>
    store.getState().entries.filter(({ edit }) => edit.id !== editId);
  const getNextEntry = () => store.getState().entries.find((entry) => !entry.refusal);

  async function saveEntry(entry) {
    await storage.setItem(keyPrefix + entry.edit.id, JSON.stringify(entry));
    store.setState({ entries: sortEntries([...getOtherEntries(entry.edit.id), entry]) });
  }

  async function removeEntry(editId) {
    await storage.removeItem(keyPrefix + editId);
    store.setState({ entries: getOtherEntries(editId) });
  }

  async function processEntry(entry) {
    try {
      await sendEntry(entry);
    } catch (error) {
      if (isClosed || !(error instanceof UserFacingError)) throw error;
      if (entry.label) return saveEntry({ ...entry, refusal: error.message });
    }
    return removeEntry(entry.edit.id);
  }

  async function sendEntries() {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    try {
      while (!isClosed && getNextEntry()) await processEntry(getNextEntry());
    } catch {
      if (!isClosed) retryTimer = setTimeout(sendEntries, retryDelay);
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
    await saveEntry({
      formatVersion: FORMAT_VERSION,
      sequence: lastSequence,
      edit,
      label,
      isOwner,
      refusal: null,
    });
    flush();
  }

  function close() {
    isClosed = true;
    clearTimeout(retryTimer);
  }

  async function clear() {
    await storage.multiRemove(await getStoredKeys());
  }

  return { store, addEntry, removeEntry, flush, close, clear };
}
