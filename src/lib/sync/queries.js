import { isInRange } from 'arcbook-functions/domain/days.js';
import { toRecord } from 'arcbook-functions/domain/records.js';
import { collection, doc, limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';

/**
 * A query spec is JSON-safe data that names a document or a query.
 *
 * collection  collection name
 * teamId      the team that the data belongs to; filters a query, and scopes the stored snapshot
 * id          selects one document
 * equals      field -> value
 * oneOf       field -> allowed values
 * range       {field, start, end} in epoch milliseconds, end exclusive
 * newest      {field, count}: the `count` documents with the highest `field`
 */

export function getQueryKey(spec) {
  return JSON.stringify(spec);
}

function getEqualityFilters({ teamId, equals }) {
  return Object.entries(teamId ? { teamId, ...equals } : { ...equals });
}

export function buildFirestoreQuery(db, spec) {
  const { oneOf = {}, range, newest } = spec;
  const constraints = [
    ...getEqualityFilters(spec).map(([field, value]) => where(field, '==', value)),
    ...Object.entries(oneOf).map(([field, values]) => where(field, 'in', values)),
  ];
  if (range) {
    constraints.push(where(range.field, '>=', new Date(range.start)));
    constraints.push(where(range.field, '<', new Date(range.end)));
  }
  if (newest) constraints.push(orderBy(newest.field, 'desc'), limit(newest.count));
  return query(collection(db, spec.collection), ...constraints);
}

export function matchesQuery(record, spec) {
  const { id, oneOf = {}, range } = spec;
  if (id) return record.id === id;
  return (
    getEqualityFilters(spec).every(([field, value]) => record[field] === value) &&
    Object.entries(oneOf).every(([field, values]) => values.includes(record[field])) &&
    (!range || isInRange(record[range.field], range))
  );
}

/** Leaves out another team's document, whose stored copy would outlive a purge of that team. */
function getDocumentRecords(snapshot, { teamId }) {
  const record = toRecord(snapshot);
  const isOtherTeam = teamId && record?.teamId && record.teamId !== teamId;
  return record && !isOtherTeam ? [record] : [];
}

/**
 * Calls `onRecords(records, {isFromCache})` for each snapshot, and returns the unsubscribe
 * function. A query's unchanged records keep their identity between calls. A snapshot with writes
 * that the server has not confirmed is skipped, since the outbox overlay already shows them.
 */
export function listenToQuery(db, spec, onRecords, onError) {
  const options = { includeMetadataChanges: true };
  function emitRecords(records, { fromCache, hasPendingWrites }) {
    if (!hasPendingWrites) onRecords(records, { isFromCache: fromCache });
  }

  if (spec.id) {
    const handleDocument = (snapshot) =>
      emitRecords(getDocumentRecords(snapshot, spec), snapshot.metadata);
    return onSnapshot(doc(db, spec.collection, spec.id), options, handleDocument, onError);
  }

  let records = [];
  function handleQuery(snapshot) {
    const changes = snapshot.docChanges();
    if (changes.length > 0) {
      const recordsById = new Map(records.map((record) => [record.id, record]));
      for (const change of changes) recordsById.set(change.doc.id, toRecord(change.doc));
      records = snapshot.docs.map(({ id }) => recordsById.get(id));
    }
    emitRecords(records, snapshot.metadata);
  }
  return onSnapshot(buildFirestoreQuery(db, spec), options, handleQuery, onError);
}
