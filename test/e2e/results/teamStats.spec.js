import { addRosterPlayer, createDrill } from '../../support/fixtures/teams.js';
import { getDateDaysAgo } from '../support/days.js';
import { getButton, getFieldGoalFigure, getRadio, getRow } from '../support/locators.js';
import { completeDrill, createPlayerWithResults } from '../support/scenarios.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('sorting keeps few shots and no shots last in both directions', async ({ page, team }) => {
  await addRosterPlayer(team, { displayName: 'Ana Silva' });
  await createPlayerWithResults(team, [{ made: 2, attempted: 2 }], { displayName: 'Bea Novak' });
  await createPlayerWithResults(team, [{ made: 8 }], { displayName: 'Cam Ellis' });
  await createPlayerWithResults(team, [{ made: 14 }], { displayName: 'Dee Moss' });
  await openTeamScreen(page, team, 'stats');
  const rows = getRow(page, '; FG%');
  await expect(rows).toHaveText([/Dee/, /Cam/, /Bea/, /Ana/]);

  await getButton(page, 'Sort by FG%, now descending').tap();
  await expect(rows).toHaveText([/Cam/, /Dee/, /Bea/, /Ana/]);

  await getButton(page, 'Sort by name').tap();
  await expect(rows).toHaveText([/Ana/, /Bea/, /Cam/, /Dee/]);
});

test('sorting also reorders the rows below the screen', async ({ page, team }) => {
  const names = Array.from({ length: 12 }, (_, index) => `Player ${index + 10}`);
  for (const displayName of names) await addRosterPlayer(team, { displayName });
  await openTeamScreen(page, team, 'stats');
  const rows = getRow(page, '; FG%');
  await expect(rows).toContainText(names);

  await getButton(page, 'Sort by name').tap();
  await getButton(page, 'Sort by name, now ascending').tap();

  await expect(rows).toContainText(names.toReversed());
});

test('a new result updates its row in a frame that was shown before', async ({ page, team }) => {
  const player = await createPlayerWithResults(team, [{ made: 14 }]);
  await openTeamScreen(page, team, 'stats?frame=season');
  await expect(getRow(page, 'Maya Chen; FG% 70.0')).toBeVisible();
  await getRadio(page, '7 days').tap();

  await completeDrill(team, player, await createDrill(team), { made: 6, attempted: 20 });
  await expect(getRow(page, 'Maya Chen; FG% 50.0')).toBeVisible();
  await getRadio(page, 'Season').tap();

  await expect(getRadio(page, 'Season')).toBeChecked();
  await expect(getRow(page, 'Maya Chen; FG% 50.0')).toBeVisible();
});

test('a row opens the player in the same frame', async ({ page, team }) => {
  await createPlayerWithResults(team, [{ recordedAt: getDateDaysAgo(40) }]);
  await openTeamScreen(page, team, 'stats');

  await getRadio(page, 'Season').tap();
  await getRow(page, 'Maya Chen; FG% 70.0').tap();

  await expect(getFieldGoalFigure(page)).toContainText('14/20');
  await expect(getRadio(page, 'Season')).toBeChecked();
});
