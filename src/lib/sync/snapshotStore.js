const INDEX_KEY = 'index';
const MAX_TOTAL_LENGTH = 16_000_000;

/**
 * Keeps the last server snapshot of each query for one coach, evicting the least recently saved
 * past `maxTotalLength` characters. It is only a cache, so a storage failure is logged, not thrown.
 */
export function createSnapshotStore({ storage, coachId, maxTotalLength = MAX_TOTAL_LENGTH }) {
  /** [{key, teamId, length}], least recently saved first. */
  let entries = [];
  let lastOperation = Promise.resolve();
  const unsavedRecords = new Map();

  /** Runs operations one at a time, so the index always matches the stored rows. */
  function enqueue(operation) {
    lastOperation = lastOperation.then(operation).catch((error) => {
      console.warn('Snapshot storage operation failed', error);
      return null;
    });
    return lastOperation;
  }

  async function replaceEntries(nextEntries) {
    const nextKeys = new Set(nextEntries.map(({ key }) => key));
    for (const { key } of entries) {
      if (!nextKeys.has(key)) await storage.removeItem(key);
    }
    entries = nextEntries;
    await storage.setItem(INDEX_KEY, JSON.stringify({ coachId, entries }));
  }

  async function writeSnapshot(key, teamId) {
    const text = JSON.stringify(unsavedRecords.get(key));
    unsavedRecords.delete(key);

    const otherEntries = entries.filter((entry) => entry.key !== key);
    let totalLength = otherEntries.reduce((sum, entry) => sum + entry.length, text.length);
    while (totalLength > maxTotalLength && otherEntries.length > 0) {
      totalLength -= otherEntries.shift().length;
    }
    await replaceEntries([...otherEntries, { key, teamId, length: text.length }]);
    await storage.setItem(key, text);
  }

  enqueue(async () => {
    const index = JSON.parse((await storage.getItem(INDEX_KEY)) ?? 'null');
    if (index?.coachId === coachId) entries = index.entries;
    else await storage.clear();
  });

  return {
    /** Resolves to the stored records, or null. */
    loadRecords: (key) => enqueue(async () => JSON.parse((await storage.getItem(key)) ?? 'null')),

    /** Saves of one key that are waiting together are written once, with the latest records. */
    saveRecords(key, teamId, records) {
      const isQueued = unsavedRecords.has(key);
      unsavedRecords.set(key, records);
      return isQueued ? lastOperation : enqueue(() => writeSnapshot(key, teamId));
    },

    purgeOtherTeams: (teamIds) =>
      enqueue(() =>
        replaceEntries(entries.filter(({ teamId }) => !teamId || teamIds.includes(teamId))),
      ),

    clear: () =>
      enqueue(() => {
        entries = [];
        return storage.clear();
      }),
  };
}
