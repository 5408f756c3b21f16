import { findLatestMailedLink } from '../../../dev/emulators/mailedLinks.js';
import { TEST_PASSWORD } from '../../../dev/testLogins.js';
import { createCoach, createUniqueEmail } from '../../support/fixtures/accounts.js';
import { findRecords } from '../../support/fixtures/records.js';
import { getButton, getField, getHeading, getText } from '../support/locators.js';
import { submitSignInForm } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('sign-up creates a profile with the typed name', async ({ page }) => {
  const email = createUniqueEmail();
  await page.goto('/');

  await getButton(page, 'Create an account').tap();
  await getField(page, 'Your name').fill('Renée Ōta');
  await getField(page, 'Email').fill(email.toUpperCase());
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Create account').tap();

  await expect(getHeading(page, 'Create your first team')).toBeVisible();
  await expect(getText(page, 'Renée Ōta')).toBeVisible();
  await expect
    .poll(() => findRecords('coaches', { email }))
    .toMatchObject([{ displayName: 'Renée Ōta' }]);
});

test('a reset link sets a password that signs in', async ({ page, request }) => {
  const { email } = await createCoach();
  const password = `new-${TEST_PASSWORD}`;
  await page.goto('/');

  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot password?').tap();
  await getButton(page, 'Send reset link').tap();
  await expect(getText(page, 'Check your email')).toBeVisible();

  const resetUrl = new URL((await findLatestMailedLink(email)).oobLink);
  resetUrl.searchParams.set('newPassword', password);
  await request.get(resetUrl.href);
  await getButton(page, 'Back to sign in').tap();
  await submitSignInForm(page, { email, password });

  await expect(getHeading(page, 'Your teams')).toBeVisible();
});
