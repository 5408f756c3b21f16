import { getAllowedRoles, getClient, isAllowed, seed } from './environment.js';
import { randomUUID } from 'node:crypto';
import { buildAssignmentContent } from '../../functions/domain/assignmentContent.js';
import { DAY_MS } from '../../functions/domain/days.js';
import { editSchema } from '../../functions/domain/edits/edit.js';
import { commitEdit } from '../../src/lib/sync/sendEdit.js';
import { findRecords, getRecord } from '../support/fixtures/records.js';
import { MEMBER_ROLES } from '../support/fixtures/roles.js';
import {
  applyEditAs,
  buildEdit,
  createDrill,
  createWorkout,
  DRILL_FIELDS,
} from '../support/fixtures/teams.js';

/** The app resends a denied batch to the server, so only these tests notice a wrong denial. */

const createIds = (length) => Array.from({ length }, () => randomUUID());
const buildWorkoutFields = (drillCount) => ({
  name: 'Morning shooting',
  description: '',
  drillIds: createIds(drillCount),
});

/** `original` is the document that the edit started from. A null `user` poses as the head coach. */
function parseEdit(user, type, payload, original) {
  const fields = { type, teamId: seed.team.id, payload, baseEditId: original?.editId ?? null };
  return editSchema.parse(buildEdit(user ?? seed.users.head, fields));
}

function commitAs(user, ...editArguments) {
  return commitEdit(getClient(user), parseEdit(user, ...editArguments));
}

function buildAssignmentsPayload(content, occurrenceCount) {
  const occurrences = createIds(occurrenceCount).map((assignmentId, index) => ({
    assignmentId,
    dueAt: Date.now() + index * DAY_MS,
  }));
  return { content: buildAssignmentContent({ playerIds: createIds(30), ...content }), occurrences };
}

test.each([
  ['a drill', 'createDrill', () => ({ drillId: randomUUID(), fields: DRILL_FIELDS })],
  [
    'a workout of 20 drills',
    'createWorkout',
    () => ({ workoutId: randomUUID(), fields: buildWorkoutFields(20) }),
  ],
  [
    'an assignment of one drill',
    'createAssignments',
    () => buildAssignmentsPayload({ drills: [seed.drill] }, 1),
  ],
  [
    '12 assignments of 20 drills for 30 players',
    'createAssignments',
    () =>
      buildAssignmentsPayload({ workout: seed.workout, drills: Array(20).fill(seed.drill) }, 12),
  ],
])('only the team’s coaches create %s', async (_, type, buildPayload) => {
  expect(await getAllowedRoles((client, user) => commitAs(user, type, buildPayload()))).toEqual(
    MEMBER_ROLES,
  );
});

test.each(MEMBER_ROLES)('only its owner updates a drill of the %s', async (ownerRole) => {
  async function updateNewDrill(client, user) {
    const drill = await createDrill(seed.team, {}, seed.users[ownerRole]);
    await commitAs(
      user,
      'updateDrill',
      { drillId: drill.id, fields: { ...drill, name: 'Renamed' } },
      drill,
    );
  }
  expect(await getAllowedRoles(updateNewDrill)).toEqual([ownerRole]);
});

test.each([
  [1, 20],
  [20, 20],
  [20, 1],
])('only its owner updates a workout from %i drills to %i', async (oldCount, newCount) => {
  async function updateNewWorkout(client, user) {
    const workout = await createWorkout(seed.team, { drills: Array(oldCount).fill(seed.drill) });
    await commitAs(
      user,
      'updateWorkout',
      { workoutId: workout.id, fields: buildWorkoutFields(newCount) },
      workout,
    );
    expect(await findRecords('workoutItems', { workoutId: workout.id })).toHaveLength(newCount);
  }
  expect(await getAllowedRoles(updateNewWorkout)).toEqual(['head']);
});

test('only the head coach renames the team, to 40 emoji too', async () => {
  const fields = { name: '🏀'.repeat(40), season: '🏀'.repeat(20) };
  const renameTeam = async (client, user) =>
    commitAs(user, 'updateTeam', { fields }, await getRecord('teams', seed.team.id));
  expect(await getAllowedRoles(renameTeam)).toEqual(['head']);
});

describe.each(['🏀', '投', '𠮷'])('text of the greatest length in %s', (character) => {
  const name = character.repeat(60);
  const notes = `${character}\n${character.repeat(498)}`;

  test.each([
    ['createDrill', () => ({ drillId: randomUUID(), fields: { ...DRILL_FIELDS, name, notes } })],
    [
      'createWorkout',
      () => ({
        workoutId: randomUUID(),
        fields: { ...buildWorkoutFields(1), name, description: notes },
      }),
    ],
    [
      'createAssignments',
      () => buildAssignmentsPayload({ drills: [{ ...seed.drill, name, notes }] }, 1),
    ],
  ])('is allowed in %s', async (type, buildPayload) => {
    expect(await isAllowed(commitAs(seed.users.head, type, buildPayload()))).toBe(true);
  });
});

test('a replayed batch is denied', async () => {
  const { head } = seed.users;
  const workout = await createWorkout(seed.team, { drills: [seed.drill] });
  const edit = parseEdit(
    head,
    'updateWorkout',
    { workoutId: workout.id, fields: workout },
    workout,
  );
  await commitEdit(getClient(head), edit);

  expect(await isAllowed(commitEdit(getClient(head), edit))).toBe(false);
  expect((await getRecord('workouts', workout.id)).version).toBe(2);
});

test.each([
  ['a teammate has edited since', 'updateDrill'],
  ['a teammate has deleted', 'deleteDrill'],
])('the owner’s update of a drill that %s is left to the server', async (_, type) => {
  const drill = await createDrill(seed.team);
  const payload = { drillId: drill.id, fields: DRILL_FIELDS };
  await applyEditAs(seed.users.assistant, { type, teamId: seed.team.id, payload });

  expect(await isAllowed(commitAs(seed.users.head, 'updateDrill', payload, drill))).toBe(false);
});
