import { db } from './scenario.js';
import { GrpcStatus } from 'firebase-admin/firestore';

const runTransaction = db.runTransaction.bind(db);

/**
 * Commits the next transaction and runs it again, as the SDK does when the response is lost.
 * Awaits `concurrentTask` before the retry.
 */
export function retryAfterNextCommit(concurrentTask) {
  jest.spyOn(db, 'runTransaction').mockImplementationOnce(async (callback, options) => {
    await runTransaction(callback, options);
    await concurrentTask?.();
    return runTransaction(callback, options);
  });
}

/** Aborts the next transaction before its commit, and awaits `concurrentTask` before the retry. */
export function retryAfterNextAbort(concurrentTask) {
  jest.spyOn(db, 'runTransaction').mockImplementationOnce(async (callback, options) => {
    const abortError = Object.assign(new Error('Aborted'), { code: GrpcStatus.ABORTED });
    const runAndAbort = async (transaction) => {
      await callback(transaction);
      throw abortError;
    };
    await expect(runTransaction(runAndAbort, { maxAttempts: 1 })).rejects.toBe(abortError);
    await concurrentTask?.();
    return runTransaction(callback, options);
  });
}

/** Runs the next transaction unchanged, so that a retry set up after this applies to the second. */
export function passThroughNextTransaction() {
  jest.spyOn(db, 'runTransaction').mockImplementationOnce(runTransaction);
}
