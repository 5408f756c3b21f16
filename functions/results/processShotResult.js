import { closeAssignmentIfFinished } from '../assignments/closeAssignment.js';
import { createTargets } from '../assignments/createTargets.js';
import { getTargetId } from '../domain/ids.js';
import {
  appendSet,
  isDuplicateResult,
  parseShotResult,
  ResultRejectedError,
  validateAgainstAssignment,
} from '../domain/resultValidation.js';
import { isAssignmentActive } from '../domain/statuses.js';
import { commitOnce } from '../lib/commitOnce.js';
import { readRecordsByKey, readRecordWithoutLock, updateRecord } from '../lib/firestore.js';
import { notifyCoaches } from '../push/notifyCoaches.js';
import { isResultUnprocessed, rejectShotResult } from './rejectShotResult.js';
import { updateTarget } from './updateTarget.js';

class MissingTargetError extends Error {}

async function validateTeamNotDeleted(context, assignment) {
  // deleteTeam cancels every active assignment in its own commit.
  if (isAssignmentActive(assignment)) return;
  const team = await readRecordWithoutLock(context, 'teams', assignment.teamId);
  if (team.deletedAt !== null) throw new ResultRejectedError('deleted-team');
}

/** Returns the feed event that the result created, or null. */
async function applyResult(context, resultId, result) {
  const targetId = getTargetId(result.assignmentId, result.playerId);
  // Reading the assignment in this transaction orders the result against a concurrent cancel.
  const [storedResult, assignment, target] = await readRecordsByKey(context, [
    { collection: 'shotResults', id: resultId },
    { collection: 'assignments', id: result.assignmentId },
    { collection: 'assignmentTargets', id: targetId },
  ]);
  if (!assignment) throw new ResultRejectedError('unknown-assignment');
  if (!isResultUnprocessed(storedResult)) return null;
  if (!assignment.hasTargets && assignment.status !== 'cancelled') {
    throw new MissingTargetError(`Target not created yet: targetId=${targetId}`);
  }
  await validateTeamNotDeleted(context, assignment);
  validateAgainstAssignment(result, assignment);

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

/** Triggers are unordered, so a result can precede the creation of its assignment's targets. */
async function commitResult(db, resultId, result) {
  const applyInTransaction = () =>
    commitOnce(db, (context) => applyResult(context, resultId, result));
  try {
    return await applyInTransaction();
  } catch (error) {
    if (!(error instanceof MissingTargetError)) throw error;
    await createTargets(db, result.assignmentId);
    return applyInTransaction();
  }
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
    const event = await commitResult(db, resultId, result);
    if (event) await notifyCoaches(services, event);
    await closeAssignmentIfFinished(db, result.assignmentId);
  } catch (error) {
    if (!(error instanceof ResultRejectedError)) throw error;
    await rejectShotResult(db, snapshot, error.reason);
  }
}
