import { db } from '../../dev/emulators/admin.js';
import { MESSAGES } from '../../functions/domain/messages.js';
import { revokeAssistant } from '../../functions/teams/revokeAssistant.js';
import { getRecord } from '../support/fixtures/records.js';
import { createDrill, createTeam } from '../support/fixtures/teams.js';
import { startDevice } from './support/devices.js';
import { createTeamWithLibrary, editItem } from './support/library.js';

let library;
let keptDrill;
let device;

function revokeAccess() {
  const { team, head, assistant } = library;
  return revokeAssistant(db, head, { teamId: team.id, coachId: assistant.id });
}

/** Returns the text of the records in memory, and the text of the stored rows. */
function getDeviceContents() {
  const queryStates = device.sync.liveQueries.store.getState();
  return [JSON.stringify(queryStates), [...device.snapshotStorage.rows].join()];
}

async function expectTeamPurged() {
  await device.waitUntil(() => device.getRecords(device.sync.membershipsSpec).length === 1);
  for (const text of getDeviceContents()) {
    expect(text).not.toContain(library.team.id);
    expect(text).toContain(keptDrill.id);
  }
}

beforeEach(async () => {
  library = await createTeamWithLibrary();
  keptDrill = await createDrill(await createTeam({ head: library.assistant }));
  const keptSpec = { collection: 'drills', teamId: keptDrill.teamId };
  device = await startDevice(library.assistant, [library.drillsSpec, keptSpec]);
});

test('revocation purges the team from memory and storage, and keeps other teams', async () => {
  for (const text of getDeviceContents()) expect(text).toContain(library.drill.id);
  await revokeAccess();
  await expectTeamPurged();
});

test('a revocation while offline purges the team on reconnection', async () => {
  await device.disconnect();
  await revokeAccess();
  await device.connect();
  await expectTeamPurged();
});

test('a revocation while the app is closed purges the team on launch', async () => {
  await device.kill();
  await revokeAccess();
  await device.launch();
  await expectTeamPurged();
});

test('a revoked assistant’s queued edit of their own drill is refused', async () => {
  const ownDrill = await createDrill(library.team, {}, library.assistant);
  await device.disconnect();
  await editItem(device, ownDrill, { name: 'Baseline jumpers' });
  await revokeAccess();

  await device.connect();
  await device.waitForOutbox();
  expect(device.getOutboxEntries()).toMatchObject([{ refusal: MESSAGES.noAccess }]);
  expect(await getRecord('drills', ownDrill.id)).toEqual(ownDrill);
});
