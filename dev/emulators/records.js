import { toRecord } from 'arcbook-functions/domain/records.js';
import { db } from './admin.js';

export async function getRecord(collection, id) {
  return toRecord(await db.collection(collection).doc(id).get());
}

export async function getRecords(query) {
  return (await query.get()).docs.map(toRecord);
}
