import { toRecord } from '../domain/records.js';

// All results of one workout can contend for the same target; the SDK default is 5 attempts.
const MAX_TRANSACTION_ATTEMPTS = 15;

/** Runs `callback(context)` in a transaction, where context is {db, transaction}. */
export function runInTransaction(db, callback) {
  return db.runTransaction((transaction) => callback({ db, transaction }), {
    maxAttempts: MAX_TRANSACTION_ATTEMPTS,
  });
}

/**
 * Reads `keys`, each {collection, id}, in one round trip.
 * Returns one record per key, in order, with null for a missing document.
 */
export async function readRecordsByKey({ db, transaction }, keys) {
  if (keys.length === 0) return [];
  const references = keys.map(({ collection, id }) => db.collection(collection).doc(id));
  return (await transaction.getAll(...references)).map(toRecord);
}

export function readRecords(context, collection, ids) {
  const keys = ids.map((id) => ({ collection, id }));
  return readRecordsByKey(context, keys);
}

export async function readRecord(context, collection, id) {
  const [record] = await readRecords(context, collection, [id]);
  return record;
}

/** Reads outside the transaction, so the document can change before the commit. */
export async function readRecordWithoutLock({ db }, collection, id) {
  return toRecord(await db.collection(collection).doc(id).get());
}

export async function queryRecords({ transaction }, query) {
  return (await transaction.get(query)).docs.map(toRecord);
}

export function setRecord({ db, transaction }, collection, id, data) {
  transaction.set(db.collection(collection).doc(id), data);
}

export function updateRecord({ db, transaction }, collection, id, data) {
  transaction.update(db.collection(collection).doc(id), data);
}

export function deleteRecord({ db, transaction }, collection, id) {
  transaction.delete(db.collection(collection).doc(id));
}
