import { addWrites } from 'arcbook-functions/domain/edits/writes.js';
import { FieldValue } from 'firebase-admin/firestore';
import { db } from '../../emulators/admin.js';
import { buildAssignments } from './assignments.js';
import { buildAssignmentWrites, buildLedgerWrites } from './assignmentWrites.js';
import { buildTeamWrites } from './teamWrites.js';

const BATCH_SIZE = 500;
// A full ledger is about 150 kB, and the emulator rejects a commit over 4 MB.
const LEDGER_BATCH_SIZE = 20;

async function commitWrites(writes, batchSize = BATCH_SIZE) {
  for (let start = 0; start < writes.length; start += batchSize) {
    const batch = db.batch();
    addWrites(batch, writes.slice(start, start + batchSize), {
      getReference: (collection, id) => db.collection(collection).doc(id),
      increment: (amount) => FieldValue.increment(amount),
    });
    await batch.commit();
  }
}

/**
 * Writes the documents that the server would hold after one team's season, without running its
 * triggers. Accounts are created separately. Times are epoch milliseconds. A season has:
 *
 * teamId, teamFields, createdAt, headCoach
 * now         the time that statuses are derived for; later sets are dropped
 * assistants  [{id, email, displayName, addedAt}]
 * players     [{id, displayName, jersey, position, addedAt, removedAt}]
 * drills      [{id, owner, ...fields}]; the default owner is the head coach
 * workouts    [{id, owner, version, name, description, drills}], one per version, oldest first
 * schedule    [{coach, createdAt, workout or drill, players, dueTimes}]
 * getSets     (assignment, player) => [{drillId, zone, made, attempted, recordedAt}]
 */
export async function writeSeason(season) {
  const assignments = buildAssignments(season);
  const ledgerWrites = buildLedgerWrites(assignments);
  const ledgerMonths = [...new Set(ledgerWrites.map((write) => write.data.month))];
  await commitWrites([
    ...buildTeamWrites(season, ledgerMonths),
    ...assignments.flatMap((assignment) => buildAssignmentWrites(season, assignment)),
  ]);
  await commitWrites(ledgerWrites, LEDGER_BATCH_SIZE);
}
