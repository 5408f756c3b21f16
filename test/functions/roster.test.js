import {
  applyHeadEdit,
  createScenario,
  db,
  findEvents,
  getAssignmentStatus,
  getRefusal,
  getSeasonTotals,
  getTarget,
  services,
  submitResult,
} from './scenario.js';
import { DAY_MS } from '../../functions/domain/days.js';
import { getDeadline } from '../../functions/domain/statuses.js';
import { runStatusJob } from '../../functions/jobs/statusJob.js';
import { addPlayer } from '../../functions/roster/addPlayer.js';
import { findRecords, getRecord } from '../support/fixtures/records.js';
import { createAssignment, createTeam } from '../support/fixtures/teams.js';

const addByCode = (team, playerCode) => addPlayer(db, team.head, { teamId: team.id, playerCode });
const removePlayer = (team, player) => applyHeadEdit(team, 'removePlayer', { playerId: player.id });

test('adds a player by a code typed with spaces, a dash and lower case', async () => {
  const team = await createTeam();
  await db.doc('players/zoe').set({ playerCode: 'AB12CD34', displayName: 'Zoë 李' });

  await addByCode(team, ' ab12-cd34 ');

  expect(await findRecords('rosterEntries', { teamId: team.id })).toMatchObject([
    { playerId: 'zoe', displayName: 'Zoë 李', jersey: null, removedAt: null },
  ]);
  expect(await findEvents(team, 'roster_add')).toMatchObject([{ playerName: 'Zoë 李' }]);
  expect((await getRecord('teams', team.id)).playerCount).toBe(1);
});

test('refuses an unknown code', async () => {
  expect(await getRefusal(addByCode(await createTeam(), 'ZZZZ9999'))).toBe('No player found');
});

test('refuses a player who is on the roster', async () => {
  const { team, player } = await createScenario();
  expect(await getRefusal(addByCode(team, player.playerCode))).toBe('Already on roster');
});

test('removing a player twice counts once', async () => {
  const { team, player } = await createScenario({ playerCount: 2 });
  await removePlayer(team, player);
  await removePlayer(team, player);

  expect((await getRecord('teams', team.id)).playerCount).toBe(1);
  expect(await findEvents(team, 'roster_remove')).toHaveLength(1);
});

test('a removed player is never marked missed', async () => {
  const { team, assignment, players } = await createScenario({ playerCount: 2 });
  await removePlayer(team, players[0]);

  await runStatusJob(services, getDeadline(assignment));

  expect(await findEvents(team, 'missed')).toMatchObject([{ playerId: players[1].id }]);
});

test('a removed player does not hold an assignment open', async () => {
  const { team, assignment, players } = await createScenario({ playerCount: 2 });
  await removePlayer(team, players[0]);
  expect(await getAssignmentStatus(assignment)).toBe('open');

  await submitResult(assignment, players[1]);
  expect(await getAssignmentStatus(assignment)).toBe('closed');
});

test('an assignment that syncs after its only player was removed closes at once', async () => {
  const scenario = await createScenario();
  await removePlayer(scenario.team, scenario.player);
  expect((await createAssignment(scenario.team, scenario)).status).toBe('closed');
});

test('a returning player gets their jersey, position and history back', async () => {
  const { team, assignment, player } = await createScenario();
  const fields = { jersey: 0, position: 'G' };
  await applyHeadEdit(team, 'updateRosterEntry', { playerId: player.id, fields });
  await submitResult(assignment, player);
  await removePlayer(team, player);

  await addByCode(team, player.playerCode);

  expect(await findRecords('rosterEntries', { teamId: team.id })).toMatchObject([
    { ...fields, removedAt: null },
  ]);
  expect((await getSeasonTotals(team)).fg).toEqual({ made: 14, attempted: 20 });
});

test('a returning player reopens the assignment that their removal closed', async () => {
  const { team, assignment, player } = await createScenario();
  await removePlayer(team, player);
  expect(await getAssignmentStatus(assignment)).toBe('closed');

  await addByCode(team, player.playerCode);

  expect(await getAssignmentStatus(assignment)).toBe('open');
  expect((await getTarget(assignment, player)).isExcused).toBe(false);
});

test('a returning player stays excused from work whose deadline has passed', async () => {
  const { team, assignment, player } = await createScenario({ dueAt: Date.now() - 2 * DAY_MS });
  await removePlayer(team, player);
  await addByCode(team, player.playerCode);

  await runStatusJob(services);

  expect(await getTarget(assignment, player)).toMatchObject({ status: 'pending', isExcused: true });
  expect(await findEvents(team, 'missed')).toEqual([]);
});
