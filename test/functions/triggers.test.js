import { randomUUID } from 'node:crypto';
import { db, disconnectAdmin } from '../../dev/emulators/admin.js';
import { findRecords, getRecord, waitUntil } from '../support/fixtures/records.js';
import { buildShotResult, recordResult, waitForVerdict } from '../support/fixtures/results.js';
import {
  addRosterPlayer,
  applyEditAs,
  createAssignment,
  createDrill,
  createTeam,
} from '../support/fixtures/teams.js';

let team, player, assignment;
beforeEach(async () => {
  team = await createTeam();
  player = await addRosterPlayer(team);
  assignment = await createAssignment(team, {
    drills: [await createDrill(team)],
    players: [player],
  });
});
afterAll(disconnectAdmin);

test('a new assignment triggers the creation of its targets', async () => {
  const assignmentId = randomUUID();
  const payload = { content: assignment, occurrences: [{ assignmentId, dueAt: assignment.dueAt }] };

  await applyEditAs(team.head, { type: 'createAssignments', teamId: team.id, payload });
  await waitUntil(async () => (await getRecord('assignments', assignmentId)).hasTargets);

  expect(await findRecords('assignmentTargets', { assignmentId })).toMatchObject([
    { playerId: player.id, status: 'pending' },
  ]);
});

test('a new result triggers the feed event and its push', async () => {
  await recordResult(assignment, player);

  const pushes = await waitUntil(async () => {
    const [event] = await findRecords('feedEvents', { teamId: team.id, type: 'completed' });
    return event.pushes;
  });
  expect(pushes).toMatchObject([{ coachId: team.head.id, body: '14/20 · 70.0%' }]);
});

test.each(['2027-01-12T03:30:00+01:00', 'série 1', '70%25'])(
  'a result is processed when its document id contains "%s"',
  async (suffix) => {
    const resultId = `${randomUUID()}-${suffix}`;
    await db.collection('shotResults').doc(resultId).set(buildShotResult(assignment, player));
    expect(await waitForVerdict(resultId)).toBe('accepted');
  },
);
