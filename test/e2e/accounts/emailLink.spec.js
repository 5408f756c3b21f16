import { signInWithEmailLink } from 'firebase/auth';
import { connectClient } from '../../../dev/emulators/client.js';
import { findLatestMailedLink } from '../../../dev/emulators/mailedLinks.js';
import { createCoach, createUniqueEmail } from '../../support/fixtures/accounts.js';
import { getButton, getField, getHeading, getRow, getText } from '../support/locators.js';
import { BAD_REQUEST_ERROR } from '../support/network.js';
import { expect, test } from '../support/test.js';

async function requestSignInLink(page, email) {
  await page.goto('/');
  await getButton(page, 'Email me a link').tap();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send sign-in link').tap();
  await expect(getText(page, 'Check your email')).toBeVisible();
  return (await findLatestMailedLink(email)).oobLink;
}

test('a link opened on the same device creates the account and asks for a name', async ({
  page,
}) => {
  await page.goto(await requestSignInLink(page, createUniqueEmail()));

  await getField(page, 'Your name').fill('Sam Reyes');
  await getButton(page, 'Continue').tap();

  await expect(getHeading(page, 'Create your first team')).toBeVisible();
  await expect(page).toHaveURL('/teams');
});

test('a link opened on another device asks for the email', async ({ page, secondPage, team }) => {
  await secondPage.goto(await requestSignInLink(page, team.head.email));

  await expect(getHeading(secondPage, 'Finish signing in')).toBeVisible();
  await getField(secondPage, 'Email').fill(team.head.email);
  await getButton(secondPage, 'Sign in').tap();

  await expect(getRow(secondPage, 'Varsity')).toBeVisible();
});

test.describe('a used link', () => {
  test.use({ expectedConsoleError: BAD_REQUEST_ERROR });

  test('shows an inline error and leads back to sign-in', async ({ page, request }) => {
    const { email } = await createCoach();
    // The emulator redirects to the app only while the link is unused.
    const appLink = (await request.get(await requestSignInLink(page, email))).url();
    const client = connectClient();
    await signInWithEmailLink(client.auth, email, appLink);
    await client.dispose();

    await page.goto(appLink);

    await expect(page.getByRole('alert')).toHaveText(/^This link has expired or was already used/);
    await getButton(page, 'Back to sign in').tap();
    await expect(getField(page, 'Password')).toBeVisible();
    await expect(page).toHaveURL('/sign-in');
  });
});

test.describe('an expired link', () => {
  test.use({ expectedConsoleError: BAD_REQUEST_ERROR });

  test('shows an inline error', async ({ page }) => {
    const link = await requestSignInLink(page, createUniqueEmail());
    // The emulator's links never expire, so this answers with Firebase Authentication's error code.
    await page.route(/accounts:signInWithEmailLink/, (route) =>
      route.fulfill({ status: 400, json: { error: { code: 400, message: 'EXPIRED_OOB_CODE' } } }),
    );

    await page.goto(link);

    await expect(page.getByRole('alert')).toHaveText(/^This link has expired/);
  });
});
