import { openOutbox } from '../../../src/lib/sync/outbox.js';
import { createMemoryStorage } from './memoryStorage.js';

export const rejectAsOffline = () => Promise.reject(new Error('Client is offline'));

export function buildEntry(editId, label = { action: 'Edit drill', name: 'Elbow jumpers' }) {
  return { edit: { id: editId }, label, isOwner: true };
}

/** Requires Jest's fake timers. `send` is the implementation of the `sendEntry` mock. */
export async function openTestOutbox({
  storage = createMemoryStorage(),
  coachId = 'dana',
  send = async () => {},
} = {}) {
  const sendEntry = jest.fn(send);
  const outbox = await openOutbox({ storage, coachId, sendEntry });
  return {
    outbox,
    storage,
    sendEntry,
    getSentIds: () => sendEntry.mock.calls.map(([{ edit }]) => edit.id),
    getEntries: () => outbox.store.getState().entries,
    async addEntries(...editIds) {
      for (const editId of editIds) await outbox.addEntry(buildEntry(editId));
      await jest.advanceTimersByTimeAsync(0);
    },
    async flushEntries() {
      outbox.flush();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
