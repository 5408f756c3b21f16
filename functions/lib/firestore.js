import { toRecord } from '../domain/records.js';

// All results of one workout can contend for the same target; the SDK default is 5 attempts.
const MAX_TRANSACTION_ATTEMPTS = 15;

/** Runs `callback(context)` in a transaction, where context is {db, transaction}. */
export function runInTransaction(db, callback) {
  return db.runTransaction((transaction) => callback({ db, transaction }), {
    maxAttempts: MAX_TRANSACTION_ATTEMPTS,
  });
}

/** Returns one record per id, in order, with null for a missing document. */
export async function readRecords({ db, transaction }, collection, ids) {
  if (ids.length === 0) return [];
  const references = ids.map((id) => db.collection(collection).doc(id));
  return (await transaction.getAll(...references)).map(toRecord);
}

export async function readRecord(context, collection, id) {
  const [record] = await readRecords(context, collection, [id]);
  return record;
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
