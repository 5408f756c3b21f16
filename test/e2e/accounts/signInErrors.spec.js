import { createCoach } from '../../support/fixtures/accounts.js';
import { BAD_REQUEST_ERROR, blockBackend, OFFLINE_ERROR } from '../support/network.js';
import { submitSignInForm } from '../support/session.js';
import { expect, test } from '../support/test.js';

test.describe('with the wrong password', () => {
  test.use({ expectedConsoleError: BAD_REQUEST_ERROR });

  test('sign-in shows an inline error', async ({ page }) => {
    const { email } = await createCoach();
    await page.goto('/');

    await submitSignInForm(page, { email, password: 'not the password' });

    await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
  });
});

test.describe('without a network', () => {
  test.use({ expectedConsoleError: OFFLINE_ERROR });

  test('sign-in shows an inline error', async ({ page }) => {
    await blockBackend(page);
    await page.goto('/');

    await submitSignInForm(page, await createCoach());

    await expect(page.getByRole('alert')).toHaveText(/^No connection/);
  });
});
