/**
 * A write is {operation, collection, id, data, increments, unions, isOptional}.
 *
 * operation   'create' (document must not exist), 'update' (must exist), 'set' or 'delete'
 * increments  for an update: field -> amount to add
 * unions      for an update: array field -> value to add if absent
 * isOptional  for an update: the server skips it when the document is missing
 */

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

/** Returns an update's fields. `increment` and `union` are called with (value, fieldName). */
export function resolveUpdateFields({ data, increments = {}, unions = {} }, { increment, union }) {
  return { ...data, ...mapValues(increments, increment), ...mapValues(unions, union) };
}

/**
 * Adds `writes` to a write batch or transaction of either Firestore SDK.
 * `sdk` is {getReference(collection, id), increment(amount), union(value)}.
 */
export function addWrites(batch, writes, sdk) {
  for (const write of writes) {
    const reference = sdk.getReference(write.collection, write.id);
    if (write.operation === 'delete') batch.delete(reference);
    else if (write.operation === 'update') batch.update(reference, resolveUpdateFields(write, sdk));
    else batch.set(reference, write.data);
  }
}

/** Returns the fields that record which edit last wrote a document and which one it replaced. */
export function getRevisionFields(edit) {
  return { editId: edit.id, baseEditId: edit.baseEditId, editedBy: edit.coachId };
}

/** Builds an update that takes part in conflict detection. */
export function buildRevision(edit, collection, id, fields) {
  return { operation: 'update', collection, id, data: { ...fields, ...getRevisionFields(edit) } };
}
