import { findRecords } from '../../support/fixtures/records.js';
import { recordResult } from '../../support/fixtures/results.js';
import { addRosterPlayer, createDrill } from '../../support/fixtures/teams.js';
import { renameLibraryItem } from '../support/actions.js';
import { getDateDaysAgo } from '../support/days.js';
import {
  getButton,
  getFieldGoalFigure,
  getHeading,
  getRadio,
  getRow,
  getTab,
  getText,
} from '../support/locators.js';
import { blockBackend, OFFLINE_ERROR, unblockBackend } from '../support/network.js';
import { completeDrill } from '../support/scenarios.js';
import { openTeamScreen } from '../support/session.js';
import { waitForStoredQueries } from '../support/storage.js';
import { expect, test } from '../support/test.js';

test.use({ expectedConsoleError: OFFLINE_ERROR });

test.beforeEach(async ({ page, team }) => {
  const player = await addRosterPlayer(team);
  const assignment = await completeDrill(team, player, await createDrill(team));
  await recordResult(assignment, player, { made: 2, recordedAt: getDateDaysAgo(100) });
  await openTeamScreen(page, team, 'feed');
  await waitForStoredQueries(page, [
    'feedEvents',
    'teamCoaches',
    'rosterEntries',
    'drills',
    'workouts',
    'ledgers',
  ]);

  await blockBackend(page);
  await page.goto('/');
  await expect(getText(page, 'Offline')).toBeVisible();
});

test('lists and stats show from the cache, also those never opened', async ({ page }) => {
  await expect(getRow(page, 'Maya Chen completed Elbow jumpers')).toBeVisible();

  await getTab(page, 'Roster').tap();
  await expect(getRow(page, 'Maya Chen')).toContainText('70.0');

  await getTab(page, 'Workouts').tap();
  await getRadio(page, 'Drills').tap();
  await expect(getRow(page, 'Elbow jumpers')).toBeVisible();

  await getButton(page, 'Team settings').tap();
  await expect(getText(page, 'Dana Whitfield')).toBeVisible();
  await getButton(page, 'Back').tap();

  await getTab(page, 'Stats').tap();
  await getRow(page, 'Maya Chen; FG% 70.0').tap();
  await expect(getFieldGoalFigure(page)).toContainText('14/20');
  await expect(getText(page, 'Offline')).toBeVisible();
});

test('a frame that was never cached says so instead of a partial total', async ({ page }) => {
  await getTab(page, 'Stats').tap();

  await getRadio(page, 'Season').tap();

  await expect(getHeading(page, 'Not saved on this device')).toBeVisible();
  await expect(getRow(page, 'Maya Chen')).toBeHidden();
});

test('an unsent edit survives a restart and syncs at the next start online', async ({
  page,
  team,
}) => {
  await getTab(page, 'Workouts').tap();
  await getRadio(page, 'Drills').tap();
  await renameLibraryItem(page, 'Elbow jumpers', 'Pull-ups');
  await expect(page).toHaveURL(/segment=drills$/);

  await page.reload();
  await expect(getRow(page, 'Pull-ups')).toBeVisible();

  await unblockBackend(page);
  await page.reload();
  await expect
    .poll(() => findRecords('drills', { teamId: team.id }))
    .toMatchObject([{ name: 'Pull-ups' }]);
});
