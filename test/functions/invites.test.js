import { db, findEvents, getRefusal } from './scenario.js';
import { acceptInvite, declineInvite, revokeInvite } from '../../functions/teams/invites.js';
import { revokeAssistant } from '../../functions/teams/revokeAssistant.js';
import { createCoach } from '../support/fixtures/accounts.js';
import { inviteEmail } from '../support/fixtures/invites.js';
import { findRecords } from '../support/fixtures/records.js';
import { createTeam } from '../support/fixtures/teams.js';

const UNAVAILABLE_MESSAGE = 'This invite is no longer available.';

let team, invitee, invite;
const expireInvite = () =>
  db.doc(`invites/${invite.inviteId}`).update({ expiresAt: new Date(Date.now() - 1) });
const findAssistants = () => findRecords('teamCoaches', { teamId: team.id, role: 'assistant' });

beforeEach(async () => {
  team = await createTeam();
  invitee = await createCoach({ displayName: 'Luis Ortega' });
  invite = await inviteEmail(team, ` ${invitee.email.toUpperCase()} `);
});

test('accepting adds the assistant and a feed event', async () => {
  expect(await acceptInvite(db, invitee, invite)).toEqual({ teamId: team.id });

  expect(await findAssistants()).toMatchObject([{ coachId: invitee.id, email: invitee.email }]);
  expect(await findEvents(team, 'assistant_added')).toMatchObject([{ coachName: 'Luis Ortega' }]);
});

describe.each([
  ['an expired', expireInvite, 'This invite has expired. Ask for a new one.'],
  ['a revoked', () => revokeInvite(db, team.head, invite), UNAVAILABLE_MESSAGE],
  ['a declined', () => declineInvite(db, invitee, invite), UNAVAILABLE_MESSAGE],
])('%s invite', (_, endInvite, message) => {
  beforeEach(endInvite);

  test('cannot be accepted', async () => {
    expect(await getRefusal(acceptInvite(db, invitee, invite))).toBe(message);
    expect(await findAssistants()).toEqual([]);
  });

  test('can be sent again', async () => {
    expect(await getRefusal(inviteEmail(team, invitee.email))).toBeNull();
  });
});

test('someone else’s invite cannot be accepted', async () => {
  expect(await getRefusal(acceptInvite(db, await createCoach(), invite))).toBe(UNAVAILABLE_MESSAGE);
});

test('a revoked assistant cannot rejoin with the old invite', async () => {
  await acceptInvite(db, invitee, invite);
  await revokeAssistant(db, team.head, { teamId: team.id, coachId: invitee.id });

  expect(await getRefusal(acceptInvite(db, invitee, invite))).toBe(UNAVAILABLE_MESSAGE);
  expect(await findAssistants()).toEqual([]);
});

test('an accepted invite cannot be revoked', async () => {
  await acceptInvite(db, invitee, invite);
  expect(await getRefusal(revokeInvite(db, team.head, invite))).toBe(
    'This invite has already been accepted.',
  );
});

test('an email that is on the team cannot be invited', async () => {
  const refusal = await getRefusal(inviteEmail(team, team.head.email.toUpperCase()));
  expect(refusal).toBe('That coach is already on this team.');
});

test('an email with a pending invite cannot be invited again', async () => {
  expect(await getRefusal(inviteEmail(team, invitee.email))).toBe(
    'That coach already has an invite.',
  );
});

test('the head coach cannot be revoked', async () => {
  const request = revokeAssistant(db, team.head, { teamId: team.id, coachId: team.head.id });
  expect(await getRefusal(request)).toBe('The head coach can’t be removed.');
});
