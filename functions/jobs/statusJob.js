import { closeAssignmentIfFinished } from '../assignments/closeAssignment.js';
import { createTargets } from '../assignments/createTargets.js';
import { buildOutstandingTargetsQuery } from '../assignments/queries.js';
import {
  getOutcome,
  GRACE_PERIOD_MS,
  isAssignmentActive,
  OPEN_BEFORE_DUE_MS,
} from '../domain/statuses.js';
import { notifyCoaches } from '../push/notifyCoaches.js';
import { updateTarget } from '../results/updateTarget.js';
import { commitOnce } from '../lib/commitOnce.js';
import { readRecord, runInTransaction, updateRecord } from '../lib/firestore.js';
import { processInPages } from './processInPages.js';

/** Sets `status` unless the document's status changed after `snapshot` was read. */
function advanceStatus(db, snapshot, status) {
  const collection = snapshot.ref.parent.id;
  return runInTransaction(db, async (context) => {
    const record = await readRecord(context, collection, snapshot.id);
    if (record.status !== snapshot.get('status')) return;
    updateRecord(context, collection, snapshot.id, { status });
  });
}

async function markTargetMissed(services, { assignmentId, targetId, now }) {
  const event = await commitOnce(services.db, async (context) => {
    const assignment = await readRecord(context, 'assignments', assignmentId);
    if (!isAssignmentActive(assignment)) return null;
    const target = await readRecord(context, 'assignmentTargets', targetId);
    // A result, a removal or another run can change the target after the query that selected it.
    if (getOutcome(target) || target.isExcused) return null;
    return updateTarget(context, { assignment, target, sets: target.sets, now });
  });
  if (event) await notifyCoaches(services, event);
}

async function closeOverdueAssignment(services, assignmentId, now) {
  const { db } = services;
  await createTargets(db, assignmentId);
  const targets = await buildOutstandingTargetsQuery(db, assignmentId).select().get();
  for (const { id: targetId } of targets.docs) {
    await markTargetMissed(services, { assignmentId, targetId, now });
  }
  await closeAssignmentIfFinished(db, assignmentId);
}

/**
 * Opens assignments, marks overdue targets missed and expires invites. Idempotent.
 * One failing document does not stop the others; the failures are thrown together at the end.
 */
export async function runStatusJob(services, now = Date.now()) {
  const { db } = services;
  const buildDueQuery = (collection, status, timeField, time) =>
    db
      .collection(collection)
      .where('status', '==', status)
      .where(timeField, '<=', new Date(time))
      .orderBy(timeField);

  const openingErrors = await processInPages(
    buildDueQuery('assignments', 'scheduled', 'dueAt', now + OPEN_BEFORE_DUE_MS),
    (assignment) => advanceStatus(db, assignment, 'open'),
  );
  const closingErrors = await processInPages(
    buildDueQuery('assignments', 'open', 'dueAt', now - GRACE_PERIOD_MS),
    (assignment) => closeOverdueAssignment(services, assignment.id, now),
  );
  const expiryErrors = await processInPages(
    buildDueQuery('invites', 'pending', 'expiresAt', now),
    (invite) => advanceStatus(db, invite, 'expired'),
  );

  const errors = [...openingErrors, ...closingErrors, ...expiryErrors];
  if (errors.length > 0) {
    // The scheduler's wrapper logs only the message.
    const details = errors.map((error) => error.message).join('\n');
    throw new AggregateError(
      errors,
      `Status job failed for ${errors.length} documents\n${details}`,
    );
  }
}
