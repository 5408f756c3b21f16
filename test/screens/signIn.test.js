import { screen } from '@testing-library/react-native';
import { findLatestMailedLink } from '../../dev/emulators/mailedLinks.js';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { createCoach, createUniqueEmail } from '../support/fixtures/accounts.js';
import { createTeam } from '../support/fixtures/teams.js';
import { fillField, pressButton } from './support/actions.js';
import { launchApp, launchAppAs, launchTeamScreen, restartApp } from './support/app.js';

async function submitSignIn({ email, password }) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

test('signing in opens Team Picker', async () => {
  const coach = await createCoach();
  launchApp();

  await submitSignIn(coach);

  expect(await screen.findByText('Create your first team')).toBeVisible();
});

test('the Next key keeps the keyboard open', async () => {
  launchApp();

  expect(await screen.findByLabelText('Email')).toHaveProp('submitBehavior', 'submit');
});

test('signing up creates the profile with the typed name', async () => {
  launchApp();

  await pressButton('Create an account');
  await fillField('Your name', 'Renée Okafor');
  await fillField('Email', createUniqueEmail());
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Create account');

  expect(await screen.findByText('Renée Okafor')).toBeVisible();
});

test('Forgot password mails a reset link', async () => {
  const { email } = await createCoach();
  launchApp();

  await pressButton('Forgot password?');
  await fillField('Email', email);
  await pressButton('Send reset link');

  await screen.findByText('Check your email');
  expect(await findLatestMailedLink(email)).toMatchObject({ requestType: 'PASSWORD_RESET' });
});

test('a restart restores the sign-in and the last team from AsyncStorage', async () => {
  await launchTeamScreen(await createTeam(), 'roster');
  await screen.findByText('No players yet');

  await restartApp();

  expect(await screen.findByText('No activity yet')).toBeVisible();
});

test('signing out returns to Sign in', async () => {
  await launchAppAs(await createCoach());

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});
