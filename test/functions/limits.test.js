import { applyHeadEdit, createScenario, db, getRefusal, runConcurrently } from './scenario.js';
import { deleteTeam } from '../../functions/teams/deleteTeam.js';
import { acceptInvite } from '../../functions/teams/invites.js';
import { createCoach } from '../support/fixtures/accounts.js';
import { inviteEmail } from '../support/fixtures/invites.js';
import { findRecords, getRecord } from '../support/fixtures/records.js';
import { addAssistant, addRosterPlayer, createTeam } from '../support/fixtures/teams.js';

const TEAM_LIMIT_MESSAGE = 'You can be on up to 10 teams.';

async function expectOneOfThreeToSucceed(sendRequest, message) {
  const refusals = await runConcurrently(3, (index) => getRefusal(sendRequest(index)));
  expect(refusals.filter(Boolean)).toEqual([message, message]);
}

async function createCoachWithTeams(teamCount) {
  const head = await createCoach();
  for (let index = 0; index < teamCount; index += 1) await createTeam({ head });
  return head;
}

test('concurrent creations stop at 10 teams', async () => {
  const head = await createCoachWithTeams(9);
  await expectOneOfThreeToSucceed(() => createTeam({ head }), TEAM_LIMIT_MESSAGE);
  expect(await findRecords('teamCoaches', { coachId: head.id })).toHaveLength(10);
});

test('concurrent acceptances stop at 10 teams, counting both roles', async () => {
  const coach = await createCoachWithTeams(9);
  const invites = [];
  while (invites.length < 3) invites.push(await inviteEmail(await createTeam(), coach.email));

  await expectOneOfThreeToSucceed(
    (index) => acceptInvite(db, coach, invites[index]),
    TEAM_LIMIT_MESSAGE,
  );

  expect(await getRefusal(createTeam({ head: coach }))).toBe(TEAM_LIMIT_MESSAGE);
});

test('a deleted team does not count toward the 10', async () => {
  const head = await createCoachWithTeams(9);
  const team = await createTeam({ head });
  await deleteTeam(db, head, { teamId: team.id, typedName: team.name });
  expect(await getRefusal(createTeam({ head }))).toBeNull();
});

test('concurrent additions stop at 30 players, not counting former ones', async () => {
  const { team, player } = await createScenario({ playerCount: 30 });
  await applyHeadEdit(team, 'removePlayer', { playerId: player.id });

  await expectOneOfThreeToSucceed(() => addRosterPlayer(team), 'A team can have up to 30 players.');

  expect(await findRecords('rosterEntries', { teamId: team.id, removedAt: null })).toHaveLength(30);
  expect((await getRecord('teams', team.id)).playerCount).toBe(30);
});

test('concurrent invites stop at 5 assistants, counting pending invites', async () => {
  const team = await createTeam();
  for (let index = 0; index < 3; index += 1) await addAssistant(team);
  await inviteEmail(team);

  await expectOneOfThreeToSucceed(
    () => inviteEmail(team),
    'A team can have up to 5 assistants, counting pending invites.',
  );

  expect(await findRecords('invites', { teamId: team.id, status: 'pending' })).toHaveLength(2);
});
