import { createSerialQueue } from './serialQueue.js';

const FORMAT_VERSION = 1;

/** Returns null for a row that is corrupt, deleted or of another format version. */
function parseEntry([key, text]) {
  try {
    const entry = JSON.parse(text);
    return entry?.formatVersion === FORMAT_VERSION ? entry : null;
  } catch (error) {
    console.warn(`Outbox row is not valid JSON: key=${key}`, error);
    return null;
  }
}

/**
 * One coach's outbox entries in AsyncStorage. Each entry has its own key, so two browser tabs
 * cannot erase each other's. Writes complete in the order of their calls.
 */
export function createOutboxRows(storage, coachId) {
  const keyPrefix = `outbox/${coachId}/`;
  const enqueue = createSerialQueue();
  const getKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));

  return {
    async loadEntries() {
      const rows = await storage.multiGet(await getKeys());
      return rows
        .map(parseEntry)
        .filter(Boolean)
        .sort((a, b) => a.sequence - b.sequence);
    },
    saveEntry(entry) {
      const text = JSON.stringify({ formatVersion: FORMAT_VERSION, ...entry });
      return enqueue(() => storage.setItem(keyPrefix + entry.edit.id, text));
    },
    removeEntry: (editId) => enqueue(() => storage.removeItem(keyPrefix + editId)),
    clear: () => enqueue(async () => storage.multiRemove(await getKeys())),
  };
}
