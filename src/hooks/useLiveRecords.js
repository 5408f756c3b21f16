import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { applyPendingEdits, selectPendingEdits } from '../lib/sync/overlay.js';
import { getQueryKey } from '../lib/sync/queries.js';
import { useIsOffline, useSession } from './useSession.js';

const NO_RECORDS = [];

/** 'unavailable' means offline with nothing stored; 'denied' means refused by the rules. */
const STATUS_PRIORITY = ['denied', 'error', 'unavailable', 'loading'];

/** Returns 'ready' only if every status is. */
export function combineStatuses(...statuses) {
  return STATUS_PRIORITY.find((status) => statuses.includes(status)) ?? 'ready';
}

export function getMissingDataStatus(isOffline) {
  return isOffline ? 'unavailable' : 'loading';
}

function getStatus(queryState, isOffline) {
  if (queryState?.error) return queryState.error.code === 'permission-denied' ? 'denied' : 'error';
  return queryState ? 'ready' : getMissingDataStatus(isOffline);
}

/**
 * Returns {status, records, loadedRecords} over several query specs, without pending edits. Until
 * every query has loaded, `loadedRecords` would give a partial total and `records` is empty.
 */
export function useServerRecords(specs) {
  const { liveQueries } = useSession().sync;
  const isOffline = useIsOffline();
  const serializedSpecs = JSON.stringify(specs);

  useEffect(() => {
    const releaseCallbacks = JSON.parse(serializedSpecs).map(liveQueries.retainQuery);
    return () => releaseCallbacks.forEach((release) => release());
  }, [liveQueries, serializedSpecs]);

  const keys = specs.map(getQueryKey);
  const queryStates = useStore(
    liveQueries.store,
    useShallow((statesByKey) => keys.map((key) => statesByKey[key])),
  );
  const status = combineStatuses(...queryStates.map((state) => getStatus(state, isOffline)));
  const loadedRecords = useMemo(
    () => queryStates.flatMap((state) => state?.records ?? []),
    [queryStates],
  );
  return { status, records: status === 'ready' ? loadedRecords : NO_RECORDS, loadedRecords };
}

/**
 * Returns {status, records} for a query spec, with the outbox's pending edits applied.
 * With `isLocalOnly` the server is not asked, and only pending edits supply records.
 */
export function useLiveRecords(spec, { isLocalOnly = false } = {}) {
  const { outbox } = useSession().sync;
  const { status, records: serverRecords } = useServerRecords(isLocalOnly ? [] : [spec]);
  const edits = useStore(
    outbox.store,
    useShallow(({ entries }) => selectPendingEdits(entries, spec.collection)),
  );
  const serializedSpec = JSON.stringify(spec);
  const records = useMemo(
    () => applyPendingEdits(serverRecords, JSON.parse(serializedSpec), edits),
    [serverRecords, serializedSpec, edits],
  );
  return { status, records };
}
