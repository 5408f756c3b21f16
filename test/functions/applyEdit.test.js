import { applyHeadEdit, createScenario, findEvents, getRefusal } from './scenario.js';
import { randomUUID } from 'node:crypto';
import { findRecords, getRecord } from '../support/fixtures/records.js';
import {
  addAssistant,
  applyEditAs,
  createDrill,
  createTeam,
  DRILL_FIELDS,
} from '../support/fixtures/teams.js';

let team, drills, workout, assignment, assistant;
beforeEach(async () => {
  ({ team, drills, workout, assignment } = await createScenario({ drillCount: 3 }));
  assistant = await addAssistant(team);
});

function buildWorkoutUpdate(fields) {
  const payload = { workoutId: workout.id, fields: { ...workout, ...fields } };
  return {
    id: randomUUID(),
    type: 'updateWorkout',
    teamId: team.id,
    baseEditId: workout.editId,
    payload,
  };
}

test('an assistant edits the head coach’s workout, and its owner stays', async () => {
  const receipt = await applyEditAs(assistant, buildWorkoutUpdate({ name: 'Evening' }));

  expect(receipt).toEqual({ didOverwrite: false });
  expect(await getRecord('workouts', workout.id)).toMatchObject({
    name: 'Evening',
    version: 2,
    ownerId: team.head.id,
    editedBy: assistant.id,
  });
});

test('a replayed edit applies once', async () => {
  const edit = buildWorkoutUpdate({ name: 'Evening' });
  await applyEditAs(assistant, edit);
  await applyEditAs(assistant, edit);
  expect((await getRecord('workouts', workout.id)).version).toBe(2);
});

test('of two saves from one version the later wins whole', async () => {
  await applyEditAs(
    team.head,
    buildWorkoutUpdate({ name: 'Long', drillIds: [...workout.drillIds, drills[0].id] }),
  );
  const laterFields = { name: 'Short', drillIds: [drills[2].id] };

  await applyEditAs(assistant, buildWorkoutUpdate(laterFields));

  expect(await getRecord('workouts', workout.id)).toMatchObject({ ...laterFields, version: 3 });
  expect(await findRecords('workoutItems', { workoutId: workout.id })).toMatchObject([
    { drillId: drills[2].id, position: 0 },
  ]);
});

test('an overwrite is reported to both coaches', async () => {
  await applyEditAs(team.head, buildWorkoutUpdate({ name: 'First' }));
  const laterEdit = buildWorkoutUpdate({ name: 'Second' });

  expect(await applyEditAs(assistant, laterEdit)).toEqual({ didOverwrite: true });
  const { overwrittenBy } = await getRecord('workouts', workout.id);
  expect(overwrittenBy).toEqual({ [team.head.id]: laterEdit.id });
});

test('the caller owns a new item, whatever coachId the request names', async () => {
  const payload = { drillId: randomUUID(), fields: DRILL_FIELDS };
  await applyEditAs(assistant, {
    type: 'createDrill',
    teamId: team.id,
    coachId: team.head.id,
    payload,
  });
  expect((await getRecord('drills', payload.drillId)).ownerId).toBe(assistant.id);
});

test('a feed event is marked read per coach, and a deleted event is skipped', async () => {
  const [event] = await findEvents(team, 'roster_add');
  await applyHeadEdit(team, 'markFeedRead', { eventIds: ['deleted-event', event.id] });

  expect((await getRecord('feedEvents', event.id)).readBy).toEqual([team.head.id]);
  expect(await getRecord('feedEvents', 'deleted-event')).toBeNull();
});

test('a name that ends in half an emoji is stored without it', async () => {
  expect((await createDrill(team, { name: 'Splash \ud83c' })).name).toBe('Splash');
});

test('invalid fields are refused with the form’s message', async () => {
  expect(await getRefusal(createDrill(team, { targetAttempts: 0 }))).toBe(
    'Enter a whole number from 1 to 500.',
  );
});

test.each([
  ['updateDrill', () => ({ drillId: drills[0].id, fields: DRILL_FIELDS })],
  ['deleteWorkout', () => ({ workoutId: workout.id })],
  ['cancelAssignment', () => ({ assignmentId: assignment.id })],
  ['markFeedRead', () => ({ eventIds: [`assignment_created_${assignment.id}`] })],
])('%s cannot reach another team’s document', async (type, getPayload) => {
  const otherTeam = await createTeam();
  expect(await getRefusal(applyHeadEdit(otherTeam, type, getPayload()))).toBe(
    'This item no longer exists.',
  );
});

test('an assistant cannot become head coach by creating the team again', async () => {
  const payload = { fields: { name: 'Mine', season: '2027' } };
  const request = applyEditAs(assistant, { type: 'createTeam', teamId: team.id, payload });
  expect(await getRefusal(request)).toBe('This item already exists.');
});
