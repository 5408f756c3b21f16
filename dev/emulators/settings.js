import devConfig from '../../firebase.dev.json' with { type: 'json' };
import testConfig from '../../firebase.test.json' with { type: 'json' };

// Tests have their own emulator suite on other ports, so they can run beside `npm run dev`.
const CONFIGS_BY_SUITE = { dev: devConfig, test: testConfig };

export const SUITE_NAME = process.env.ARCBOOK_EMULATORS ?? 'dev';
export const SUITE_CONFIG = CONFIGS_BY_SUITE[SUITE_NAME];

if (!SUITE_CONFIG) {
  throw new Error(`ARCBOOK_EMULATORS must be "dev" or "test", received "${SUITE_NAME}".`);
}

const { auth, firestore, functions, hub } = SUITE_CONFIG.emulators;

/** Firebase reserves the `demo-` prefix for projects that exist only in the emulators. */
export const PROJECT_ID = 'demo-arcbook';
export const EMULATOR_HOST = '127.0.0.1';
export const EMULATOR_PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
};
export const AUTH_URL = `http://${EMULATOR_HOST}:${auth.port}`;
export const HUB_URL = `http://${EMULATOR_HOST}:${hub.port}`;

export const FIREBASE_OPTIONS = {
  apiKey: 'demo-api-key',
  authDomain: `${PROJECT_ID}.firebaseapp.com`,
  projectId: PROJECT_ID,
  appId: 'demo-app-id',
};

/** The variables that point Firebase's server-side libraries at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${auth.port}`,
  FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${firestore.port}`,
  METADATA_SERVER_DETECTION: 'none',
};
