import { expectAccessible, expectAccessibleScreen } from '../support/accessibility.js';
import { getDateDaysAgo } from '../support/days.js';
import { getButton, getRadio, getRow, getTab } from '../support/locators.js';
import { createPlayerWithResults } from '../support/scenarios.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test.beforeEach(async ({ team }) => {
  await createPlayerWithResults(team, [{ made: 14 }, { made: 18, recordedAt: getDateDaysAgo(40) }]);
});

test('Roster, Add player and Team Stats pass axe', async ({ page, team }) => {
  await openTeamScreen(page, team, 'roster');
  await expectAccessible(page, '1 player');
  await expectAccessibleScreen(getButton(page, 'Add player'), 'Add player');

  await getTab(page, 'Stats').tap();
  await expect(getRow(page, 'Maya Chen; FG%')).toBeVisible();
  await expectAccessible(page, 'Varsity');
});

test('Player Detail, Result and Edit player pass axe', async ({ page, team }) => {
  await openTeamScreen(page, team, 'roster');
  await getRow(page, 'Maya Chen').tap();
  await getRadio(page, 'Custom').tap();

  await expectAccessible(page, 'By zone');
  await expectAccessibleScreen(getRow(page, 'Result of Elbow jumpers'), 'Drills');
  await expectAccessibleScreen(getButton(page, 'Edit player'), 'Edit player');
});
