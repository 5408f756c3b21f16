import { clear, del, get, set } from 'idb-keyval';

// IndexedDB has its own quota, so snapshots cannot fill the localStorage that holds the outbox.
export const snapshotStorage = { getItem: get, setItem: set, removeItem: del, clear };
