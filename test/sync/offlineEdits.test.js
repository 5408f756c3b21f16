import { buildAssignmentContent } from '../../functions/domain/assignmentContent.js';
import { DAY_MS } from '../../functions/domain/days.js';
import { saveLibraryItem } from '../../src/features/library/services.js';
import { createAssignments } from '../../src/features/schedule/services.js';
import { findRecords, getRecord } from '../support/fixtures/records.js';
import { addRosterPlayer, createTeam, DRILL_FIELDS } from '../support/fixtures/teams.js';
import { startDevice } from './support/devices.js';
import { createTeamWithLibrary, editItem, getItemDrillIds } from './support/library.js';

describe.each([
  ['owner path', 'head'],
  ['callable path', 'assistant'],
])('%s', (_path, role) => {
  const EDITED_ONCE = { name: 'Evening shooting', version: 2 };
  let library;
  let device;

  const renameWorkout = () => editItem(device, library.workout, { name: EDITED_ONCE.name });

  async function expectAppliedOnce() {
    await device.waitForOutbox();
    expect(await getRecord('workouts', library.workout.id)).toMatchObject(EDITED_ONCE);
    expect(device.outboxStorage.rows.size).toBe(0);
    expect(device.conflicts).toEqual([]);
  }

  beforeEach(async () => {
    library = await createTeamWithLibrary();
    device = await startDevice(library[role], [library.workoutsSpec]);
  });

  test('an offline edit survives a restart and is applied once', async () => {
    await device.disconnect();
    await renameWorkout();
    await device.restart();
    expect(device.getRecords(library.workoutsSpec)).toMatchObject([EDITED_ONCE]);
    expect(await getRecord('workouts', library.workout.id)).toEqual(library.workout);

    await device.connect();
    await expectAppliedOnce();
  });

  test('an edit is applied once when the app dies between commit and dequeue', async () => {
    await device.restartBeforeDequeue(renameWorkout);
    await expectAppliedOnce();
  });

  test('a replayed edit does not undo a later edit', async () => {
    await device.disconnect();
    await renameWorkout();
    const [entry] = device.getOutboxEntries();
    await device.connect();
    const renamedWorkout = await device.waitForRecord(library.workoutsSpec, EDITED_ONCE.name);

    await editItem(device, renamedWorkout, { name: 'Night shooting' });
    await device.sync.outbox.addEntry(entry);
    await device.waitForOutbox();
    expect(device.getOutboxEntries()).toEqual([]);
    const workout = await getRecord('workouts', library.workout.id);
    expect(workout).toMatchObject({ name: 'Night shooting', version: 3 });
  });
});

test('a drill, a workout using it and its assignment, all made offline, sync in order', async () => {
  const team = await createTeam();
  const teamId = team.id;
  const player = await addRosterPlayer(team);
  const specs = ['drills', 'workouts', 'assignments'].map((collection) => ({ collection, teamId }));
  const [drillsSpec, workoutsSpec, assignmentsSpec] = specs;
  const device = await startDevice(team.head, specs);
  await device.disconnect();

  await saveLibraryItem(device, { kind: 'drill', teamId, fields: DRILL_FIELDS });
  const [drill] = device.getRecords(drillsSpec);
  const fields = { name: 'Morning shooting', description: '', drillIds: [drill.id] };
  await saveLibraryItem(device, { kind: 'workout', teamId, fields });
  const [workout] = device.getRecords(workoutsSpec);
  const content = buildAssignmentContent({ workout, drills: [drill], playerIds: [player.id] });
  await createAssignments(device.sync, { teamId, content, dueTimes: [Date.now() + DAY_MS] });
  await device.restart();
  await device.connect();
  await device.waitForOutbox();

  expect(device.getOutboxEntries()).toEqual([]);
  expect(await getRecord('drills', drill.id)).toMatchObject(DRILL_FIELDS);
  expect(await getItemDrillIds(workout.id)).toEqual([drill.id]);
  expect(await findRecords('assignments', { teamId })).toMatchObject([content]);
  await device.waitForSnapshot(() => device.getRecords(assignmentsSpec)[0]?.hasTargets);
  const targets = await findRecords('assignmentTargets', { teamId });
  expect(targets).toMatchObject([{ playerId: player.id, status: 'pending' }]);
});
