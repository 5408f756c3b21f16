import { FieldValue } from 'firebase-admin/firestore';
import { editSchema } from '../domain/edits/edit.js';
import { buildReceiptWrite, getReceiptCollection } from '../domain/edits/receipt.js';
import { addWrites } from '../domain/edits/writes.js';
import { getMembershipId } from '../domain/ids.js';
import { preparePlayerRemoval } from '../roster/removePlayer.js';
import { parseRequest } from '../lib/callable.js';
import { readRecord, runInTransaction, updateRecord } from '../lib/firestore.js';
import { readMemberProfile } from '../teams/memberships.js';
import { authorizeEdit, checkPreconditions } from './preconditions.js';
import { resolveWrites } from './resolveWrites.js';

async function prepareTeamCreation(context, edit, caller) {
  const profile = await readMemberProfile(context, caller);
  return () =>
    updateRecord(context, 'teamCoaches', getMembershipId(edit.teamId, caller.id), profile);
}

/** Each does its reads, and returns a callback for the writes that only the server adds. */
const SIDE_EFFECTS = { createTeam: prepareTeamCreation, removePlayer: preparePlayerRemoval };

/**
 * Commits an edit once, whoever owns its documents; the last write wins.
 * Returns {didOverwrite}: whether it replaced an edit that the caller had not seen.
 */
export async function applyEdit(db, caller, data) {
  const now = Date.now();
  const request = parseRequest(editSchema, { createdAt: now, ...data, coachId: caller.id });
  const edit = { ...request, createdAt: now, queuedAt: request.createdAt };

  return runInTransaction(db, async (context) => {
    const receipt = await readRecord(context, getReceiptCollection(caller.id), edit.id);
    if (receipt) return { didOverwrite: receipt.didOverwrite };

    await authorizeEdit(context, edit, caller);
    const { writes, didOverwrite } = await resolveWrites(context, edit);
    await checkPreconditions(context, edit);
    const writeSideEffects = await SIDE_EFFECTS[edit.type]?.(context, edit, caller);

    addWrites(context.transaction, [...writes, buildReceiptWrite(edit, { didOverwrite, now })], {
      getReference: (collection, id) => db.collection(collection).doc(id),
      increment: (amount) => FieldValue.increment(amount),
      union: (value) => FieldValue.arrayUnion(value),
    });
    writeSideEffects?.();
    return { didOverwrite };
  });
}
