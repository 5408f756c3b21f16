import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createFirebase } from '../lib/firebase/createFirebase.js';
import { AppProviders } from './AppProviders.js';
import { MissingSettingsScreen } from './MissingSettingsScreen.js';
import { startSession } from './session.js';
import { SignedInGate } from './SignedInGate.js';

const FIREBASE_SETTING_NAMES = {
  apiKey: 'FIREBASE_API_KEY',
  authDomain: 'FIREBASE_AUTH_DOMAIN',
  projectId: 'FIREBASE_PROJECT_ID',
  appId: 'FIREBASE_APP_ID',
};

function createContent({ firebaseHooks, pushGateway }) {
  const config = Constants.expoConfig.extra.firebase;
  const missingNames = Object.entries(FIREBASE_SETTING_NAMES)
    .filter(([key]) => !config[key])
    .map(([, name]) => name);
  if (missingNames.length > 0) return <MissingSettingsScreen names={missingNames} />;

  const firebase = createFirebase(config, firebaseHooks);
  return <SignedInGate sessionStore={startSession(firebase, pushGateway)} />;
}

/**
 * Returns the root component. `services` is {firebaseHooks, pushGateway}, both optional.
 * Without a pushGateway, the app asks for no notification permission.
 */
export function createApp(services) {
  preventAutoHideAsync();
  const content = createContent(services);
  return function App() {
    return <AppProviders>{content}</AppProviders>;
  };
}
