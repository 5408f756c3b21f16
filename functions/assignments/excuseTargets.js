import { getActiveStatus, getDeadline, isAssignmentActive } from '../domain/statuses.js';
import { queryRecords, readRecords, updateRecord } from '../lib/firestore.js';
import { buildOutstandingTargetsQuery, buildPlayerUnfinishedTargetsQuery } from './queries.js';

/**
 * A transaction must finish reading before it writes, so each prepare function does its reads
 * and returns a callback that does its writes.
 */

async function readUnfinishedWork(context, rosterEntry) {
  const query = buildPlayerUnfinishedTargetsQuery(context.db, rosterEntry);
  const targets = await queryRecords(context, query);
  const assignmentIds = targets.map((target) => target.assignmentId);
  const assignments = await readRecords(context, 'assignments', assignmentIds);
  return targets.map((target, index) => ({ target, assignment: assignments[index] }));
}

async function isLastOutstandingTarget(context, target) {
  const query = buildOutstandingTargetsQuery(context.db, target.assignmentId).limit(2);
  return (await queryRecords(context, query)).every(({ id }) => id === target.id);
}

/** Excuses a removed player's unfinished targets, and closes assignments left without any. */
export async function prepareTargetExcusal(context, rosterEntry) {
  const targets = (await readUnfinishedWork(context, rosterEntry))
    .filter(({ assignment }) => isAssignmentActive(assignment))
    .map(({ target }) => target);
  const isLastByIndex = await Promise.all(
    targets.map((target) => isLastOutstandingTarget(context, target)),
  );

  return () => {
    targets.forEach((target, index) => {
      updateRecord(context, 'assignmentTargets', target.id, { isExcused: true });
      if (isLastByIndex[index]) {
        updateRecord(context, 'assignments', target.assignmentId, { status: 'closed' });
      }
    });
  };
}

/** Restores those of a returning player's excused targets that can still be completed in time. */
export async function prepareTargetRestoration(context, rosterEntry) {
  const now = Date.now();
  const restorableWork = (await readUnfinishedWork(context, rosterEntry)).filter(
    ({ assignment }) => assignment.status !== 'cancelled' && now < getDeadline(assignment),
  );

  return () => {
    for (const { target, assignment } of restorableWork) {
      updateRecord(context, 'assignmentTargets', target.id, { isExcused: false });
      const status = getActiveStatus(assignment.dueAt, now);
      if (status !== assignment.status) {
        updateRecord(context, 'assignments', assignment.id, { status });
      }
    }
  };
}
