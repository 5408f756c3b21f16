import { createDrill, createTeam } from '../../support/fixtures/teams.js';
import { renameLibraryItem } from '../support/actions.js';
import { getButton, getDialog, getField, getHeading, getRow } from '../support/locators.js';
import { disconnectDevice, OFFLINE_ERROR } from '../support/network.js';
import { openTeamScreen, submitSignInForm } from '../support/session.js';
import { readDeviceStorage } from '../support/storage.js';
import { expect, test } from '../support/test.js';

test.use({ expectedConsoleError: OFFLINE_ERROR });

test('the sign-in and the last team survive a restart', async ({ page, team }) => {
  await createTeam({ name: 'Junior Varsity', head: team.head });
  await page.goto('/');
  await submitSignInForm(page, team.head);
  await getButton(page, /^Varsity/).tap();
  await expect(getHeading(page, 'No activity yet')).toBeVisible();

  await page.goto('/');

  await expect(getButton(page, 'Varsity, switch team')).toBeVisible();
});

test('sign-out warns of an unsent edit and wipes the device', async ({ page, team }) => {
  await createDrill(team);
  await openTeamScreen(page, team, 'library?segment=drills');
  await expect.poll(() => readDeviceStorage(page)).toContain('Elbow jumpers');
  await disconnectDevice(page);
  await renameLibraryItem(page, 'Elbow jumpers', 'Pull-ups');

  await getButton(page, 'Team settings').tap();
  await getButton(page, 'Sign out').tap();
  await getButton(getDialog(page, '1 change not synced'), 'Sign out anyway').tap();

  await expect(getField(page, 'Password')).toBeVisible();
  const storedText = await readDeviceStorage(page);
  for (const text of [team.id, team.head.id, team.head.email, 'Elbow jumpers', 'Pull-ups']) {
    expect(storedText).not.toContain(text);
  }
});

test('another coach signs in after sign-out without a reload', async ({ page, team }) => {
  const otherTeam = await createTeam({ name: 'Hornets' });
  await openTeamScreen(page, team, 'settings');

  await getButton(page, 'Sign out').tap();
  await submitSignInForm(page, otherTeam.head);

  await expect(getRow(page, 'Head coach')).toHaveText([/^Hornets/]);
  await getRow(page, 'Hornets').tap();
  await expect(getHeading(page, 'No activity yet')).toBeVisible();
});
