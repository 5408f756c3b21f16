export function isTimestamp(value) {
  return typeof value?.toMillis === 'function';
}

function toPlainValue(value) {
  if (isTimestamp(value)) return Math.floor(value.toMillis());
  return value instanceof Date ? value.getTime() : value;
}

/** Converts each top-level Timestamp or Date in `data` to epoch milliseconds. */
export function toPlainFields(data) {
  return Object.fromEntries(Object.entries(data).map(([key, value]) => [key, toPlainValue(value)]));
}

/**
 * Converts a document snapshot of either Firestore SDK to a record: a JSON-safe object with the
 * document's `id` and its times in epoch milliseconds. Returns null for a missing document.
 */
export function toRecord(snapshot) {
  const data = snapshot.data();
  return data ? { ...toPlainFields(data), id: snapshot.id } : null;
}
