import { db, getClient, isAllowed, seed } from './environment.js';
import { randomUUID } from 'node:crypto';
import { getWorkoutItemId } from '../../functions/domain/ids.js';
import { revokeAssistant } from '../../functions/teams/revokeAssistant.js';
import { addAssistant, createDrill, createTeam, createWorkout } from '../support/fixtures/teams.js';

/** Each table starts with a valid write, which shows that the others fail by their overrides. */

const SECOND_TEAM_ID = 'second-team';
const OWNERSHIP_CHANGES = [
  ['another owner', { ownerId: 'someone-else' }],
  ['another editor', { editedBy: 'someone-else' }],
  ['archived set', { archived: true }],
  ['an unknown field', { role: 'head' }],
];

beforeAll(async () => {
  const { head } = seed.users;
  await db
    .doc(`teamCoaches/${SECOND_TEAM_ID}_${head.id}`)
    .set({ teamId: SECOND_TEAM_ID, coachId: head.id, role: 'head' });
  await db.doc('workouts/archived-workout').set({ teamId: seed.team.id, archived: true });
});

function createCopy(collection, { id, hasTargets, ...fields }, overrides) {
  return getClient(seed.users.head)
    .doc(`${collection}/${randomUUID()}`)
    .set({ ...fields, ...overrides });
}

function updateDocument(collection, id, fields, user = seed.users.head) {
  return getClient(user).doc(`${collection}/${id}`).update(fields);
}

function describeWrite(title, sendWrite, deniedCases) {
  describe(title, () => {
    test('is allowed with valid fields', async () => {
      expect(await isAllowed(sendWrite({}))).toBe(true);
    });
    test.each(deniedCases)('is denied with %s', async (_, overrides) => {
      expect(await isAllowed(sendWrite(overrides))).toBe(false);
    });
  });
}

const INVALID_NAMES = [
  ['an empty name', { name: '' }],
  ['a name of 61 characters', { name: 'a'.repeat(61) }],
  ['a map as the name', { name: { text: 'Name' } }],
];
const TEAM_CHANGE = ['another of the coach’s teams', { teamId: SECOND_TEAM_ID }];

const INVALID_DRILLS = [
  ...INVALID_NAMES,
  ...OWNERSHIP_CHANGES,
  ['an unknown zone', { zone: 'logo' }],
  ['an unknown shot type', { shotType: 'dunk' }],
  ['free throws off the catch', { zone: 'freethrow' }],
  ['0 target attempts', { targetAttempts: 0 }],
  ['501 target attempts', { targetAttempts: 501 }],
  ['target attempts as text', { targetAttempts: '20' }],
  ['a limit of 121 minutes', { timeLimitMin: 121 }],
  ['notes of 501 characters', { notes: 'a'.repeat(501) }],
];
describeWrite(
  'creating a drill',
  (overrides) => createCopy('drills', seed.drill, overrides),
  INVALID_DRILLS,
);
describeWrite(
  'updating a drill',
  (overrides) => updateDocument('drills', seed.drill.id, { name: 'Renamed', ...overrides }),
  [...INVALID_DRILLS, TEAM_CHANGE],
);

const INVALID_WORKOUTS = [
  ...INVALID_NAMES,
  ...OWNERSHIP_CHANGES,
  ['no drills', { drillIds: [] }],
  ['21 drills', { drillIds: Array(21).fill('drill') }],
  ['a map as a drill id', { drillIds: [{ id: 'drill' }] }],
  ['a null drill id', { drillIds: [null] }],
  ['an empty drill id', { drillIds: ['drill', ''] }],
  ['an oversized drill id', { drillIds: ['a'.repeat(100_000)] }],
  ['a skipped version', { version: 3 }],
];
describeWrite(
  'creating a workout',
  (overrides) => createCopy('workouts', seed.workout, overrides),
  INVALID_WORKOUTS,
);
describeWrite(
  'updating a workout',
  async (overrides) => {
    const { id } = await createWorkout(seed.team, { drills: [seed.drill] });
    await updateDocument('workouts', id, { version: 2, ...overrides });
  },
  [...INVALID_WORKOUTS, TEAM_CHANGE, ['an unchanged version', { version: 1 }]],
);

describeWrite(
  'updating a workout item',
  (overrides) =>
    updateDocument('workoutItems', getWorkoutItemId(seed.workout.id, 0), {
      position: 0,
      ...overrides,
    }),
  [
    TEAM_CHANGE,
    ['a drill that the workout does not list', { drillId: 'other' }],
    ['another position', { position: 1 }],
  ],
);

describeWrite(
  'creating an assignment',
  (overrides) => createCopy('assignments', seed.assignment, { dueAt: new Date(), ...overrides }),
  [
    ...INVALID_NAMES,
    ['another team’s workout', { teamId: SECOND_TEAM_ID }],
    ['a deleted workout', { workoutId: 'archived-workout' }],
    ['both a workout and a drill', { drillId: 'drill' }],
    ['another creator', { createdBy: 'someone-else' }],
    ['the status closed', { status: 'closed' }],
    ['hasTargets set', { hasTargets: true }],
    ['no drills', { drills: [] }],
    ['text as the drills', { drills: 'drill' }],
    ['31 players', { playerIds: Array(31).fill('player') }],
    ['a due time as text', { dueAt: 'tomorrow' }],
    ['a due time in the year 9999', { dueAt: new Date('9999-01-01') }],
    ['a deadline that has passed', { dueAt: new Date('2020-01-01') }],
    ['13 occurrences', { seriesLength: 13 }],
  ],
);

describeWrite(
  'updating a team',
  (overrides) => updateDocument('teams', seed.team.id, { name: 'Renamed', ...overrides }),
  [
    ['a name of 1 character', { name: 'V' }],
    ['a name of 41 characters', { name: 'a'.repeat(41) }],
    ['an empty season', { season: '' }],
    ['another head coach', { headCoachId: 'someone-else' }],
    ['another player count', { playerCount: 0 }],
    ['deletedAt set', { deletedAt: new Date() }],
  ],
);

test('a revoked assistant can no longer update their own drill', async () => {
  const team = await createTeam();
  const assistant = await addAssistant(team);
  const { id } = await createDrill(team, {}, assistant);
  expect(await isAllowed(updateDocument('drills', id, { name: 'Before' }, assistant))).toBe(true);

  await revokeAssistant(db, team.head, { teamId: team.id, coachId: assistant.id });

  expect(await isAllowed(updateDocument('drills', id, { name: 'After' }, assistant))).toBe(false);
});
