import { getRecord } from '../support/fixtures/records.js';
import { createDrill } from '../support/fixtures/teams.js';
import { startDevice } from './support/devices.js';
import { createTeamWithLibrary, editItem, getItemDrillIds } from './support/library.js';

let library;

const startCoachDevice = (role) => startDevice(library[role], [library.workoutsSpec]);

async function saveWorkout(device, original, name) {
  await editItem(device, original, { name });
  await device.waitForOutbox();
}

beforeEach(async () => {
  library = await createTeamWithLibrary();
});

test.each([
  ['head', 'assistant'],
  ['assistant', 'head'],
  ['head', 'head'],
])(
  'offline saves by %s, then %s, end with the later version whole and a toast on each device',
  async (firstRole, lastRole) => {
    const { team, drill, workout, workoutsSpec } = library;
    const otherDrill = await createDrill(team, { name: 'Floaters' });
    const lastSave = { name: 'Short', description: 'Last save', drillIds: [otherDrill.id] };
    const devices = await Promise.all([firstRole, lastRole].map(startCoachDevice));
    const [firstDevice, lastDevice] = devices;
    await Promise.all(devices.map((device) => device.disconnect()));

    await editItem(firstDevice, workout, { name: 'Long', drillIds: Array(3).fill(drill.id) });
    await editItem(lastDevice, workout, lastSave);
    for (const device of devices) {
      await device.connect();
      await device.waitForOutbox();
    }
    await Promise.all(devices.map((device) => device.waitForRecord(workoutsSpec, 'Short')));

    expect(await getRecord('workouts', workout.id)).toMatchObject({ ...lastSave, version: 3 });
    expect(await getItemDrillIds(workout.id)).toEqual(lastSave.drillIds);
    expect(firstDevice.conflicts).toEqual([{ didWin: false, name: 'Short' }]);
    expect(lastDevice.conflicts).toEqual([{ didWin: true, name: 'Short' }]);
  },
);

test('simultaneous saves end with one whole version and one winner', async () => {
  const { drill, workout } = library;
  const devices = await Promise.all(['head', 'assistant'].map(startCoachDevice));
  const saves = [2, 4].map((count) => ({
    name: `${count} drills`,
    drillIds: Array(count).fill(drill.id),
  }));

  await Promise.all(devices.map((device, index) => editItem(device, workout, saves[index])));
  await Promise.all(devices.map((device) => device.waitForOutbox()));

  const winningSaves = saves.filter((_, index) => devices[index].conflicts[0]?.didWin);
  expect(winningSaves).toHaveLength(1);
  expect(await getRecord('workouts', workout.id)).toMatchObject({ ...winningSaves[0], version: 3 });
  expect(await getItemDrillIds(workout.id)).toEqual(winningSaves[0].drillIds);
});

test('edits that are based on each other give no toast', async () => {
  const { workout, workoutsSpec } = library;
  const [head, assistant] = await Promise.all(['head', 'assistant'].map(startCoachDevice));

  await saveWorkout(head, workout, 'Second');
  await saveWorkout(assistant, await assistant.waitForRecord(workoutsSpec, 'Second'), 'Third');
  await saveWorkout(head, await head.waitForRecord(workoutsSpec, 'Third'), 'Fourth');
  await assistant.waitForRecord(workoutsSpec, 'Fourth');
  expect([...head.conflicts, ...assistant.conflicts]).toEqual([]);
});

test('one coach’s consecutive offline saves give no toast', async () => {
  const device = await startCoachDevice('assistant');
  await device.disconnect();
  for (const name of ['Second', 'Third']) {
    await editItem(device, device.getRecords(library.workoutsSpec)[0], { name });
  }
  await device.connect();
  await device.waitForOutbox();
  expect(await device.waitForRecord(library.workoutsSpec, 'Third')).toMatchObject({ version: 3 });
  expect(device.conflicts).toEqual([]);
});

test('an overwrite that happened while the app was closed gives a toast on launch', async () => {
  const { workout, workoutsSpec } = library;
  const device = await startCoachDevice('head');
  await saveWorkout(device, workout, 'Replaced');
  await device.waitForRecord(workoutsSpec, 'Replaced');
  await device.kill();

  await saveWorkout(await startCoachDevice('assistant'), workout, 'Latest');
  await device.launch();
  await device.waitForRecord(workoutsSpec, 'Latest');
  expect(device.conflicts).toEqual([{ didWin: false, name: 'Latest' }]);
});

test('an overwrite that two queries deliver gives one toast', async () => {
  const { head, workout, workoutsSpec } = library;
  const specs = [workoutsSpec, { ...workoutsSpec, id: workout.id }];
  const device = await startDevice(head, specs);
  await saveWorkout(device, workout, 'Replaced');

  await saveWorkout(await startCoachDevice('assistant'), workout, 'Latest');
  await Promise.all(specs.map((spec) => device.waitForRecord(spec, 'Latest')));
  expect(device.conflicts).toHaveLength(1);
});
