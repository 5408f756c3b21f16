import { closeAssignmentIfFinished } from '../assignments/closeAssignment.js';
import { createTargets } from '../assignments/createTargets.js';
import { getTargetId } from '../domain/ids.js';
import { toRecord } from '../domain/records.js';
import {
  appendSet,
  isDuplicateResult,
  parseShotResult,
  ResultRejectedError,
  validateAgainstAssignment,
} from '../domain/resultValidation.js';
import { notifyCoaches } from '../push/notifyCoaches.js';
import { readRecord, runInTransaction, updateRecord } from '../lib/firestore.js';
import { isResultUnprocessed, rejectShotResult } from './rejectShotResult.js';
import { updateTarget } from './updateTarget.js';

/** Runs outside the transaction: a lock on the team would serialize all of its players' results. */
async function prepareAssignment(db, assignmentId) {
  const assignment = toRecord(await db.collection('assignments').doc(assignmentId).get());
  if (!assignment) throw new ResultRejectedError('unknown-assignment');
  const team = toRecord(await db.collection('teams').doc(assignment.teamId).get());
  if (team.deletedAt !== null) throw new ResultRejectedError('deleted-team');
  // Triggers are unordered, so a result can precede its assignment's own trigger.
  if (!assignment.hasTargets) await createTargets(db, assignmentId);
}

/** Returns the feed event that the result created, or null. */
async function applyResult(context, resultId, result) {
  if (!(await isResultUnprocessed(context, resultId))) return null;

  // Reading the assignment in this transaction orders the result against a concurrent cancel.
  const assignment = await readRecord(context, 'assignments', result.assignmentId);
  validateAgainstAssignment(result, assignment);
  const targetId = getTargetId(assignment.id, result.playerId);
  const target = await readRecord(context, 'assignmentTargets', targetId);
  const stamp = { teamId: assignment.teamId, recordedAt: new Date(result.recordedAt) };

  if (isDuplicateResult(result, target.sets)) {
    updateRecord(context, 'shotResults', resultId, { ...stamp, status: 'duplicate' });
    return null;
  }
  const sets = appendSet(target.sets, result);
  const event = await updateTarget(context, { assignment, target, sets, now: Date.now() });
  updateRecord(context, 'shotResults', resultId, { ...stamp, status: 'accepted' });
  return event;
}

/**
 * Accepts or rejects one shotResults document. Safe to retry and to run concurrently.
 * A push is sent at most once: only the call that creates a feed event sends it.
 */
export async function processShotResult(services, resultId) {
  const { db } = services;
  const snapshot = await db.collection('shotResults').doc(resultId).get();
  if (!snapshot.exists) return;

  try {
    const result = parseShotResult(snapshot.data(), snapshot.createTime.toMillis());
    await prepareAssignment(db, result.assignmentId);
    const event = await runInTransaction(db, (context) => applyResult(context, resultId, result));
    if (event) await notifyCoaches(services, event);
    await closeAssignmentIfFinished(db, result.assignmentId);
  } catch (error) {
    if (!(error instanceof ResultRejectedError)) throw error;
    await rejectShotResult(db, snapshot, error.reason);
  }
}
