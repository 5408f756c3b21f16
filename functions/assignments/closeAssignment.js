import { isAssignmentActive } from '../domain/statuses.js';
import { queryRecords, readRecord, runInTransaction, updateRecord } from '../lib/firestore.js';
import { buildOutstandingTargetsQuery } from './queries.js';

/** Closes the assignment if no target is outstanding. Idempotent. */
export async function closeAssignmentIfFinished(db, assignmentId) {
  const outstandingQuery = buildOutstandingTargetsQuery(db, assignmentId).limit(1);
  // This read takes no locks, so it does not contend with results that are still being applied.
  if (!(await outstandingQuery.get()).empty) return;

  await runInTransaction(db, async (context) => {
    const assignment = await readRecord(context, 'assignments', assignmentId);
    if (!isAssignmentActive(assignment)) return;
    if ((await queryRecords(context, outstandingQuery)).length > 0) return;
    updateRecord(context, 'assignments', assignmentId, { status: 'closed' });
  });
}
