import { createDrill } from '../../support/fixtures/teams.js';
import { getDateDaysAgo, getDeviceTime } from '../support/days.js';
import { dragTouch, getPoint } from '../support/gestures.js';
import { getRow, getText } from '../support/locators.js';
import { completeDrill, createPlayerWithResults } from '../support/scenarios.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

const getChart = (page) => page.getByRole('img', { name: /^FG% by day, 3 days/ });
const getReadout = (page) => page.getByRole('status').filter({ hasText: 'FG%' });

test.beforeEach(async ({ page, team }) => {
  const player = await createPlayerWithResults(team, [
    { made: 5, recordedAt: getDateDaysAgo(6) },
    { made: 15 },
  ]);
  const drill = await createDrill(team, { name: 'Pull-ups' });
  await completeDrill(team, player, drill, { made: 10, recordedAt: getDateDaysAgo(3) });
  await openTeamScreen(page, team, `players/${player.id}?frame=7d`);
  await expect(getReadout(page)).toContainText('75.0 FG% · 15/20');
});

test('a tap reads out a day and leads to its Result', async ({ page }) => {
  await getChart(page).tap();
  await expect(getReadout(page)).toContainText(getDeviceTime(-3).toFormat('EEE, MMM d'));

  await getRow(page, 'Result of Pull-ups').tap();

  await expect(getText(page, 'Completed')).toBeVisible();
  await expect(getText(page, '10/20').first()).toBeVisible();
});

test('a drag reads out the day where it ends', async ({ page }) => {
  await dragTouch(page, await getPoint(getChart(page), 0.9), await getPoint(getChart(page), 0.2));

  await expect(getReadout(page)).toContainText('25.0 FG% · 5/20');
});

test('a hover reads out the nearest day', async ({ page }) => {
  await getChart(page).hover();

  await expect(getReadout(page)).toContainText('50.0 FG% · 10/20');
});
