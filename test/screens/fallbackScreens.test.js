import { screen } from '@testing-library/react-native';
import { FIREBASE_OPTIONS } from '../../dev/emulators/settings.js';
import * as wordmarkModule from '../../src/components/Wordmark.js';
import { pressButton } from './support/actions.js';
import { launchApp } from './support/app.js';

test('a build with a missing Firebase setting names only that setting', async () => {
  launchApp({ expoConfig: { extra: { firebase: { ...FIREBASE_OPTIONS, appId: undefined } } } });

  expect(await screen.findByText(/^FIREBASE_/)).toHaveTextContent('FIREBASE_APP_ID');
});

test('a render error shows the crash screen, which can retry', async () => {
  // React logs the errors that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const wordmark = jest.spyOn(wordmarkModule, 'Wordmark').mockImplementation(() => {
    throw new Error('Simulated render failure');
  });
  launchApp();
  await screen.findByText('Something went wrong');

  wordmark.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});
