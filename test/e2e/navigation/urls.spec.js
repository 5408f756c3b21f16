import { addRosterPlayer } from '../../support/fixtures/teams.js';
import { getButton, getHeading, getRadio, getRow, getTab } from '../support/locators.js';
import { openApp, openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('a reload keeps the screen and its time frame', async ({ page, team }) => {
  await addRosterPlayer(team);
  await openTeamScreen(page, team, 'roster');
  await getRow(page, 'Maya Chen').tap();
  await getRadio(page, 'Season').tap();
  await expect(page).toHaveURL(/\?frame=season$/);

  await page.reload();

  await expect(getHeading(page, 'Maya Chen')).toBeVisible();
  await expect(getRadio(page, 'Season')).toBeChecked();
});

test('the URL holds the last of several quick frame changes', async ({ page, team }) => {
  const player = await addRosterPlayer(team);
  await openTeamScreen(page, team, `players/${player.id}?frame=season`);

  for (const name of ['7 days', 'Season', '30 days', '7 days']) {
    await getRadio(page, name).dispatchEvent('click');
  }

  await expect(page).toHaveURL(/\?frame=7d$/);
  await expect(getRadio(page, '7 days')).toBeChecked();
});

test('browser Back retraces the screens to Team Picker', async ({ page, team }) => {
  await addRosterPlayer(team);
  await openApp(page, team.head);
  await getRow(page, 'Varsity').tap();
  await getTab(page, 'Roster').tap();
  await getRow(page, 'Maya Chen').tap();
  await expect(page).toHaveURL(/\/players\//);

  for (const heading of ['1 player', 'Activity', 'Your teams']) {
    await page.goBack();
    await expect(getHeading(page, heading)).toBeVisible();
  }
});

test('browser Back still works after a reload', async ({ page, team }) => {
  await openTeamScreen(page, team, 'schedule');
  await getButton(page, 'Team settings').tap();
  await expect(page).toHaveURL(/\/settings$/);
  await page.reload();
  await expect(getHeading(page, 'Team settings')).toBeVisible();

  await page.goBack();

  await expect(getHeading(page, 'Nothing due this week')).toBeVisible();
});
