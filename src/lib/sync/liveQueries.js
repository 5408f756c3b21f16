import { dequal as isEqual } from 'dequal';
import { createStore } from 'zustand/vanilla';
import { getQueryKey } from './queries.js';

// A listener outlives its last screen by this long, so going back and forth costs no reads.
const RELEASE_DELAY_MS = 5 * 60 * 1000;

/** Keeps the identity of each record that equals its previous copy, so nothing recomputes for it. */
function reuseEqualRecords(records, previousRecords = []) {
  const previousById = new Map(previousRecords.map((record) => [record.id, record]));
  return records.map((record) => {
    const previousRecord = previousById.get(record.id);
    return isEqual(record, previousRecord) ? previousRecord : record;
  });
}

/**
 * Shares one listener per query spec. `store` maps each query key to {records} or {error}; the
 * key is absent until the stored snapshot or the server has answered.
 *
 * listen      (spec, onRecords, onError) => unsubscribe
 * onSnapshot  called with {spec, records, previousRecords, isFromCache}
 * onError     called with {spec, error} when an error ends a listener
 */
export function createLiveQueries({ listen, snapshotStore, onSnapshot, onError }) {
  const store = createStore(() => ({}));
  const subscriptions = new Map();

  const getRecords = (key) => store.getState()[key]?.records;

  /** Looks for a single document among the loaded queries, so a listed item opens offline. */
  function findLoadedDocument({ collection, teamId, id }) {
    if (!id) return null;
    const record = [...subscriptions.values()]
      .filter(({ spec }) => spec.collection === collection && spec.teamId === teamId)
      .flatMap(({ key }) => getRecords(key) ?? [])
      .find((candidate) => candidate.id === id);
    return record ? [record] : null;
  }

  function startListener(subscription) {
    const { key, spec } = subscription;
    let savedRecords = null;

    function handleRecords(records, { isFromCache }) {
      const previousRecords = getRecords(key);
      // Firestore's memory cache is empty or partial after a restart, so only server data counts.
      if (!isFromCache && records !== savedRecords) {
        if (!isEqual(records, previousRecords)) {
          store.setState({ [key]: { records: reuseEqualRecords(records, previousRecords) } });
        }
        savedRecords = records;
        snapshotStore.saveRecords(key, spec.teamId, records);
      }
      onSnapshot({ spec, records, previousRecords, isFromCache });
    }

    function handleError(error) {
      store.setState({ [key]: { error } });
      onError({ spec, error });
    }

    subscription.unsubscribe = listen(spec, handleRecords, handleError);
  }

  async function openSubscription(subscription) {
    const { key, spec } = subscription;
    const records = findLoadedDocument(spec) ?? (await snapshotStore.loadRecords(key));
    if (subscriptions.get(key) !== subscription) return;
    if (records) store.setState({ [key]: { records } });
    startListener(subscription);
  }

  function closeSubscription({ key, unsubscribe, releaseTimer }) {
    clearTimeout(releaseTimer);
    unsubscribe?.();
    subscriptions.delete(key);
    store.setState({ [key]: undefined });
  }

  function restartIfFailed(subscription) {
    if (!store.getState()[subscription.key]?.error) return;
    store.setState({ [subscription.key]: undefined });
    startListener(subscription);
  }

  /** Keeps the query live until the returned function is called. */
  function retainQuery(spec) {
    const key = getQueryKey(spec);
    if (!subscriptions.has(key)) {
      subscriptions.set(key, { key, spec, retainCount: 0 });
      openSubscription(subscriptions.get(key));
    }
    const subscription = subscriptions.get(key);
    clearTimeout(subscription.releaseTimer);
    if (subscription.retainCount === 0) restartIfFailed(subscription);
    subscription.retainCount += 1;

    return () => {
      subscription.retainCount -= 1;
      if (subscription.retainCount > 0 || subscriptions.get(key) !== subscription) return;
      const delay = store.getState()[key]?.error ? 0 : RELEASE_DELAY_MS;
      subscription.releaseTimer = setTimeout(() => closeSubscription(subscription), delay);
    };
  }

  /** Restarts the listeners that an error ended. */
  function retryFailedQueries() {
    for (const subscription of subscriptions.values()) restartIfFailed(subscription);
  }

  function closeQueries(shouldClose) {
    for (const subscription of subscriptions.values()) {
      if (shouldClose(subscription.spec)) closeSubscription(subscription);
    }
  }

  const isQueryOpen = (key) => subscriptions.has(key);

  return { store, isQueryOpen, retainQuery, retryFailedQueries, closeQueries };
}
