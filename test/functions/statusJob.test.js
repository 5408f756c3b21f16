import {
  applyHeadEdit,
  createScenario,
  db,
  findEvents,
  getAssignmentStatus,
  getPushes,
  getSeasonTotals,
  getTarget,
  runConcurrently,
  services,
  submitResult,
} from './scenario.js';
import { getFirestore } from 'firebase-admin/firestore';
import { DAY_MS } from '../../functions/domain/days.js';
import { arcbook } from '../../functions/index.js';
import { PAGE_SIZE } from '../../functions/jobs/processInPages.js';
import { runStatusJob } from '../../functions/jobs/statusJob.js';
import { inviteEmail } from '../support/fixtures/invites.js';
import { findRecords, getRecord } from '../support/fixtures/records.js';
import { createAssignment, createTeam } from '../support/fixtures/teams.js';

const OVERDUE_AT = Date.now() - 25 * 60 * 60 * 1000;

afterAll(() => getFirestore().terminate());

test('the deployed job marks a target missed that was due 25 hours ago', async () => {
  const { team, assignment, player } = await createScenario({ dueAt: OVERDUE_AT });

  await arcbook.runStatusJob.run({});

  expect((await getTarget(assignment, player)).status).toBe('missed');
  expect(await findEvents(team, 'missed')).toMatchObject([{ playerId: player.id }]);
  expect(await getAssignmentStatus(assignment)).toBe('closed');
});

test('opens an assignment exactly 7 days before it is due', async () => {
  const { assignment } = await createScenario({ dueAt: Date.now() + 10 * DAY_MS });
  const opensAt = assignment.dueAt - 7 * DAY_MS;

  await runStatusJob(services, opensAt - 1);
  expect(await getAssignmentStatus(assignment)).toBe('scheduled');
  await runStatusJob(services, opensAt);
  expect(await getAssignmentStatus(assignment)).toBe('open');
});

test('marks only unfinished targets missed, exactly 24 hours after they are due', async () => {
  const { assignment, players } = await createScenario({ playerCount: 3, drillCount: 2 });
  await submitResult(assignment, players[0], { drillIndex: 0 });
  await submitResult(assignment, players[0], { drillIndex: 1 });
  await submitResult(assignment, players[1]);
  const getStatuses = () =>
    Promise.all(players.map(async (player) => (await getTarget(assignment, player)).status));

  await runStatusJob(services, assignment.dueAt + DAY_MS - 1);
  expect(await getStatuses()).toEqual(['completed', 'in_progress', 'pending']);
  await runStatusJob(services, assignment.dueAt + DAY_MS);
  expect(await getStatuses()).toEqual(['completed', 'missed', 'missed']);
});

test('opens and closes an assignment in one run after an outage', async () => {
  const { assignment } = await createScenario({ dueAt: Date.now() + 10 * DAY_MS });
  await runStatusJob(services, assignment.dueAt + DAY_MS);
  expect(await getAssignmentStatus(assignment)).toBe('closed');
});

test('skips a cancelled assignment', async () => {
  const { team, assignment } = await createScenario({ dueAt: OVERDUE_AT });
  await applyHeadEdit(team, 'cancelAssignment', { assignmentId: assignment.id });

  await runStatusJob(services);

  expect(await getAssignmentStatus(assignment)).toBe('cancelled');
  expect(await findEvents(team, 'missed')).toEqual([]);
});

test('concurrent and repeated runs record a miss once', async () => {
  const { team } = await createScenario({ dueAt: OVERDUE_AT });

  await runConcurrently(2, () => runStatusJob(services));
  await runStatusJob(services);

  expect(await findEvents(team, 'missed')).toHaveLength(1);
  expect(getPushes(team.head)).toHaveLength(1);
  expect((await getSeasonTotals(team)).completion).toEqual({ made: 0, attempted: 1 });
});

test('pages through a backlog larger than one page', async () => {
  const { team, drills, players } = await createScenario({ dueAt: OVERDUE_AT });
  await runConcurrently(PAGE_SIZE, () =>
    createAssignment(team, { drills, players, dueAt: OVERDUE_AT }),
  );

  await runStatusJob(services);

  const closedAssignments = await findRecords('assignments', { teamId: team.id, status: 'closed' });
  expect(closedAssignments).toHaveLength(PAGE_SIZE + 1);
});

test('one failing assignment is reported and does not stop the others', async () => {
  const { assignment: corruptAssignment } = await createScenario({ dueAt: OVERDUE_AT - 1 });
  const { assignment } = await createScenario({ dueAt: OVERDUE_AT });
  const corruptReference = db.doc(`assignments/${corruptAssignment.id}`);
  await corruptReference.update({ drills: null });

  const job = runStatusJob(services).finally(() => corruptReference.delete());

  await expect(job).rejects.toThrow(`path=${corruptReference.path} cause=TypeError`);
  expect(await getAssignmentStatus(assignment)).toBe('closed');
});

test('expires an invite after 7 days', async () => {
  const team = await createTeam();
  const { inviteId } = await inviteEmail(team);

  await runStatusJob(services, Date.now() + 6.9 * DAY_MS);
  expect((await getRecord('invites', inviteId)).status).toBe('pending');
  await runStatusJob(services, Date.now() + 7 * DAY_MS);
  expect((await getRecord('invites', inviteId)).status).toBe('expired');
});
