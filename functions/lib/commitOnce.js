import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../domain/days.js';
import { readRecord, runInTransaction, setRecord } from './firestore.js';

// Longer than any function's timeout. A Firestore TTL policy on `expiresAt` deletes the receipt.
const RECEIPT_LIFETIME_MS = DAY_MS;

/**
 * Like runInTransaction, for a `callback` that would throw or return another value if it saw its
 * own writes. Resolves to the return value of the attempt that was committed.
 *
 * The SDK runs a transaction again when its commit fails with an error such as UNAVAILABLE or
 * DEADLINE_EXCEEDED, even if that commit was applied. A receipt in the same commit identifies that
 * case. Its id is new for each call, so another call still runs `callback`.
 */
export function commitOnce(db, callback) {
  const receiptId = randomUUID();
  const receipt = { expiresAt: new Date(Date.now() + RECEIPT_LIFETIME_MS) };
  let didAttemptCommit = false;
  let response;

  return runInTransaction(db, async (context) => {
    if (didAttemptCommit && (await readRecord(context, 'commitReceipts', receiptId))) {
      return response;
    }
    response = await callback(context);
    setRecord(context, 'commitReceipts', receiptId, receipt);
    didAttemptCommit = true;
    return response;
  });
}
