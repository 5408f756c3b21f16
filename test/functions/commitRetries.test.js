import { applyHeadEdit, db, findEvents, getRefusal } from './scenario.js';
import { addPlayer } from '../../functions/roster/addPlayer.js';
import { deleteTeam } from '../../functions/teams/deleteTeam.js';
import { acceptInvite, declineInvite, revokeInvite } from '../../functions/teams/invites.js';
import { revokeAssistant } from '../../functions/teams/revokeAssistant.js';
import { createCoach, createPlayer } from '../support/fixtures/accounts.js';
import { inviteEmail } from '../support/fixtures/invites.js';
import { findRecords, getRecord } from '../support/fixtures/records.js';
import { addAssistant, addRosterPlayer, createTeam } from '../support/fixtures/teams.js';
import { retryAfterNextAbort, retryAfterNextCommit } from './transactionRetries.js';

let team;
beforeEach(async () => {
  team = await createTeam();
});
afterEach(() => jest.restoreAllMocks());

const addToRoster = ({ playerCode }) => addPlayer(db, team.head, { teamId: team.id, playerCode });
const getPlayerCount = async () => (await getRecord('teams', team.id)).playerCount;

describe('retried after a commit that was applied', () => {
  test('addPlayer succeeds and adds the player once', async () => {
    const player = await createPlayer();
    retryAfterNextCommit();

    expect(await addToRoster(player)).toEqual({ playerId: player.id });
    expect(await getPlayerCount()).toBe(1);
    expect(await findEvents(team, 'roster_add')).toHaveLength(1);
  });

  test('createInvite returns the id of its one invite', async () => {
    retryAfterNextCommit();

    const { inviteId } = await inviteEmail(team);

    expect(await findRecords('invites', { teamId: team.id })).toMatchObject([{ id: inviteId }]);
  });

  test('acceptInvite succeeds and adds the assistant once', async () => {
    const invitee = await createCoach();
    const invite = await inviteEmail(team, invitee.email);
    retryAfterNextCommit();

    expect(await acceptInvite(db, invitee, invite)).toEqual({ teamId: team.id });
    expect(await findEvents(team, 'assistant_added')).toHaveLength(1);
  });

  test('declineInvite succeeds', async () => {
    const invitee = await createCoach();
    const invite = await inviteEmail(team, invitee.email);
    retryAfterNextCommit();

    expect(await getRefusal(declineInvite(db, invitee, invite))).toBeNull();
  });

  test('revokeInvite succeeds', async () => {
    const invite = await inviteEmail(team);
    retryAfterNextCommit();

    expect(await getRefusal(revokeInvite(db, team.head, invite))).toBeNull();
  });

  test('revokeAssistant succeeds', async () => {
    const { id: coachId } = await addAssistant(team);
    retryAfterNextCommit();

    const request = revokeAssistant(db, team.head, { teamId: team.id, coachId });
    expect(await getRefusal(request)).toBeNull();
  });

  test('deleteTeam succeeds', async () => {
    retryAfterNextCommit();

    const request = deleteTeam(db, team.head, { teamId: team.id, typedName: team.name });
    expect(await getRefusal(request)).toBeNull();
  });

  test('applyEdit succeeds and applies the edit once', async () => {
    const player = await addRosterPlayer(team);
    retryAfterNextCommit();

    await applyHeadEdit(team, 'removePlayer', { playerId: player.id });

    expect(await getPlayerCount()).toBe(0);
  });
});

describe('retried after an abort', () => {
  test('addPlayer adds the player', async () => {
    const player = await createPlayer();
    retryAfterNextAbort();

    await addToRoster(player);

    expect(await getPlayerCount()).toBe(1);
  });

  test('addPlayer is refused if another request added the player meanwhile', async () => {
    const player = await createPlayer();
    retryAfterNextAbort(() => addToRoster(player));

    expect(await getRefusal(addToRoster(player))).toBe('Already on roster');
    expect(await getPlayerCount()).toBe(1);
  });
});
