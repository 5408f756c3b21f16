import * as logger from 'firebase-functions/logger';

const MAX_PAYLOAD_LENGTH = 2000;

/** Moves a shotResults document to rejectedResults, as text, since its fields are unchecked. */
export async function rejectShotResult(db, resultSnapshot, reason) {
  const playerId = resultSnapshot.get('playerId') ?? null;
  const payload = JSON.stringify(resultSnapshot.data()).slice(0, MAX_PAYLOAD_LENGTH).toWellFormed();
  logger.warn(`Shot result rejected: resultId=${resultSnapshot.id} reason=${reason}`, { payload });

  const rejectedReference = db.collection('rejectedResults').doc(resultSnapshot.id);
  await db
    .batch()
    .set(rejectedReference, { playerId, reason, payload, rejectedAt: new Date() })
    .delete(resultSnapshot.ref)
    .commit();
}
