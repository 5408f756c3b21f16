import { addRosterPlayer, createTeam } from '../../support/fixtures/teams.js';
import { getButton, getHeading, getRow } from '../support/locators.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test.beforeEach(async ({ page, team }) => {
  await addRosterPlayer(await createTeam({ name: 'Hornets', head: team.head }));
  await openTeamScreen(page, team, 'feed');
  await getButton(page, 'Varsity, switch team').tap();
});

test('the switcher opens another team with its own data', async ({ page }) => {
  await getRow(page, 'Hornets').tap();

  await expect(getButton(page, 'Hornets, switch team')).toBeVisible();
  await expect(getRow(page, 'Maya Chen joined roster')).toBeVisible();
});

test('the switcher leads to Team Picker, which shows each role and player count', async ({
  page,
}) => {
  await getButton(page, 'All teams and invites').tap();

  await expect(getHeading(page, 'Your teams')).toBeVisible();
  await expect(getRow(page, 'Hornets')).toContainText('Head coach · 1 player');
  await expect(getRow(page, 'Varsity')).toContainText('Head coach · 0 players');
});
