import { createSerialQueue } from './serialQueue.js';

const INDEX_KEY = 'index';
const MAX_TOTAL_LENGTH = 16_000_000;

function logFailure(error) {
  console.warn('Snapshot storage operation failed', error);
  return null;
}

/**
 * Keeps the last server snapshot of each query for one coach, evicting the least recently saved
 * past `maxTotalLength` characters. It is only a cache, so a storage failure is logged, not thrown.
 */
export function createSnapshotStore({ storage, coachId, maxTotalLength = MAX_TOTAL_LENGTH }) {
  /** [{key, teamId, length}], least recently saved first. Null until `loadEntries` succeeds. */
  let entries = null;
  const unsavedRecords = new Map();
  const enqueue = createSerialQueue();

  const readRow = async (key) => JSON.parse((await storage.getItem(key)) ?? 'null');

  /** Wipes the storage unless its index is readable and belongs to `coachId`. */
  async function loadEntries() {
    const index = await readRow(INDEX_KEY).catch(logFailure);
    if (index?.coachId === coachId) return index.entries;
    await storage.clear();
    return [];
  }

  /** Runs operations one at a time, and only on storage that holds no other coach's rows. */
  function runOperation(operation) {
    return enqueue(async () => {
      entries ??= await loadEntries();
      return operation();
    }).catch(logFailure);
  }

  /** Another browser tab can have changed the index, so it is read again first. */
  function runIndexOperation(operation) {
    return runOperation(async () => {
      entries = await loadEntries();
      return operation();
    });
  }

  async function replaceEntries(nextEntries) {
    const nextKeys = new Set(nextEntries.map(({ key }) => key));
    for (const { key } of entries) {
      if (!nextKeys.has(key)) await storage.removeItem(key);
    }
    entries = nextEntries;
    await storage.setItem(INDEX_KEY, JSON.stringify({ coachId, entries }));
  }

  async function writeSnapshot(key, teamId, records) {
    const text = JSON.stringify(records);
    const otherEntries = entries.filter((entry) => entry.key !== key);
    if (text.length > maxTotalLength) {
      await replaceEntries(otherEntries);
      return;
    }

    let totalLength = otherEntries.reduce((sum, entry) => sum + entry.length, text.length);
    while (totalLength > maxTotalLength) totalLength -= otherEntries.shift().length;
    await replaceEntries([...otherEntries, { key, teamId, length: text.length }]);
    await storage.setItem(key, text);
  }

  return {
    /** Resolves to the stored records, or null. */
    loadRecords: (key) => runOperation(() => readRow(key)),

    /** Saves of one key that are waiting together are written once, with the latest records. */
    saveRecords(key, teamId, records) {
      unsavedRecords.set(key, records);
      return runIndexOperation(async () => {
        if (unsavedRecords.get(key) !== records) return;
        unsavedRecords.delete(key);
        await writeSnapshot(key, teamId, records);
      });
    },

    /** Replaces the stored records, if there are any, with `update(records)`. */
    updateRecords: (key, teamId, update) =>
      runIndexOperation(async () => {
        const records = await readRow(key);
        if (records) await writeSnapshot(key, teamId, update(records));
      }),

    async listKeys(teamId) {
      const storedEntries = (await runIndexOperation(() => entries)) ?? [];
      return storedEntries.filter((entry) => entry.teamId === teamId).map(({ key }) => key);
    },

    purgeOtherTeams: (teamIds) =>
      runIndexOperation(() =>
        replaceEntries(entries.filter(({ teamId }) => !teamId || teamIds.includes(teamId))),
      ),

    clear: () =>
      runOperation(async () => {
        await storage.clear();
        entries = [];
      }),
  };
}
