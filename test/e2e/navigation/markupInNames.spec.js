import { addRosterPlayer, createDrill } from '../../support/fixtures/teams.js';
import { getButton, getRow, getText } from '../support/locators.js';
import { completeDrill } from '../support/scenarios.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

const MARKUP = '<img src=x onerror="throw 1"><b>A</b>';

test.use({ teamName: MARKUP });

test('names that contain HTML stay text', async ({ page, team }) => {
  const player = await addRosterPlayer(team, { displayName: MARKUP });
  await completeDrill(team, player, await createDrill(team, { name: MARKUP }));
  await openTeamScreen(page, team, 'feed');
  await expect(getButton(page, `${MARKUP}, switch team`)).toContainText(MARKUP);

  await getText(page, `${MARKUP} completed ${MARKUP}`).tap();
  await getButton(page, 'Player stats').tap();

  await expect(getRow(page, 'Last completed')).toContainText(MARKUP);
  await expect(page.locator('img[src="x"], b')).toHaveCount(0);
});
