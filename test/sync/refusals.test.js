import { buildAssignmentContent } from '../../functions/domain/assignmentContent.js';
import { GRACE_PERIOD_MS } from '../../functions/domain/statuses.js';
import { MESSAGES } from '../../functions/domain/messages.js';
import { addPlayer } from '../../src/features/roster/services.js';
import { createAssignments } from '../../src/features/schedule/services.js';
import { NO_CONNECTION_MESSAGE } from '../../src/lib/errors.js';
import { findRecords, getRecord, waitUntil } from '../support/fixtures/records.js';
import { addRosterPlayer, applyEditAs } from '../support/fixtures/teams.js';
import { startDevice } from './support/devices.js';
import { createTeamWithLibrary, editItem } from './support/library.js';

let library;

beforeEach(async () => {
  library = await createTeamWithLibrary();
});

test.each(['head', 'assistant'])(
  'a refused edit by the %s is kept with its reason and does not block a later edit',
  async (role) => {
    const { team, head, drill, workout } = library;
    const device = await startDevice(library[role]);
    await device.disconnect();
    await editItem(device, workout, { name: 'Evening shooting' });
    await editItem(device, drill, { name: 'Baseline jumpers' });
    const payload = { workoutId: workout.id };
    await applyEditAs(head, { type: 'deleteWorkout', teamId: team.id, payload });

    await device.connect();
    await device.waitForOutbox();
    await device.restart();
    expect(device.getOutboxEntries()).toMatchObject([
      { label: { name: 'Evening shooting' }, refusal: '“Morning shooting” has been deleted.' },
    ]);
    expect(await getRecord('workouts', workout.id)).toMatchObject({ name: workout.name });
    expect(await getRecord('drills', drill.id)).toMatchObject({ name: 'Baseline jumpers' });
  },
);

test('an owner’s edit of a missing document is refused instead of retried', async () => {
  const device = await startDevice(library.head);
  await editItem(device, { ...library.drill, id: device.sync.createId() }, { name: 'Floaters' });
  await device.waitForOutbox();
  expect(device.getOutboxEntries()).toMatchObject([{ refusal: 'This item no longer exists.' }]);
});

test('an assignment whose deadline passes in the outbox is refused', async () => {
  const { team, head, drill } = library;
  const player = await addRosterPlayer(team);
  const content = buildAssignmentContent({ drills: [drill], playerIds: [player.id] });
  const device = await startDevice(head);
  await device.disconnect();
  const deadline = Date.now() + 1000;
  const dueTimes = [deadline - GRACE_PERIOD_MS];
  await createAssignments(device.sync, { teamId: team.id, content, dueTimes });
  await waitUntil(() => Date.now() > deadline);

  await device.connect();
  await device.waitForOutbox();
  expect(device.getOutboxEntries()).toMatchObject([
    { refusal: 'It was overdue before it could sync. Assign it again.' },
  ]);
  expect(await findRecords('assignments', { teamId: team.id })).toEqual([]);
});

test('an invalid edit is rejected before it is queued', async () => {
  const device = await startDevice(library.head);
  const saving = editItem(device, library.drill, { targetAttempts: 0 });
  await expect(saving).rejects.toThrow('Enter a whole number from 1 to 500.');
  expect(device.getOutboxEntries()).toEqual([]);
});

test('an edit that full storage cannot hold is rejected with advice', async () => {
  const device = await startDevice(library.head);
  jest.spyOn(device.outboxStorage, 'setItem').mockRejectedValue(new Error('Disk is full'));
  const saving = editItem(device, library.drill, { name: 'Floaters' });
  await expect(saving).rejects.toThrow('Free some storage');
});

test('an action that needs the network fails offline', async () => {
  const device = await startDevice(library.head);
  await device.disconnect();
  const adding = addPlayer(device.sync, library.team.id, 'ZZZZZZZZ');
  await expect(adding).rejects.toThrow(NO_CONNECTION_MESSAGE);
});

test('a refused action reports the server’s reason', async () => {
  const device = await startDevice(library.head);
  const adding = addPlayer(device.sync, library.team.id, 'ZZZZZZZZ');
  await expect(adding).rejects.toThrow(MESSAGES.playerNotFound);
});
