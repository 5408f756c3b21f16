import { randomUUID } from 'node:crypto';
import { signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { disconnectAdmin } from '../../dev/emulators/admin.js';
import { connectClient } from '../../dev/emulators/client.js';
import { createCoach, createPlayer, createUniqueEmail } from '../support/fixtures/accounts.js';
import { inviteEmail } from '../support/fixtures/invites.js';
import { createTeamWithRoles, ROLES } from '../support/fixtures/roles.js';
import {
  buildEdit,
  createAssignment,
  createDrill,
  createTeam,
  DRILL_FIELDS,
} from '../support/fixtures/teams.js';

const SUCCESS = 'success';
const NO_ACCESS = 'You no longer have access to this team.';
const TEAM_FIELDS = { name: 'Junior Varsity', season: '2027' };

function buildOutcomes({ head, assistant, others }) {
  return {
    head,
    assistant,
    revokedAssistant: others,
    outsider: others,
    player: others,
    signedOut: 'functions/unauthenticated',
  };
}

const ANY_ACCOUNT = buildOutcomes({ head: SUCCESS, assistant: SUCCESS, others: SUCCESS });
const MEMBERS_ONLY = buildOutcomes({ head: SUCCESS, assistant: SUCCESS, others: NO_ACCESS });
const HEAD_ONLY = { ...MEMBERS_ONLY, assistant: 'Only the head coach can do that.' };

const client = connectClient();
afterAll(() => Promise.all([client.dispose(), disconnectAdmin()]));

/** Calls the Functions emulator. Returns SUCCESS, the refusal's message or the error's code. */
async function callAs(user, name, request) {
  if (user) await signInWithEmailAndPassword(client.auth, user.email, user.password);
  else await signOut(client.auth);
  const callable = httpsCallable(client.functions, `arcbook-${name}`);
  return callable(request).then(
    () => SUCCESS,
    (error) => error.details?.refusal ?? error.code,
  );
}

/** The head coach calls last, since that call can end the other roles' access. */
async function callAsEachRole(users, name, buildRequest) {
  const outcomes = {};
  for (const role of ROLES.toReversed())
    outcomes[role] = await callAs(users[role], name, await buildRequest());
  return outcomes;
}

test.each([
  ['createInvite', (team) => ({ teamId: team.id, email: createUniqueEmail() })],
  ['revokeInvite', (team) => inviteEmail(team)],
  ['revokeAssistant', (team, users) => ({ teamId: team.id, coachId: users.assistant.id })],
  ['deleteTeam', (team) => ({ teamId: team.id, typedName: team.name })],
])('only the head coach can call %s', async (name, buildRequest) => {
  const { team, users } = await createTeamWithRoles();
  const request = await buildRequest(team, users);
  expect(await callAsEachRole(users, name, () => request)).toEqual(HEAD_ONLY);
});

test('only the team’s coaches can call addPlayer', async () => {
  const { team, users } = await createTeamWithRoles();
  const buildRequest = async () => ({
    teamId: team.id,
    playerCode: (await createPlayer()).playerCode,
  });
  expect(await callAsEachRole(users, 'addPlayer', buildRequest)).toEqual(MEMBERS_ONLY);
});

test.each([
  ['createTeam', ANY_ACCOUNT, () => ({ teamId: randomUUID(), payload: { fields: TEAM_FIELDS } })],
  ['updateTeam', HEAD_ONLY, () => ({ payload: { fields: TEAM_FIELDS } })],
  ['updateDrill', MEMBERS_ONLY, ({ drillId }) => ({ payload: { drillId, fields: DRILL_FIELDS } })],
  ['cancelAssignment', MEMBERS_ONLY, ({ assignmentId }) => ({ payload: { assignmentId } })],
  ['removePlayer', MEMBERS_ONLY, ({ playerId }) => ({ payload: { playerId } })],
])('applyEdit checks the caller’s role for %s', async (type, expectedOutcomes, buildFields) => {
  const { team, users } = await createTeamWithRoles();
  const drill = await createDrill(team);
  const assignment = await createAssignment(team, { drills: [drill], players: [users.player] });
  const ids = { drillId: drill.id, assignmentId: assignment.id, playerId: users.player.id };
  const buildRequest = () => buildEdit(team.head, { type, teamId: team.id, ...buildFields(ids) });

  expect(await callAsEachRole(users, 'applyEdit', buildRequest)).toEqual(expectedOutcomes);
});

describe.each(['acceptInvite', 'declineInvite'])('%s', (name) => {
  test('succeeds only for the invited coach', async () => {
    const { team, users } = await createTeamWithRoles();
    const invitee = await createCoach();
    const invite = await inviteEmail(team, invitee.email);
    const refusal = 'This invite is no longer available.';

    expect(await callAsEachRole(users, name, () => invite)).toEqual(
      buildOutcomes({ head: refusal, assistant: refusal, others: refusal }),
    );
    expect(await callAs(invitee, name, invite)).toBe(SUCCESS);
  });

  test('refuses an unverified email', async () => {
    const invitee = await createCoach({ isEmailVerified: false });
    const invite = await inviteEmail(await createTeam(), invitee.email);
    expect(await callAs(invitee, name, invite)).toBe('Verify your email address first.');
  });
});

test.each([
  'applyEdit',
  'addPlayer',
  'createInvite',
  'revokeInvite',
  'acceptInvite',
  'declineInvite',
  'revokeAssistant',
  'deleteTeam',
])('%s refuses a request without data', async (name) => {
  expect(await callAs(await createCoach(), name, null)).toMatch(/^Invalid/);
});
