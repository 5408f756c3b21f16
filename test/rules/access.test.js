import { db, getAllowedRoles, seed } from './environment.js';
import { getReceiptCollection } from '../../functions/domain/edits/receipt.js';
import { processShotResult } from '../../functions/results/processShotResult.js';
import { buildShotResult } from '../support/fixtures/results.js';
import { MEMBER_ROLES } from '../support/fixtures/roles.js';

jest.mock('firebase-functions/logger');

const SERVER_TEAM_COLLECTIONS = [
  'teamCoaches',
  'invites',
  'rosterEntries',
  'assignmentTargets',
  'ledgers',
  'feedEvents',
];
const TEAM_COLLECTIONS = [
  ...SERVER_TEAM_COLLECTIONS,
  'drills',
  'workouts',
  'workoutItems',
  'assignments',
  'shotResults',
];
const OTHER_COLLECTIONS = [
  'teams',
  'coaches',
  'editReceipts',
  'players',
  'rejectedResults',
  'commitReceipts',
];
const SERVER_COLLECTIONS = [
  ...SERVER_TEAM_COLLECTIONS,
  'players',
  'rejectedResults',
  'commitReceipts',
];

/** One stored document snapshot for each collection. */
const samples = {};

beforeAll(async () => {
  const { team, assignment, users } = seed;
  for (const made of [14, 21]) {
    const { id } = await db
      .collection('shotResults')
      .add(buildShotResult(assignment, users.player, { made }));
    await processShotResult({ db }, id);
  }
  const getFirstDocument = async (query) => (await query.limit(1).get()).docs[0];
  const buildTeamQuery = (name) => db.collection(name).where('teamId', '==', team.id);
  for (const name of TEAM_COLLECTIONS) samples[name] = await getFirstDocument(buildTeamQuery(name));
  Object.assign(samples, {
    invites: await getFirstDocument(
      buildTeamQuery('invites').where('email', '==', users.assistant.email),
    ),
    teams: await db.doc(`teams/${team.id}`).get(),
    coaches: await db.doc(`coaches/${team.head.id}`).get(),
    editReceipts: await getFirstDocument(db.collection(getReceiptCollection(team.head.id))),
    players: await getFirstDocument(db.collection('players')),
    rejectedResults: await getFirstDocument(db.collection('rejectedResults')),
    commitReceipts: await getFirstDocument(db.collection('commitReceipts')),
  });
});

/** The client SDK does not accept the Admin SDK's Timestamp. */
function getSampleFields(name) {
  const entries = Object.entries(samples[name].data());
  return Object.fromEntries(entries.map(([key, value]) => [key, value?.toDate?.() ?? value]));
}

const getDocument = (client, name) => client.doc(samples[name].ref.path);
const getCollection = (client, name) => client.collection(samples[name].ref.parent.path);

test.each([
  ...TEAM_COLLECTIONS.map((name) => [name, MEMBER_ROLES]),
  ['teams', MEMBER_ROLES],
  ['coaches', ['head']],
  ['editReceipts', ['head']],
  ['players', []],
  ['rejectedResults', []],
  ['commitReceipts', []],
])('a document of %s is readable by %j', async (name, expectedRoles) => {
  expect(await getAllowedRoles((client) => getDocument(client, name).get())).toEqual(expectedRoles);
});

test.each(TEAM_COLLECTIONS)('only the team’s coaches query its %s', async (name) => {
  const queryTeam = (client) => client.collection(name).where('teamId', '==', seed.team.id).get();
  expect(await getAllowedRoles(queryTeam)).toEqual(MEMBER_ROLES);
});

test.each([...TEAM_COLLECTIONS, ...OTHER_COLLECTIONS])('nobody lists all %s', async (name) => {
  expect(await getAllowedRoles((client) => getCollection(client, name).get())).toEqual([]);
});

test.each([...SERVER_COLLECTIONS, 'teams'])('nobody creates %s', async (name) => {
  const createCopy = (client) => getCollection(client, name).add(getSampleFields(name));
  expect(await getAllowedRoles(createCopy)).toEqual([]);
});

test.each([
  ...['teams', 'coaches', 'drills', 'workoutItems'].map((name) => [name, ['head']]),
  ...[...SERVER_COLLECTIONS, 'assignments', 'shotResults', 'editReceipts'].map((name) => [
    name,
    [],
  ]),
])('a document of %s can be rewritten by %j', async (name, expectedRoles) => {
  const rewriteDocument = (client) => getDocument(client, name).set(getSampleFields(name));
  expect(await getAllowedRoles(rewriteDocument)).toEqual(expectedRoles);
});

test.each([...TEAM_COLLECTIONS, ...OTHER_COLLECTIONS])('nobody deletes %s', async (name) => {
  expect(await getAllowedRoles((client) => getDocument(client, name).delete())).toEqual([]);
});
