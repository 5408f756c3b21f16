import {
  applyHeadEdit,
  createScenario,
  db,
  findEvents,
  getAssignmentStatus,
  getPushes,
  getRefusal,
  getSeasonTotals,
  getTarget,
  runConcurrently,
  services,
  storeResult,
  submitResult,
} from './scenario.js';
import { randomUUID } from 'node:crypto';
import { createTargets } from '../../functions/assignments/createTargets.js';
import { DAY_MS } from '../../functions/domain/days.js';
import { MESSAGES } from '../../functions/domain/messages.js';
import { runStatusJob } from '../../functions/jobs/statusJob.js';
import { processShotResult } from '../../functions/results/processShotResult.js';
import { deleteTeam } from '../../functions/teams/deleteTeam.js';
import { getRecord } from '../support/fixtures/records.js';

async function createMissedScenario() {
  const scenario = await createScenario({ dueAt: Date.now() - 2 * DAY_MS });
  await runStatusJob(services);
  expect(await findEvents(scenario.team, 'missed')).toHaveLength(1);
  return scenario;
}

test('a result shot in time but synced late turns missed into completed', async () => {
  const { team, assignment, player } = await createMissedScenario();

  await submitResult(assignment, player, { recordedAt: new Date(assignment.dueAt) });

  expect((await getTarget(assignment, player)).status).toBe('completed');
  expect(await findEvents(team, 'missed')).toEqual([]);
  expect(await findEvents(team, 'completed')).toHaveLength(1);
  expect((await getSeasonTotals(team)).completion).toEqual({ made: 1, attempted: 1 });
});

test('a result shot after the deadline counts its shots and stays missed', async () => {
  const { team, assignment, player } = await createMissedScenario();
  const recordedAt = new Date();

  await submitResult(assignment, player, { recordedAt });

  expect(await getTarget(assignment, player)).toMatchObject({
    status: 'missed',
    finishedAt: recordedAt.getTime(),
  });
  expect(await getSeasonTotals(team)).toMatchObject({
    fg: { made: 14, attempted: 20 },
    completion: { made: 0, attempted: 1 },
  });
});

test('a result that precedes its assignment’s trigger is kept', async () => {
  const { team, assignment: content, player } = await createScenario();
  const assignment = { ...content, id: randomUUID() };
  const occurrences = [{ assignmentId: assignment.id, dueAt: assignment.dueAt }];
  await applyHeadEdit(team, 'createAssignments', { content, occurrences });
  expect(await getTarget(assignment, player)).toBeNull();

  await submitResult(assignment, player);
  await createTargets(db, assignment.id);

  expect((await getTarget(assignment, player)).status).toBe('completed');
  expect(await getAssignmentStatus(assignment)).toBe('closed');
});

test('concurrent deliveries of one result apply it once', async () => {
  const { team, assignment, player } = await createScenario();
  const resultId = await storeResult(assignment, player);

  await runConcurrently(3, () => processShotResult(services, resultId));

  expect((await getRecord('shotResults', resultId)).status).toBe('accepted');
  expect((await getSeasonTotals(team)).fg).toEqual({ made: 14, attempted: 20 });
  expect(getPushes(team.head)).toHaveLength(1);
});

test('a retry never rejects an accepted result', async () => {
  const { team, assignment, player } = await createScenario();
  const resultId = await storeResult(assignment, player);
  await processShotResult(services, resultId);
  await deleteTeam(db, team.head, { teamId: team.id, typedName: team.name });

  await processShotResult(services, resultId);

  expect(await getRecord('shotResults', resultId)).toMatchObject({ status: 'accepted' });
  expect(await getRecord('rejectedResults', resultId)).toBeNull();
});

test('a retry closes an assignment that an interrupted call left open', async () => {
  const { assignment, player } = await createScenario();
  const resultId = await storeResult(assignment, player);
  await processShotResult(services, resultId);
  await db.doc(`assignments/${assignment.id}`).update({ status: 'open' });

  await processShotResult(services, resultId);

  expect(await getAssignmentStatus(assignment)).toBe('closed');
});

test('exactly one of a racing result and cancel succeeds', async () => {
  const races = await runConcurrently(6, async () => {
    const { team, assignment, player } = await createScenario({ drillCount: 2 });
    const [refusal, verdict] = await Promise.all([
      getRefusal(applyHeadEdit(team, 'cancelAssignment', { assignmentId: assignment.id })),
      submitResult(assignment, player),
    ]);
    const { attempted } = (await getSeasonTotals(team)).fg;
    return { refusal, verdict, attempted, status: await getAssignmentStatus(assignment) };
  });

  for (const race of races) {
    expect([
      { refusal: MESSAGES.cancelAfterResults, verdict: 'accepted', attempted: 20, status: 'open' },
      {
        refusal: null,
        verdict: 'rejected: cancelled-assignment',
        attempted: 0,
        status: 'cancelled',
      },
    ]).toContainEqual(race);
  }
});
