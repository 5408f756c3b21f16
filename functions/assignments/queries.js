import { ACTIVE_ASSIGNMENT_STATUSES, UNFINISHED_TARGET_STATUSES } from '../domain/statuses.js';

export function buildActiveAssignmentsQuery(db, teamId) {
  return db
    .collection('assignments')
    .where('teamId', '==', teamId)
    .where('status', 'in', ACTIVE_ASSIGNMENT_STATUSES);
}

function buildUnfinishedTargetsQuery(db) {
  return db.collection('assignmentTargets').where('status', 'in', UNFINISHED_TARGET_STATUSES);
}

/** Matches the targets that keep an assignment from closing. */
export function buildOutstandingTargetsQuery(db, assignmentId) {
  return buildUnfinishedTargetsQuery(db)
    .where('assignmentId', '==', assignmentId)
    .where('isExcused', '==', false);
}

export function buildPlayerUnfinishedTargetsQuery(db, { teamId, playerId }) {
  return buildUnfinishedTargetsQuery(db)
    .where('teamId', '==', teamId)
    .where('playerId', '==', playerId);
}
