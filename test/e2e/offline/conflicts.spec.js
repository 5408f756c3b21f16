import { getRecord } from '../../support/fixtures/records.js';
import { addAssistant, applyEditAs, createDrill } from '../../support/fixtures/teams.js';
import { renameLibraryItem } from '../support/actions.js';
import { getButton, getRow, getText } from '../support/locators.js';
import {
  BAD_REQUEST_ERROR,
  disconnectDevice,
  OFFLINE_ERROR,
  reconnectDevice,
} from '../support/network.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test.use({ expectedConsoleError: OFFLINE_ERROR });

async function renameDrillOffline(page, team) {
  await openTeamScreen(page, team, 'library?segment=drills');
  await expect(getRow(page, 'Elbow jumpers')).toBeVisible();
  await disconnectDevice(page);
  await renameLibraryItem(page, 'Elbow jumpers', 'Pull-ups');
  await expect(getRow(page, 'Pull-ups')).toBeVisible();
}

test('the last write wins, and both coaches see a toast', async ({ page, secondPage, team }) => {
  const drill = await createDrill(team);
  await renameDrillOffline(page, team);
  await openTeamScreen(secondPage, team, 'library?segment=drills', await addAssistant(team));
  await renameLibraryItem(secondPage, 'Elbow jumpers', 'Step-backs');
  await expect.poll(() => getRecord('drills', drill.id)).toMatchObject({ name: 'Step-backs' });

  await reconnectDevice(page);

  await Promise.all([
    expect(getText(page, 'Your edit came last and replaced the other one.')).toBeInViewport(),
    expect(getText(secondPage, 'A newer edit replaced yours.')).toBeInViewport(),
  ]);
  await expect(getRow(secondPage, 'Pull-ups')).toBeVisible();
});

test.describe('an edit that the server refuses', () => {
  test.use({
    expectedConsoleError: new RegExp(`${OFFLINE_ERROR.source}|${BAD_REQUEST_ERROR.source}`),
  });

  test('shows with its reason, across a restart, until dismissed', async ({ page, team }) => {
    const payload = { drillId: (await createDrill(team)).id };
    await renameDrillOffline(page, team);
    await applyEditAs(team.head, { type: 'deleteDrill', teamId: team.id, payload });

    await reconnectDevice(page);
    await expect(getText(page, '1 change not saved')).toBeVisible();
    await page.reload();
    await getButton(page, 'Review').tap();
    await expect(page.getByRole('dialog')).toContainText('Edit drill “Pull-ups”');
    await expect(page.getByRole('dialog')).toContainText('“Elbow jumpers” has been deleted.');

    await getButton(page, 'Dismiss').tap();
    await expect(getText(page, '1 change not saved')).toBeHidden();
  });
});
