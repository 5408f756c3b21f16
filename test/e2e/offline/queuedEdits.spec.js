import { createCoach } from '../../support/fixtures/accounts.js';
import { findRecords } from '../../support/fixtures/records.js';
import { addRosterPlayer } from '../../support/fixtures/teams.js';
import { chooseAssignedItem, submitNewTeam } from '../support/actions.js';
import { getButton, getField, getHeading, getRow, getTab, getText } from '../support/locators.js';
import { disconnectDevice, OFFLINE_ERROR, reconnectDevice } from '../support/network.js';
import { openApp, openTeamScreen } from '../support/session.js';
import { readDeviceStorage, waitForStoredQueries } from '../support/storage.js';
import { expect, test } from '../support/test.js';

test.use({ expectedConsoleError: OFFLINE_ERROR });

test('a team created offline opens on reconnecting', async ({ page }) => {
  await openApp(page, await createCoach());
  await expect(getHeading(page, 'Create your first team')).toBeVisible();
  await disconnectDevice(page);

  await submitNewTeam(page, 'Hornets');
  await expect(getHeading(page, 'Waiting to sync')).toBeVisible();
  await reconnectDevice(page);

  await expect(getHeading(page, 'No activity yet')).toBeVisible();
  await expect(getButton(page, 'Hornets, switch team')).toBeVisible();
});

test('a drill, its workout and their assignment made offline all sync', async ({ page, team }) => {
  await addRosterPlayer(team);
  await openTeamScreen(page, team, 'library');
  await waitForStoredQueries(page, ['drills', 'workouts', 'rosterEntries']);
  await disconnectDevice(page);

  await getButton(page, 'New workout').tap();
  await getField(page, 'Name').fill('Warm-up');
  await getButton(page, 'Add drills').tap();
  await getButton(page, 'New drill').tap();
  await getField(page, 'Name').fill('Form shooting');
  await getButton(page, 'Save').tap();
  await getButton(page, 'Add drills').tap();
  await getButton(page, 'Add Form shooting').tap();
  await getButton(page, 'Done').tap();
  await getButton(page, 'Save').tap();
  await getTab(page, 'Schedule').tap();
  await getButton(page, 'Assign').tap();
  await chooseAssignedItem(page, 'Warm-up');
  await getButton(page, 'Assign').tap();
  await getRow(page, 'Warm-up 6:00 PM').tap();
  await expect(getText(page, '3 changes will sync when you reconnect.')).toBeVisible();
  await reconnectDevice(page);

  await expect
    .poll(() => findRecords('assignments', { teamId: team.id }))
    .toMatchObject([{ name: 'Warm-up', drills: [{ name: 'Form shooting' }], hasTargets: true }]);
  await expect.poll(() => readDeviceStorage(page)).not.toContain('outbox/');
  await expect(getRow(page, 'Maya Chen')).toContainText('Pending');
});

test('an edit shows "Still syncing" until its function can be reached', async ({ page, team }) => {
  const player = await addRosterPlayer(team);
  await openTeamScreen(page, team, `players/${player.id}/edit`);
  await page.route(/applyEdit$/, (route) => route.abort('internetdisconnected'));

  await getField(page, 'Jersey number').fill('7');
  await getButton(page, 'Save').tap();
  await expect(getText(page, 'Still syncing')).toBeVisible();
  await page.unrouteAll();

  await expect(getText(page, 'Still syncing')).toBeHidden();
  expect(await findRecords('rosterEntries', { teamId: team.id })).toMatchObject([{ jersey: 7 }]);
});
