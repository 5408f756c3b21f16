import {
  createScenario,
  db,
  findEvents,
  getAssignmentStatus,
  getPushes,
  storeResult,
  submitResult,
} from './scenario.js';
import { getMembershipId, getTargetId } from '../../functions/domain/ids.js';
import { processShotResult } from '../../functions/results/processShotResult.js';
import { revokeAssistant } from '../../functions/teams/revokeAssistant.js';
import { getRecord } from '../support/fixtures/records.js';
import { addAssistant } from '../support/fixtures/teams.js';

const failingGateway = { send: () => Promise.reject(new Error('Device token expired')) };

function getMembership(team, coach) {
  return getRecord('teamCoaches', getMembershipId(team.id, coach.id));
}

test('each coach of the team gets one push for a completed workout', async () => {
  const { team, assignment, player } = await createScenario();
  const assistant = await addAssistant(team);

  await submitResult(assignment, player);

  const expectedPush = {
    title: 'Maya Chen completed Morning shooting',
    body: '14/20 · 70.0%',
    refId: getTargetId(assignment.id, player.id),
  };
  expect(getPushes(team.head)).toMatchObject([expectedPush]);
  expect(getPushes(assistant)).toMatchObject([expectedPush]);
});

test.each([
  ['no gateway', undefined],
  ['a failing gateway', failingGateway],
])('the feed event is written with %s', async (_, pushGateway) => {
  const { team, assignment, player } = await createScenario();

  await processShotResult({ db, pushGateway }, await storeResult(assignment, player));

  expect(await findEvents(team, 'completed')).toHaveLength(1);
  expect(await getAssignmentStatus(assignment)).toBe('closed');
});

test('a failed push flags the membership until a push succeeds', async () => {
  const { team, assignment, players } = await createScenario({ playerCount: 2 });

  const resultId = await storeResult(assignment, players[0]);
  await processShotResult({ db, pushGateway: failingGateway }, resultId);
  expect((await getMembership(team, team.head)).hasPushFailure).toBe(true);

  await submitResult(assignment, players[1]);
  expect((await getMembership(team, team.head)).hasPushFailure).toBe(false);
});

test('an assistant revoked during a failing push stays revoked, and the handler finishes', async () => {
  const { team, assignment, player } = await createScenario();
  const assistant = await addAssistant(team);
  async function send(coachId) {
    if (coachId !== assistant.id) return;
    await revokeAssistant(db, team.head, { teamId: team.id, coachId });
    await failingGateway.send();
  }

  await processShotResult({ db, pushGateway: { send } }, await storeResult(assignment, player));

  expect(await getMembership(team, assistant)).toBeNull();
  expect(await getAssignmentStatus(assignment)).toBe('closed');
});
