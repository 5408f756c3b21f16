import { applyEditAs, createDrill, createTeam } from '../support/fixtures/teams.js';
import { startDevice } from './support/devices.js';
import { createTeamWithLibrary, editItem } from './support/library.js';

test('a cold start offline serves the stored snapshots', async () => {
  const { team, head, drill, drillsSpec } = await createTeamWithLibrary();
  const teamSpec = { collection: 'teams', teamId: team.id, id: team.id };
  const device = await startDevice(head, [teamSpec, drillsSpec]);
  await device.disconnect();

  // The second start would reveal an empty cache snapshot stored by the first.
  await device.restart();
  await device.restart();
  expect(device.getRecords(device.sync.membershipsSpec)).toMatchObject([{ teamId: team.id }]);
  expect(device.getRecords(teamSpec)).toMatchObject([{ name: team.name }]);
  expect(device.getRecords(drillsSpec)).toEqual([drill]);
});

test('a query that was never stored stays unanswered offline', async () => {
  const { head, drillsSpec } = await createTeamWithLibrary();
  const device = await startDevice(head);
  await device.disconnect();
  device.specs = [drillsSpec];
  await device.restart();
  expect(device.getQueryState(drillsSpec)).toBeUndefined();
});

test('a write that the server has not accepted is never stored as a snapshot', async () => {
  const { team, head, workout, workoutsSpec } = await createTeamWithLibrary();
  const payload = { workoutId: workout.id };
  await applyEditAs(head, { type: 'deleteWorkout', teamId: team.id, payload });
  const device = await startDevice(head, [workoutsSpec, { ...workoutsSpec, id: workout.id }]);
  const setItem = jest.spyOn(device.snapshotStorage, 'setItem');

  await editItem(device, workout, { name: 'Refused name' });
  await device.waitForOutbox();
  expect(setItem.mock.calls.join()).not.toContain('Refused name');
});

test('an edit that syncs while its query is closed still shows offline', async () => {
  const { head, drill, drillsSpec } = await createTeamWithLibrary();
  const device = await startDevice(head, [drillsSpec]);
  await device.disconnect();
  await editItem(device, drill, { name: 'Baseline jumpers' });
  device.specs = [];
  await device.restart();
  await device.connect();
  await device.waitForOutbox();

  await device.disconnect();
  device.specs = [drillsSpec];
  await device.restart();
  expect(device.getRecords(drillsSpec)).toMatchObject([{ name: 'Baseline jumpers' }]);
});

test('a document of one team is not stored under another team', async () => {
  const { head, drillsSpec } = await createTeamWithLibrary();
  const otherDrill = await createDrill(await createTeam({ head }), { name: 'Junior layups' });
  const spec = { ...drillsSpec, id: otherDrill.id };

  const device = await startDevice(head, [spec]);
  expect(device.getQueryState(spec)).toEqual({ records: [] });
  expect([...device.snapshotStorage.rows].join()).not.toContain(otherDrill.name);
});

test('close wipes the snapshots and keeps unsent edits', async () => {
  const { head, drill, drillsSpec } = await createTeamWithLibrary();
  const device = await startDevice(head, [drillsSpec]);
  await device.disconnect();
  await editItem(device, drill, { name: 'Baseline jumpers' });
  expect([...device.snapshotStorage.rows].join()).toContain(drill.name);

  await device.sync.close();
  expect(device.getQueryState(drillsSpec)).toBeUndefined();
  expect(device.snapshotStorage.rows.size).toBe(0);
  expect(device.outboxStorage.rows.size).toBe(1);
});
