import { createCoach } from '../../support/fixtures/accounts.js';
import { addRosterPlayer } from '../../support/fixtures/teams.js';
import { getHeading, getRadio, getRow } from '../support/locators.js';
import { getTeamPath, openApp, openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('unknown and malformed ids show "Not found"', async ({ page, team }) => {
  await openTeamScreen(page, team, 'players/unknown');
  await expect(getHeading(page, 'Not found')).toBeVisible();

  for (const screenPath of [
    'drill/__proto__',
    'assignments/unknown',
    'assignments/a%2Fb/players/c',
  ]) {
    await page.goto(getTeamPath(team, screenPath));
    await expect(getHeading(page, 'Not found')).toBeVisible();
  }
});

test('invalid parameters fall back to the defaults', async ({ page, team }) => {
  const player = await addRosterPlayer(team);

  await openTeamScreen(page, team, `players/${player.id}?frame=custom&from=2027-02-30&to=x`);
  await expect(getRadio(page, '30 days')).toBeChecked();

  for (const day of ['someday', '0000-01-01', '9999-12-31']) {
    await page.goto(getTeamPath(team, `schedule?day=${day}`));
    await expect(page.getByRole('radio', { checked: true })).toContainText('Today');
  }
});

test('the URL of another coach’s team shows "No access"', async ({ page, team }) => {
  await openTeamScreen(page, team, 'roster', await createCoach());

  await expect(page.getByRole('alert')).toContainText('No access');
  await expect(getHeading(page, 'Your teams')).toBeVisible();
});

test('an unknown path opens Team Picker', async ({ page, team }) => {
  await openApp(page, team.head, '/no/such/screen?notice=constructor');

  await expect(getRow(page, 'Varsity')).toBeVisible();
});
