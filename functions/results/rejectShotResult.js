import * as logger from 'firebase-functions/logger';
import { commitOnce } from '../lib/commitOnce.js';
import { deleteRecord, readRecord, setRecord } from '../lib/firestore.js';

const MAX_PAYLOAD_LENGTH = 2000;

/** A result's verdict is final: a retry can run after its team or assignment has changed. */
export function isResultUnprocessed(storedResult) {
  return storedResult !== null && !storedResult.status;
}

/** Moves a shotResults document to rejectedResults, as text, since its fields are unchecked. */
export async function rejectShotResult(db, resultSnapshot, reason) {
  const resultId = resultSnapshot.id;
  const playerId = resultSnapshot.get('playerId') ?? null;
  const payload = JSON.stringify(resultSnapshot.data()).slice(0, MAX_PAYLOAD_LENGTH).toWellFormed();

  const didReject = await commitOnce(db, async (context) => {
    if (!isResultUnprocessed(await readRecord(context, 'shotResults', resultId))) return false;
    const rejectedResult = { playerId, reason, payload, rejectedAt: new Date() };
    setRecord(context, 'rejectedResults', resultId, rejectedResult);
    deleteRecord(context, 'shotResults', resultId);
    return true;
  });
  if (didReject) {
    logger.warn(`Shot result rejected: resultId=${resultId} reason=${reason}`, { payload });
  }
}
