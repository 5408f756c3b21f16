import {
  applyHeadEdit,
  createScenario,
  getRefusal,
  getSeasonTotals,
  getTarget,
  submitResult,
} from './scenario.js';
import { DAY_MS } from '../../functions/domain/days.js';
import { getRecord } from '../support/fixtures/records.js';
import {
  createAssignment,
  createDrill,
  createWorkout,
  DRILL_FIELDS,
} from '../support/fixtures/teams.js';

const deleteDrill = (team, drill) => applyHeadEdit(team, 'deleteDrill', { drillId: drill.id });
const deleteWorkout = (team, workout) =>
  applyHeadEdit(team, 'deleteWorkout', { workoutId: workout.id });

test('a drill in a workout cannot be deleted, and the message names the workout', async () => {
  const { team, drills } = await createScenario();
  expect(await getRefusal(deleteDrill(team, drills[0]))).toBe(
    'This drill is in “Morning shooting”. Take it out there first.',
  );
});

test.each([
  ['open', 1],
  ['scheduled', 10],
])('a workout cannot be deleted while its assignment is %s', async (status, daysAhead) => {
  const { team, workout } = await createScenario({ dueAt: Date.now() + daysAhead * DAY_MS });
  expect(await getRefusal(deleteWorkout(team, workout))).toContain(
    `The ${status} assignment “Morning shooting” uses it.`,
  );
});

test('a drill assigned alone can be deleted only once the assignment is cancelled', async () => {
  const { team, players } = await createScenario();
  const drill = await createDrill(team);
  const assignment = await createAssignment(team, { drills: [drill], players });

  expect(await getRefusal(deleteDrill(team, drill))).toContain('The open assignment');
  await applyHeadEdit(team, 'cancelAssignment', { assignmentId: assignment.id });
  expect(await getRefusal(deleteDrill(team, drill))).toBeNull();
});

test('deleting archives a workout and its drill, and keeps their stats', async () => {
  const { team, assignment, player, workout, drills } = await createScenario();
  await submitResult(assignment, player);

  await deleteWorkout(team, workout);
  await deleteDrill(team, drills[0]);

  expect(await getRecord('workouts', workout.id)).toEqual({ ...workout, archived: true });
  expect(await getRecord('drills', drills[0].id)).toEqual({ ...drills[0], archived: true });
  expect((await getSeasonTotals(team)).fg).toEqual({ made: 14, attempted: 20 });
});

test('a deleted drill can be neither edited nor assigned', async () => {
  const { team, players } = await createScenario();
  const drill = await createDrill(team);
  await deleteDrill(team, drill);

  const update = applyHeadEdit(team, 'updateDrill', { drillId: drill.id, fields: DRILL_FIELDS });
  expect(await getRefusal(update)).toBe('“Elbow jumpers” has been deleted.');
  expect(await getRefusal(createAssignment(team, { drills: [drill], players }))).toBe(
    '“Elbow jumpers” is no longer in the library.',
  );
});

test('a workout that syncs after its drill was deleted can be edited, assigned and completed', async () => {
  const { team, player } = await createScenario();
  const drill = await createDrill(team);
  await deleteDrill(team, drill);

  const { id: workoutId } = await createWorkout(team, { drills: [drill] });
  const fields = { name: 'Evening shooting', description: '', drillIds: [drill.id] };
  await applyHeadEdit(team, 'updateWorkout', { workoutId, fields });
  const workout = await getRecord('workouts', workoutId);
  const assignment = await createAssignment(team, { workout, drills: [drill], players: [player] });
  await submitResult(assignment, player);

  expect(assignment).toMatchObject({ workoutVersion: 2, drills: [{ drillId: drill.id }] });
  expect((await getTarget(assignment, player)).status).toBe('completed');
  expect((await getSeasonTotals(team)).fg).toEqual({ made: 14, attempted: 20 });
});
