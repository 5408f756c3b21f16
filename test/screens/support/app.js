import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { deleteApp, getApps } from 'firebase/app';
import { getAuth, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { disableNetwork, getFirestore } from 'firebase/firestore';
import { Linking } from 'react-native';
import devConfig from '../../../dev/app.config.js';
import { createFirebaseHooks } from '../../../dev/emulators/firebaseHooks.js';
import { EMULATOR_HOST, EMULATOR_PORTS } from '../../../dev/emulators/settings.js';
import { createApp } from '../../../src/app/createApp.js';
import { getPreferences } from '../../../src/lib/preferences.js';
import { waitUntil } from '../../support/fixtures/records.js';
import { reportSafeArea } from './device.js';

const firebaseHooks = createFirebaseHooks(EMULATOR_HOST, EMULATOR_PORTS);

/** Renders the whole app against the emulators. `url` is the link that launches it. */
export function launchApp({ url = null, pushGateway, expoConfig = devConfig } = {}) {
  Constants.expoConfig = expoConfig;
  Linking.getInitialURL.mockResolvedValue(url);
  const App = createApp({ firebaseHooks, pushGateway });
  render(<App />);
  reportSafeArea();
}

export async function launchAppAs(coach, options) {
  launchApp(options);
  await signInWithEmailAndPassword(getAuth(), coach.email, coach.password);
}

export function getTeamUrl(team, path) {
  return `arcbook://teams/${team.id}/${path}`;
}

export function launchTeamScreen(team, path, options) {
  return launchAppAs(team.head, { url: getTeamUrl(team, path), ...options });
}

export async function disconnectFirestore() {
  await disableNetwork(getFirestore());
  await screen.findByText('Offline');
}

/** Signs out, which stops the session's listeners and timers, and releases Firebase. */
export async function closeApp() {
  await cleanupAsync();
  for (const firebaseApp of getApps()) {
    await signOut(getAuth(firebaseApp));
    await waitUntil(() => getPreferences().account === null);
    await deleteApp(firebaseApp);
  }
}

/** Launches a new app instance with only the contents of AsyncStorage carried over. */
export async function restartApp() {
  const storedPairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await closeApp();
  await AsyncStorage.multiSet(storedPairs);
  launchApp();
}
