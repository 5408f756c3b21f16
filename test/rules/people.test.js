import { db, getAllowedRoles, getClient, isAllowed, seed } from './environment.js';
import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
import { getMembershipId } from '../../functions/domain/ids.js';
import { deleteTeam } from '../../functions/teams/deleteTeam.js';
import { createUniqueEmail } from '../support/fixtures/accounts.js';
import { SIGNED_IN_ROLES } from '../support/fixtures/roles.js';
import { createTeam } from '../support/fixtures/teams.js';

describe('memberships', () => {
  test.each(['head', 'assistant'])('nobody gives themselves the role %s', async (role) => {
    const teamId = seed.team.id;
    const writeRole = (client, user) => {
      const coachId = user?.id ?? 'anonymous';
      return client
        .doc(`teamCoaches/${getMembershipId(teamId, coachId)}`)
        .set({ teamId, coachId, role });
    };
    expect(await getAllowedRoles(writeRole)).toEqual([]);
  });

  test('a coach queries only their own across teams', async () => {
    const queryMemberships = (client) =>
      client.collection('teamCoaches').where('coachId', '==', seed.users.assistant.id).get();
    expect(await getAllowedRoles(queryMemberships)).toEqual(['assistant']);
  });

  test('deleting a team ends its head coach’s access', async () => {
    const team = await createTeam();
    const readTeam = () => getClient(team.head).doc(`teams/${team.id}`).get();
    expect(await isAllowed(readTeam())).toBe(true);
    await deleteTeam(db, team.head, { teamId: team.id, typedName: team.name });
    expect(await isAllowed(readTeam())).toBe(false);
  });
});

describe('profiles', () => {
  test.each([
    ['a name', true, {}],
    ['a name of 60 emoji', true, { displayName: '🏀'.repeat(60) }],
    ['an empty name', false, { displayName: '' }],
    ['a map as the name', false, { displayName: { first: 'Dana' } }],
    ['someone else’s email', false, { email: 'other@arcbook.test' }],
    ['a role', false, { role: 'head' }],
  ])('a new profile with %s: allowed is %s', async (_, expected, overrides) => {
    const user = { id: randomUUID(), email: createUniqueEmail(), isEmailVerified: false };
    const profile = {
      email: user.email,
      displayName: 'Dana',
      createdAt: serverTimestamp(),
      ...overrides,
    };
    expect(await isAllowed(getClient(user).doc(`coaches/${user.id}`).set(profile))).toBe(expected);
  });

  test('only that coach creates an edit receipt', async () => {
    const createReceipt = (client) =>
      client
        .collection(`coaches/${seed.users.head.id}/editReceipts`)
        .add({ didOverwrite: false, expiresAt: new Date() });
    expect(await getAllowedRoles(createReceipt)).toEqual(['head']);
  });
});

describe('received invites', () => {
  const queryInvites = (client) =>
    client
      .collection('invites')
      .where('email', '==', seed.users.outsider.email)
      .where('status', '==', 'pending')
      .get();

  test('are visible only to their addressee', async () => {
    expect(await getAllowedRoles(queryInvites)).toEqual(['outsider']);
  });

  test('match an email in any case', async () => {
    const user = { ...seed.users.outsider, email: seed.users.outsider.email.toUpperCase() };
    expect(await isAllowed(queryInvites(getClient(user)))).toBe(true);
  });

  test('are hidden from an unverified email', async () => {
    const user = { ...seed.users.outsider, isEmailVerified: false };
    expect(await isAllowed(queryInvites(getClient(user)))).toBe(false);
  });
});

describe('players', () => {
  test('any account finds one by exact code', async () => {
    const queryByCode = (client) =>
      client.collection('players').where('playerCode', '==', seed.users.player.playerCode).get();
    expect(await getAllowedRoles(queryByCode)).toEqual(SIGNED_IN_ROLES);
  });

  test.each([
    ['a limit', (players) => players.limit(1)],
    ['a code range', (players) => players.where('playerCode', '>=', '00000000')],
    ['a code inequality', (players) => players.where('playerCode', '!=', '00000000')],
    ['a cursor', (players) => players.orderBy('playerCode').startAt('00000000').limit(1)],
    ['a name', (players) => players.where('displayName', '==', 'Maya Chen')],
  ])('nobody lists them by %s', async (_, buildQuery) => {
    expect(
      await getAllowedRoles((client) => buildQuery(client.collection('players')).get()),
    ).toEqual([]);
  });
});
