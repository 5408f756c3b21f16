import { addRosterPlayer } from '../../support/fixtures/teams.js';
import { getDateDaysAgo } from '../support/days.js';
import { getButton, getFieldGoalFigure, getRadio, getRow } from '../support/locators.js';
import { createPlayerWithResults } from '../support/scenarios.js';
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

test('a row opens the player in the same frame', async ({ page, team }) => {
  await createPlayerWithResults(team, [{ recordedAt: getDateDaysAgo(40) }]);
  await openTeamScreen(page, team, 'stats');

  await getRadio(page, 'Season').tap();
  await getRow(page, 'Maya Chen; FG% 70.0').tap();

  await expect(getFieldGoalFigure(page)).toContainText('14/20');
  await expect(getRadio(page, 'Season')).toBeChecked();
});
