import { buildEditWrites } from 'arcbook-functions/domain/edits/edit.js';
import { buildReceiptWrite, getReceiptCollection } from 'arcbook-functions/domain/edits/receipt.js';
import { addWrites } from 'arcbook-functions/domain/edits/writes.js';
import { getAuth } from 'firebase/auth';
import { arrayUnion, doc, getDocFromServer, increment, writeBatch } from 'firebase/firestore';
import { callFunction } from '../firebase/callFunction.js';

/** Commits an edit and its receipt in one batch, under the security rules. */
export function commitEdit(db, edit) {
  const batch = writeBatch(db);
  const receiptWrite = buildReceiptWrite(edit, { didOverwrite: false, now: Date.now() });
  addWrites(batch, [...buildEditWrites(edit), receiptWrite], {
    getReference: (collection, id) => doc(db, collection, id),
    increment: (amount) => increment(amount),
    union: (value) => arrayUnion(value),
  });
  return batch.commit();
}

/** The server attributes an edit to its caller, and the account can change while one is queued. */
async function commitOnServer(functions, edit) {
  const userId = getAuth(functions.app).currentUser?.uid;
  if (userId !== edit.coachId) {
    throw new Error(`Edit's coach is not signed in: coachId=${edit.coachId} userId=${userId}`);
  }
  await callFunction(functions, 'applyEdit', edit);
}

async function commitAsOwner({ db, functions }, edit) {
  try {
    await commitEdit(db, edit);
  } catch {
    // Firestore retries transient errors itself, so repeating a rejected batch cannot succeed.
    // The server tells a replay or a conflict from a real refusal, and gives the reason.
    await commitOnServer(functions, edit);
  }
}

/** Sends an outbox entry, and resolves to its receipt: {didOverwrite}. */
export async function sendEdit(connection, { edit, isOwner }) {
  if (isOwner) await commitAsOwner(connection, edit);
  else await commitOnServer(connection.functions, edit);

  // Firestore delivers snapshots in commit order, so once the receipt has arrived the open
  // listeners include the edit, and removing its overlay cannot bring the old value back.
  const receiptReference = doc(connection.db, getReceiptCollection(edit.coachId), edit.id);
  return (await getDocFromServer(receiptReference)).data();
}
