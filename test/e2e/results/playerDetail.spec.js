import { createDrill } from '../../support/fixtures/teams.js';
import { getButton, getFieldGoalFigure, getRadio, getRow } from '../support/locators.js';
import { completeDrill, createPlayerWithResults } from '../support/scenarios.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test.beforeEach(async ({ page, team }) => {
  const player = await createPlayerWithResults(team, [{ made: 14 }]);
  const drill = await createDrill(team, { name: 'Corner threes', zone: 'corner3' });
  await completeDrill(team, player, drill, { made: 6 });
  await openTeamScreen(page, team, `players/${player.id}`);
});

test('tapping a figure charts it', async ({ page }) => {
  await getRadio(page, /^3PT%/).tap();

  await expect(page.getByRole('img', { name: /^3PT% by day.*Average 30\.0/ })).toBeVisible();
});

test('a workout row filters the figures and zones until it is cleared', async ({ page }) => {
  const midRangeRow = page.getByRole('row', { name: 'Mid-range' });

  await getRow(page, 'Corner threes Last completed').tap();
  await expect(getFieldGoalFigure(page)).toContainText('6/20');
  await expect(midRangeRow).toContainText('0/0');

  await getButton(page, 'Clear filter').tap();
  await expect(getFieldGoalFigure(page)).toContainText('20/40');
  await expect(midRangeRow).toContainText('14/20');
});
