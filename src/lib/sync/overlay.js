import { buildEditWrites } from 'arcbook-functions/domain/edits/edit.js';
import { resolveUpdateFields } from 'arcbook-functions/domain/edits/writes.js';
import { toPlainFields } from 'arcbook-functions/domain/records.js';
import { matchesQuery } from './queries.js';

/** Returns the record after `write`. A write that the record already reflects changes nothing. */
function applyWrite(record, write) {
  if (write.operation === 'create') {
    return record ?? { ...toPlainFields(write.data), id: write.id, isPending: true };
  }
  const editId = write.data?.editId;
  if (!record || (editId && editId === record.editId)) return record;

  const fields = resolveUpdateFields(write, {
    increment: (amount, field) => record[field] + amount,
    union: (value, field) => [...new Set([...record[field], value])],
  });
  return { ...record, ...toPlainFields(fields), isPending: true };
}

export function getCollectionWrites(edit, collection) {
  return buildEditWrites(edit).filter((write) => write.collection === collection);
}

/** Returns the edits of the outbox `entries` that will change `collection`. */
export function selectPendingEdits(entries, collection) {
  return entries
    .filter(({ edit, refusal }) => !refusal && getCollectionWrites(edit, collection).length > 0)
    .map(({ edit }) => edit);
}

/** Returns a query's `records` as they will be after `edits`. Changed ones have `isPending`. */
export function applyPendingEdits(records, spec, edits) {
  const writes = edits.flatMap((edit) => getCollectionWrites(edit, spec.collection));
  if (writes.length === 0) return records;

  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const write of writes) {
    const record = applyWrite(recordsById.get(write.id), write);
    if (record) recordsById.set(write.id, record);
  }
  return [...recordsById.values()].filter((record) => matchesQuery(record, spec));
}
