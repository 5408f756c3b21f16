import * as logger from 'firebase-functions/logger';
import { buildAssignmentEvent } from '../domain/feedEvents.js';
import { getFeedEventId, getMembershipId, getRosterEntryId, getTargetId } from '../domain/ids.js';
import { assignmentContentSchema } from '../domain/schemas.js';
import { getActiveStatus } from '../domain/statuses.js';
import { buildPendingTarget } from '../domain/targets.js';
import { addFeedEvent } from '../lib/feedEvents.js';
import {
  readRecord,
  readRecords,
  runInTransaction,
  setRecord,
  updateRecord,
} from '../lib/firestore.js';

/** Clears the two lists that the rules cannot check, so that no reader meets malformed items. */
function cancelInvalidAssignment(context, assignmentId, cancelReason) {
  logger.warn(`Assignment rejected: assignmentId=${assignmentId} reason=${cancelReason}`);
  const fields = { status: 'cancelled', cancelReason, drills: [], playerIds: [] };
  updateRecord(context, 'assignments', assignmentId, fields);
}

/** Validates a new assignment and creates its targets and feed event. Idempotent. */
export function createTargets(db, assignmentId) {
  return runInTransaction(db, async (context) => {
    const assignment = await readRecord(context, 'assignments', assignmentId);
    if (!assignment || assignment.hasTargets || assignment.cancelReason) return;
    const { teamId, playerIds, createdBy } = assignment;

    const validation = assignmentContentSchema.safeParse(assignment);
    if (!validation.success) {
      cancelInvalidAssignment(context, assignmentId, validation.error.issues[0].message);
      return;
    }
    // A cancel can precede this trigger, and must not exempt the assignment from validation.
    if (assignment.status === 'cancelled') return;

    const rosterEntryIds = playerIds.map((playerId) => getRosterEntryId(teamId, playerId));
    const rosterEntries = await readRecords(context, 'rosterEntries', rosterEntryIds);
    if (rosterEntries.includes(null)) {
      cancelInvalidAssignment(context, assignmentId, 'One of its players is not on this team.');
      return;
    }
    const creator = await readRecord(context, 'teamCoaches', getMembershipId(teamId, createdBy));

    const targets = rosterEntries.map((rosterEntry) => buildPendingTarget(assignment, rosterEntry));
    for (const target of targets) {
      setRecord(context, 'assignmentTargets', getTargetId(assignmentId, target.playerId), target);
    }
    const isEveryoneExcused = targets.every((target) => target.isExcused);
    const status = isEveryoneExcused ? 'closed' : getActiveStatus(assignment.dueAt, Date.now());
    // The parsed drills have a bounded size, so later updates always fit in the document.
    const { drills } = validation.data;
    updateRecord(context, 'assignments', assignmentId, { drills, status, hasTargets: true });

    if (assignment.seriesIndex === 0) {
      const event = buildAssignmentEvent(assignment, creator?.displayName ?? 'A coach');
      addFeedEvent(context, event, getFeedEventId(event.type, event.refId));
    }
  });
}
