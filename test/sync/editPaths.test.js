import { signInWithEmailAndPassword } from 'firebase/auth';
import { UserFacingError } from '../../src/lib/errors.js';
import { sendEdit } from '../../src/lib/sync/sendEdit.js';
import { getRecord } from '../support/fixtures/records.js';
import { buildEdit } from '../support/fixtures/teams.js';
import { startDevice } from './support/devices.js';
import { createTeamWithLibrary, editItem } from './support/library.js';

test('an owner’s edit needs no callable', async () => {
  const { head, drill } = await createTeamWithLibrary();
  const device = await startDevice(head);
  device.client.proxies.functions.block();

  await editItem(device, drill, { name: 'Baseline jumpers' });
  await device.waitForOutbox();
  expect(await getRecord('drills', drill.id)).toMatchObject({ name: 'Baseline jumpers' });
});

test('an assistant’s edit of the head coach’s drill reaches the head coach’s device', async () => {
  const { head, assistant, drill, drillsSpec } = await createTeamWithLibrary();
  const headDevice = await startDevice(head, [drillsSpec]);

  await editItem(await startDevice(assistant), drill, { name: 'Baseline jumpers' });
  await headDevice.waitUntil(() => headDevice.getRecords(drillsSpec)[0].editedBy === assistant.id);
  expect(headDevice.getRecords(drillsSpec)).toMatchObject([
    { name: 'Baseline jumpers', ownerId: head.id },
  ]);
});

test('an edit whose callable response is lost is retried and applied once', async () => {
  const { assistant, workout } = await createTeamWithLibrary();
  const device = await startDevice(assistant);
  device.client.proxies.functions.dropNextResponse();

  await editItem(device, workout, { name: 'Evening shooting' });
  await device.waitForOutbox();
  expect(device.getOutboxEntries()).toEqual([]);
  expect(await getRecord('workouts', workout.id)).toMatchObject({ version: 2 });
});

test('an edit is neither applied nor refused while another coach is signed in', async () => {
  const { team, head, assistant, workout } = await createTeamWithLibrary();
  const { client } = await startDevice(assistant);
  const payload = { workoutId: workout.id };
  const edit = buildEdit(assistant, { type: 'deleteWorkout', teamId: team.id, payload });
  await signInWithEmailAndPassword(client.auth, head.email, head.password);

  const sending = sendEdit(client, { edit, isOwner: false });
  await expect(sending).rejects.not.toBeInstanceOf(UserFacingError);
  expect(await getRecord('workouts', workout.id)).toEqual(workout);
});

test('full snapshot storage does not block an edit or its live update', async () => {
  const { head, drill, drillsSpec } = await createTeamWithLibrary();
  const device = await startDevice(head, [drillsSpec]);
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(device.snapshotStorage, 'setItem').mockRejectedValue(new Error('Disk is full'));

  await editItem(device, drill, { name: 'Baseline jumpers' });
  await device.waitForOutbox();
  expect(await device.waitForRecord(drillsSpec, 'Baseline jumpers')).toMatchObject({
    id: drill.id,
  });
  warn.mockRestore();
});
