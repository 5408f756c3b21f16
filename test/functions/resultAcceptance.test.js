import {
  createScenario,
  db,
  findEvents,
  getAssignmentStatus,
  getPushes,
  getSeasonTotals,
  getTarget,
  submitResult,
} from './scenario.js';
import { DAY_MS } from '../../functions/domain/days.js';
import { addPlayer } from '../../functions/roster/addPlayer.js';
import { findRecords, getRecord } from '../support/fixtures/records.js';
import { createTeam } from '../support/fixtures/teams.js';

test('the first result puts the target in progress', async () => {
  const { team, assignment, player } = await createScenario({ drillCount: 2 });

  expect(await submitResult(assignment, player)).toBe('accepted');

  expect((await getTarget(assignment, player)).status).toBe('in_progress');
  expect(await findEvents(team, 'completed')).toEqual([]);
});

test('a result for every drill completes the target and writes its feed event', async () => {
  const { team, assignment, player } = await createScenario({ drillCount: 2 });
  await submitResult(assignment, player, { drillIndex: 0 });
  await submitResult(assignment, player, { drillIndex: 1 });

  expect((await getTarget(assignment, player)).status).toBe('completed');
  expect(await findEvents(team, 'completed')).toMatchObject([
    { playerName: 'Maya Chen', assignmentName: 'Morning shooting', made: 28, attempted: 40 },
  ]);
});

test('an assignment closes with its last target', async () => {
  const { assignment, players } = await createScenario({ playerCount: 2 });

  await submitResult(assignment, players[0]);
  expect(await getAssignmentStatus(assignment)).toBe('open');
  await submitResult(assignment, players[1]);
  expect(await getAssignmentStatus(assignment)).toBe('closed');
});

test('the same instant sent twice counts once, as a Timestamp or as text', async () => {
  const { team, assignment, player } = await createScenario();
  await submitResult(assignment, player, { recordedAt: new Date('2026-01-12T03:30Z') });

  const verdict = await submitResult(assignment, player, { recordedAt: '2026-01-11T21:30-06:00' });

  expect(verdict).toBe('duplicate');
  expect((await getSeasonTotals(team)).fg).toEqual({ made: 14, attempted: 20 });
  expect(await findEvents(team, 'completed')).toHaveLength(1);
  expect(getPushes(team.head)).toHaveLength(1);
});

test('another set adds to the figures and to the one feed event', async () => {
  const { team, assignment, player } = await createScenario();
  await submitResult(assignment, player, { recordedAt: '2026-01-12T03:30Z' });
  await submitResult(assignment, player, { recordedAt: '2026-01-12T03:40Z', made: 6 });

  expect((await getSeasonTotals(team)).fg).toEqual({ made: 20, attempted: 40 });
  expect(await findEvents(team, 'completed')).toMatchObject([{ made: 20, attempted: 40 }]);
  expect(getPushes(team.head)).toHaveLength(1);
});

test('an accepted result is stamped with its team and a parsed time', async () => {
  const { team, assignment, player } = await createScenario();
  await submitResult(assignment, player, { recordedAt: '2026-01-11T21:30-06:00' });

  expect(await findRecords('shotResults', { teamId: team.id })).toMatchObject([
    { status: 'accepted', recordedAt: Date.parse('2026-01-12T03:30Z') },
  ]);
});

test('the team lists each month that has a ledger', async () => {
  const { team, assignment, player } = await createScenario({ dueAt: Date.UTC(2026, 1, 2) });
  await submitResult(assignment, player, { recordedAt: '2026-01-31T23:59Z' });

  expect((await getRecord('teams', team.id)).ledgerMonths).toEqual(['2026-01', '2026-02']);
});

test('0/0 completes a drill', async () => {
  const { assignment, player } = await createScenario();
  await submitResult(assignment, player, { made: 0, attempted: 0 });
  expect((await getTarget(assignment, player)).status).toBe('completed');
});

test('a result on a scheduled assignment is accepted', async () => {
  const { assignment, player } = await createScenario({ dueAt: Date.now() + 20 * DAY_MS });
  expect(assignment.status).toBe('scheduled');
  expect(await submitResult(assignment, player)).toBe('accepted');
});

test('a result counts only for the team that assigned it', async () => {
  const { team, assignment, player } = await createScenario();
  const otherTeam = await createTeam();
  await addPlayer(db, otherTeam.head, { teamId: otherTeam.id, playerCode: player.playerCode });

  await submitResult(assignment, player);

  expect((await getSeasonTotals(team)).fg.attempted).toBe(20);
  expect((await getSeasonTotals(otherTeam)).fg.attempted).toBe(0);
});
