import { db } from '../../../dev/emulators/admin.js';
import { getMembershipId } from '../../../functions/domain/ids.js';
import { addRosterPlayer } from '../../support/fixtures/teams.js';
import { getButton, getHeading, getRow, getText } from '../support/locators.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

const BANNER_TITLE = 'Notifications aren’t reaching you';

test('a denied permission shows the settings banner above a working Feed', async ({
  page,
  team,
}) => {
  await page.addInitScript(() => localStorage.setItem('dev/pushPermission', 'denied'));
  await openTeamScreen(page, team, 'feed');
  await expect(getText(page, BANNER_TITLE)).toBeVisible();

  await addRosterPlayer(team);
  await expect(getRow(page, 'Maya Chen joined roster')).toBeVisible();

  await getButton(page, 'Settings').tap();
  await expect(getText(page, 'Allow notifications in your browser')).toBeInViewport();
});

test('a failed send shows the settings banner', async ({ page, team }) => {
  await openTeamScreen(page, team, 'feed');
  await expect(getHeading(page, 'No activity yet')).toBeVisible();
  await expect(getText(page, BANNER_TITLE)).toBeHidden();

  await db
    .doc(`teamCoaches/${getMembershipId(team.id, team.head.id)}`)
    .update({ hasPushFailure: true });

  await expect(getText(page, BANNER_TITLE)).toBeVisible();
});
