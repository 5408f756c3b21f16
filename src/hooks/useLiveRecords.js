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

function getStatus(queryState, isOffline) {
  if (queryState?.error) return queryState.error.code === 'permission-denied' ? 'denied' : 'error';
  if (queryState) return 'ready';
  return isOffline ? 'unavailable' : 'loading';
}

/** Returns {status, records} over several query specs, without pending edits. */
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
  // Some of the queries alone would give a partial total, so there are no records until all load.
  const records = useMemo(
    () => (status === 'ready' ? queryStates.flatMap((state) => state.records) : NO_RECORDS),
    [status, queryStates],
  );
  return { status, records };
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
