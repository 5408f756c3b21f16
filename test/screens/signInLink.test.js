import { screen } from '@testing-library/react-native';
import { findLatestMailedLink } from '../../dev/emulators/mailedLinks.js';
import { FIREBASE_OPTIONS } from '../../dev/emulators/settings.js';
import { createCoach, createUniqueEmail } from '../support/fixtures/accounts.js';
import { fillField, pressButton } from './support/actions.js';
import { closeApp, launchApp } from './support/app.js';
import { receiveUrl, resetDevice } from './support/device.js';

/** Returns the mailed link in the form that Firebase Hosting delivers to a phone. */
async function requestSignInLink(email) {
  launchApp();
  await pressButton('Email me a link');
  await fillField('Email', email);
  await pressButton('Send sign-in link');
  await screen.findByText('Check your email');
  const { oobLink } = await findLatestMailedLink(email);
  return `https://${FIREBASE_OPTIONS.authDomain}/__/auth/links?link=${encodeURIComponent(oobLink)}`;
}

test('a link that reaches the running app signs a new coach in and asks for a name', async () => {
  await receiveUrl(await requestSignInLink(createUniqueEmail()));

  await fillField('Your name', 'Renée Okafor');
  await pressButton('Continue');

  expect(await screen.findByText('Create your first team')).toBeVisible();
});

test('a link that launches the app on another device asks for the email', async () => {
  const { email } = await createCoach();
  const url = await requestSignInLink(email);
  await closeApp();
  await resetDevice();

  launchApp({ url });
  await screen.findByText('Finish signing in');
  await fillField('Email', email);
  await pressButton('Sign in');

  expect(await screen.findByText('Create your first team')).toBeVisible();
});

test('a link that was dismissed works when it is tapped again', async () => {
  const url = await requestSignInLink(createUniqueEmail());
  await closeApp();
  await resetDevice();
  launchApp({ url });
  await pressButton('Back to sign in');

  await receiveUrl(url);

  expect(await screen.findByText('Finish signing in')).toBeVisible();
});
