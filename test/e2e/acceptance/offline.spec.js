import { createDrill } from '../../support/fixtures/teams.js';
import { renameLibraryItem } from '../support/actions.js';
import { getRow, getText } from '../support/locators.js';
import { disconnectDevice, OFFLINE_ERROR, reconnectDevice } from '../support/network.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test.use({ expectedConsoleError: OFFLINE_ERROR });

test('acceptance 9: a drill renamed offline reaches a second device on reconnecting', async ({
  page,
  secondPage,
  team,
}) => {
  await createDrill(team);
  for (const devicePage of [page, secondPage]) {
    await openTeamScreen(devicePage, team, 'library?segment=drills');
    await expect(getRow(devicePage, 'Elbow jumpers')).toBeVisible();
  }

  await disconnectDevice(page);
  await renameLibraryItem(page, 'Elbow jumpers', 'Pull-ups');
  await expect(getRow(page, 'Pull-ups')).toBeVisible();
  await expect(getText(page, '1 change will sync when you reconnect.')).toBeVisible();
  await expect(getRow(secondPage, 'Elbow jumpers')).toBeVisible();

  await reconnectDevice(page);
  await expect(getRow(secondPage, 'Pull-ups')).toBeVisible();
});
