import { createPlayer, createUniqueEmail } from '../../support/fixtures/accounts.js';
import { submitInvite, submitPlayerCode } from '../support/actions.js';
import { getField, getHeading } from '../support/locators.js';
import { disconnectDevice, OFFLINE_ERROR } from '../support/network.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test.use({ expectedConsoleError: OFFLINE_ERROR });

test('adding a player fails inline', async ({ page, team }) => {
  const { playerCode } = await createPlayer();
  await openTeamScreen(page, team, 'add-player');
  await expect(getHeading(page, 'Add player')).toBeVisible();
  await disconnectDevice(page);

  await submitPlayerCode(page, playerCode);

  await expect(page.getByRole('alert')).toHaveText(/^No connection/);
});

test('an invite fails inline and keeps the address', async ({ page, team }) => {
  const email = createUniqueEmail();
  await openTeamScreen(page, team, 'settings');
  await expect(getHeading(page, 'Team settings')).toBeVisible();
  await disconnectDevice(page);

  await submitInvite(page, email);

  await expect(page.getByRole('alert')).toHaveText(/^No connection/);
  await expect(getField(page, 'Assistant’s email')).toHaveValue(email);
});
