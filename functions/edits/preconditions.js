import { buildActiveAssignmentsQuery } from '../assignments/queries.js';
import { getDeletionBlocker } from '../domain/deletion.js';
import { MESSAGES } from '../domain/messages.js';
import { getDeadline } from '../domain/statuses.js';
import { createRefusal } from '../lib/callable.js';
import { queryRecords, readRecord } from '../lib/firestore.js';
import { requireHeadCoach, requireMembership, requireTeamCapacity } from '../teams/memberships.js';

async function requireUnusedItem(context, { teamId, payload }) {
  const { db } = context;
  const workoutsQuery = db
    .collection('workouts')
    .where('teamId', '==', teamId)
    .where('archived', '==', false);
  const blocker = getDeletionBlocker(payload.drillId ?? payload.workoutId, {
    workouts: await queryRecords(context, workoutsQuery),
    activeAssignments: await queryRecords(context, buildActiveAssignmentsQuery(db, teamId)),
  });
  if (blocker) throw createRefusal('failed-precondition', blocker);
}

async function requireAssignableItem(context, { teamId, payload }) {
  const { workoutId, drillId, name } = payload.content;
  const item = await readRecord(context, workoutId ? 'workouts' : 'drills', workoutId ?? drillId);
  if (item?.teamId !== teamId || item.archived) {
    throw createRefusal('failed-precondition', `“${name}” is no longer in the library.`);
  }
}

/** Otherwise every player would miss an assignment that none of them had seen. */
function requireTimelySync({ queuedAt, payload }) {
  const deadlines = payload.occurrences.map(getDeadline);
  if (deadlines.some((deadline) => queuedAt < deadline && deadline <= Date.now())) {
    throw createRefusal(
      'failed-precondition',
      'It was overdue before it could sync. Assign it again.',
    );
  }
}

async function requireCancellableAssignment(context, { payload: { assignmentId } }) {
  const buildQuery = (collection) =>
    context.db.collection(collection).where('assignmentId', '==', assignmentId).limit(1);

  // Results that the trigger has not processed yet count too, so a cancel cannot overtake one.
  if ((await queryRecords(context, buildQuery('shotResults'))).length > 0) {
    throw createRefusal('failed-precondition', MESSAGES.cancelAfterResults);
  }
  // The status job records misses one by one, and closes the assignment after the last.
  const missedQuery = buildQuery('assignmentTargets').where('status', '==', 'missed');
  const missedTargets = await queryRecords(context, missedQuery);
  const assignment = await readRecord(context, 'assignments', assignmentId);
  if (assignment.status === 'closed' || missedTargets.length > 0) {
    throw createRefusal('failed-precondition', 'This assignment has already closed.');
  }
}

const PRECONDITIONS = {
  deleteDrill: requireUnusedItem,
  deleteWorkout: requireUnusedItem,
  createAssignments: (context, edit) => {
    requireTimelySync(edit);
    return requireAssignableItem(context, edit);
  },
  cancelAssignment: requireCancellableAssignment,
};

export function authorizeEdit(context, edit, caller) {
  if (edit.type === 'createTeam') return requireTeamCapacity(context, caller);
  if (edit.type === 'updateTeam') return requireHeadCoach(context, edit.teamId, caller);
  return requireMembership(context, edit.teamId, caller);
}

/** Throws a refusal if the team's current data does not allow `edit`. */
export async function checkPreconditions(context, edit) {
  await PRECONDITIONS[edit.type]?.(context, edit);
}
