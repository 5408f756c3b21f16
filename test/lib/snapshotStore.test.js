import { createSnapshotStore } from '../../src/lib/sync/snapshotStore.js';
import { createMemoryStorage } from './support/memoryStorage.js';

const RECORDS = [{ id: 'drill-1', name: 'Elbow jumpers' }];
const SNAPSHOT_CAPACITY = 3;

let storage;
let store;

function openStore(coachId = 'dana') {
  const maxTotalLength = SNAPSHOT_CAPACITY * JSON.stringify(RECORDS).length;
  return createSnapshotStore({ storage, coachId, maxTotalLength });
}

async function saveSnapshots(...keys) {
  for (const key of keys) await store.saveRecords(key, 'varsity', RECORDS);
}

const getStoredKeys = () => [...storage.rows.keys()].filter((key) => key !== 'index').sort();

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  storage = createMemoryStorage();
  store = openStore();
});
afterEach(() => jest.restoreAllMocks());

describe('saving', () => {
  test('a snapshot survives a restart', async () => {
    await saveSnapshots('drills');
    expect(await openStore().loadRecords('drills')).toEqual(RECORDS);
  });

  test('an empty snapshot differs from a missing one', async () => {
    await store.saveRecords('drills', 'varsity', []);
    expect(await store.loadRecords('drills')).toEqual([]);
    expect(await store.loadRecords('workouts')).toBeNull();
  });

  test('a burst of saves writes only the latest records', async () => {
    const setItem = jest.spyOn(storage, 'setItem');
    await Promise.all([1, 2, 3].map((id) => store.saveRecords('drills', 'varsity', [{ id }])));
    const writes = setItem.mock.calls.filter(([key]) => key === 'drills');
    expect(writes).toEqual([['drills', '[{"id":3}]']]);
  });
});

describe('size bound', () => {
  test('evicts the least recently saved snapshot', async () => {
    await saveSnapshots('a', 'b', 'c', 'a', 'd');
    expect(getStoredKeys()).toEqual(['a', 'c', 'd']);
  });

  test('counts the snapshots saved before a restart', async () => {
    await saveSnapshots('a', 'b', 'c');
    store = openStore();
    await saveSnapshots('d');
    expect(getStoredKeys()).toEqual(['b', 'c', 'd']);
  });

  test('a snapshot over the bound is dropped and evicts no other', async () => {
    await saveSnapshots('a', 'b');
    await store.saveRecords('b', 'varsity', Array(SNAPSHOT_CAPACITY + 1).fill(RECORDS[0]));
    expect(getStoredKeys()).toEqual(['a']);
  });
});

describe('storage failures', () => {
  test('a failed read resolves to null', async () => {
    await saveSnapshots('drills');
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));
    expect(await store.loadRecords('drills')).toBeNull();
  });

  test('a failed save is logged, and later saves work', async () => {
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));
    await saveSnapshots('a', 'b');
    expect(console.warn).toHaveBeenCalledTimes(1);
    expect(await store.loadRecords('b')).toEqual(RECORDS);
  });
});

describe('deletion', () => {
  test('purgeOtherTeams keeps the listed teams and the data of no team', async () => {
    await store.saveRecords('profile', undefined, RECORDS);
    await store.saveRecords('junior-drills', 'junior', RECORDS);
    await saveSnapshots('varsity-drills');
    await store.purgeOtherTeams(['varsity']);
    expect(getStoredKeys()).toEqual(['profile', 'varsity-drills']);
  });

  test('purgeOtherTeams deletes what another browser tab saved', async () => {
    await saveSnapshots('varsity-drills');
    await openStore().saveRecords('junior-drills', 'junior', RECORDS);
    await store.purgeOtherTeams(['varsity']);
    expect(getStoredKeys()).toEqual(['varsity-drills']);
  });

  test('clear also deletes a save that was still waiting', async () => {
    store.saveRecords('drills', 'varsity', RECORDS);
    await store.clear();
    expect(storage.rows.size).toBe(0);
  });

  test('another coach’s snapshots are wiped before the first read', async () => {
    await saveSnapshots('drills');
    expect(await openStore('luis').loadRecords('drills')).toBeNull();
    expect(getStoredKeys()).toEqual([]);
  });

  test('snapshots with a corrupt index are wiped before the first read', async () => {
    await saveSnapshots('drills');
    storage.rows.set('index', '{"coachId":"da');
    expect(await openStore('luis').loadRecords('drills')).toBeNull();
    expect(getStoredKeys()).toEqual([]);
  });

  test('another coach’s snapshots are not served when the wipe fails', async () => {
    await saveSnapshots('drills');
    jest.spyOn(storage, 'clear').mockRejectedValue(new Error('I/O error'));
    expect(await openStore('luis').loadRecords('drills')).toBeNull();
  });

  test('a failed wipe is retried before the next save', async () => {
    await saveSnapshots('drills');
    jest.spyOn(storage, 'clear').mockRejectedValueOnce(new Error('I/O error'));
    store = openStore('luis');
    await store.loadRecords('workouts');
    await saveSnapshots('workouts');
    expect(getStoredKeys()).toEqual(['workouts']);
  });
});
