import { randomUUID } from 'node:crypto';
import { buildReceiptWrite } from '../domain/edits/receipt.js';
import { readRecord, runInTransaction, setRecord } from './firestore.js';

/**
 * Like runInTransaction, for a `callback` that would refuse the request if it saw its own writes.
 *
 * The SDK runs a transaction again when its commit fails with an error such as UNAVAILABLE or
 * DEADLINE_EXCEEDED, even if that commit was applied. A receipt in the same commit identifies that
 * case. Its id is new for each call, so a second request is still refused.
 */
export function commitOnce(db, caller, callback) {
  const receipt = buildReceiptWrite(
    { id: randomUUID(), coachId: caller.id },
    { didOverwrite: false, now: Date.now() },
  );
  let response;

  return runInTransaction(db, async (context) => {
    if (await readRecord(context, receipt.collection, receipt.id)) return response;
    response = await callback(context);
    setRecord(context, receipt.collection, receipt.id, receipt.data);
    return response;
  });
}
