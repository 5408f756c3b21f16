import { createLiveQueries } from '../../src/lib/sync/liveQueries.js';
import { getQueryKey } from '../../src/lib/sync/queries.js';
import { createSnapshotStore } from '../../src/lib/sync/snapshotStore.js';
import { createMemoryStorage } from './support/memoryStorage.js';

const SPEC = { collection: 'drills', teamId: 'varsity' };
const RECORDS = [{ id: 'drill-1' }, { id: 'drill-2' }];
const RELEASE_DELAY_MS = 5 * 60 * 1000;

let listeners;
let snapshotStore;
let liveQueries;
let onError;

function listen(spec, onRecords, onError) {
  const unsubscribe = jest.fn();
  listeners.push({ onRecords, onError, unsubscribe });
  return unsubscribe;
}

async function retainQuery(spec = SPEC) {
  const release = liveQueries.retainQuery(spec);
  await jest.advanceTimersByTimeAsync(0);
  return release;
}

const getState = (spec = SPEC) => liveQueries.store.getState()[getQueryKey(spec)];
const storeRecords = (records) => snapshotStore.saveRecords(getQueryKey(SPEC), 'varsity', records);
const loadStoredRecords = () => snapshotStore.loadRecords(getQueryKey(SPEC));

jest.useFakeTimers();
beforeEach(() => {
  listeners = [];
  snapshotStore = createSnapshotStore({ storage: createMemoryStorage(), coachId: 'dana' });
  onError = jest.fn();
  liveQueries = createLiveQueries({ listen, snapshotStore, onSnapshot: () => {}, onError });
});

describe('snapshots', () => {
  test('a server snapshot replaces the stored one', async () => {
    await storeRecords([{ id: 'outdated' }]);
    await retainQuery();
    listeners[0].onRecords(RECORDS, { isFromCache: false });
    expect(getState()).toEqual({ records: RECORDS });
    expect(await loadStoredRecords()).toEqual(RECORDS);
  });

  test('a server snapshot that equals the stored one leaves the state unchanged', async () => {
    await storeRecords(RECORDS);
    await retainQuery();
    const storedState = getState();
    listeners[0].onRecords(RECORDS, { isFromCache: false });
    expect(getState()).toBe(storedState);
  });

  test('a server snapshot replaces only the records that differ', async () => {
    await storeRecords(RECORDS);
    await retainQuery();
    const [storedRecord] = getState().records;
    const renamedRecord = { ...RECORDS[1], name: 'Elbows' };
    listeners[0].onRecords([RECORDS[0], renamedRecord], { isFromCache: false });
    expect(getState().records[0]).toBe(storedRecord);
    expect(getState().records[1]).toBe(renamedRecord);
  });

  test('a listener error is reported with its spec', async () => {
    const error = new Error('Permission denied');
    await retainQuery();
    listeners[0].onError(error);
    expect(onError).toHaveBeenCalledWith({ spec: SPEC, error });
  });

  test('a cache snapshot does not replace the stored one', async () => {
    await storeRecords(RECORDS);
    await retainQuery();
    listeners[0].onRecords([], { isFromCache: true });
    expect(getState()).toEqual({ records: RECORDS });
    expect(await loadStoredRecords()).toEqual(RECORDS);
  });

  test('a cache snapshot alone leaves the query unanswered', async () => {
    await retainQuery();
    listeners[0].onRecords(RECORDS, { isFromCache: true });
    expect(getState()).toBeUndefined();
    expect(await loadStoredRecords()).toBeNull();
  });

  test.each([
    ['opens from its team’s loaded list', 'varsity', { records: [RECORDS[1]] }],
    ['does not open from another team’s list', 'junior', undefined],
  ])('a document %s', async (_description, teamId, expectedState) => {
    await storeRecords(RECORDS);
    await retainQuery();
    const documentSpec = { collection: 'drills', teamId, id: 'drill-2' };
    await retainQuery(documentSpec);
    expect(getState(documentSpec)).toEqual(expectedState);
  });
});

describe('listeners', () => {
  test('equal specs share one listener', async () => {
    await Promise.all([retainQuery(), retainQuery({ ...SPEC })]);
    expect(listeners).toHaveLength(1);
  });

  test('a listener stays open while one subscriber remains', async () => {
    const [release] = await Promise.all([retainQuery(), retainQuery()]);
    release();
    jest.advanceTimersByTime(RELEASE_DELAY_MS);
    expect(listeners[0].unsubscribe).not.toHaveBeenCalled();
  });

  test('a listener closes five minutes after its last release', async () => {
    const release = await retainQuery();
    release();
    jest.advanceTimersByTime(RELEASE_DELAY_MS - 1);
    expect(listeners[0].unsubscribe).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(listeners[0].unsubscribe).toHaveBeenCalledTimes(1);
  });

  test('retaining a released query reuses its listener', async () => {
    const release = await retainQuery();
    release();
    await retainQuery();
    jest.advanceTimersByTime(RELEASE_DELAY_MS);
    expect(listeners).toHaveLength(1);
    expect(listeners[0].unsubscribe).not.toHaveBeenCalled();
  });

  test('a query closed while its stored snapshot loads never opens', async () => {
    await storeRecords(RECORDS);
    const opening = retainQuery();
    liveQueries.closeQueries(() => true);
    await opening;
    expect(listeners).toEqual([]);
    expect(getState()).toBeUndefined();
  });

  test('closeQueries drops only the matching queries and their records', async () => {
    await storeRecords(RECORDS);
    await retainQuery();
    await retainQuery({ ...SPEC, teamId: 'junior' });
    liveQueries.closeQueries(({ teamId }) => teamId === 'varsity');
    expect(getState()).toBeUndefined();
    expect(listeners.map(({ unsubscribe }) => unsubscribe.mock.calls.length)).toEqual([1, 0]);
  });
});

describe('errors', () => {
  const error = { code: 'permission-denied' };

  test('an error replaces the records', async () => {
    await storeRecords(RECORDS);
    await retainQuery();
    listeners[0].onError(error);
    expect(getState()).toEqual({ error });
  });

  test('retryFailedQueries restarts only the failed listeners', async () => {
    await retainQuery();
    await retainQuery({ ...SPEC, collection: 'workouts' });
    listeners[0].onError(error);
    liveQueries.retryFailedQueries();
    expect(listeners).toHaveLength(3);
    listeners[2].onRecords(RECORDS, { isFromCache: false });
    expect(getState()).toEqual({ records: RECORDS });
  });

  test('a query that failed after its release restarts when retained again', async () => {
    const release = await retainQuery();
    release();
    listeners[0].onError(error);
    await retainQuery();
    expect(listeners).toHaveLength(2);
    expect(getState()).toBeUndefined();
  });
});
