import { createPlayer } from '../../support/fixtures/accounts.js';
import { addRosterPlayer } from '../../support/fixtures/teams.js';
import { submitPlayerCode } from '../support/actions.js';
import { getButton, getRow, getText } from '../support/locators.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('an unknown code shows "No player found"', async ({ page, team }) => {
  await openTeamScreen(page, team, 'add-player');

  await submitPlayerCode(page, 'NOSUCH00');

  await expect(page.getByRole('alert')).toHaveText('No player found');
});

test('the code of a current player shows "Already on roster"', async ({ page, team }) => {
  const { playerCode } = await addRosterPlayer(team);
  await openTeamScreen(page, team, 'roster');
  await expect(getRow(page, 'Maya Chen')).toBeVisible();
  await getButton(page, 'Add player').tap();

  await submitPlayerCode(page, playerCode);

  await expect(page.getByRole('alert')).toHaveText('Already on roster');
});

test('a code in lower case with spaces and a dash finds the player', async ({ page, team }) => {
  const { playerCode } = await createPlayer();
  await openTeamScreen(page, team, 'add-player');

  await submitPlayerCode(page, ` ${playerCode.slice(0, 4)}-${playerCode.slice(4)} `.toLowerCase());

  await expect(getText(page, 'Maya Chen')).toBeVisible();
});
