import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { createApp } from '../src/app/createApp.js';
import { localPushGateway } from './push/localPushGateway.js';

// The emulators run on the machine that serves the bundle.
const host =
  Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
const ports = Constants.expoConfig.extra.emulatorPorts;

const firebaseHooks = {
  configureAuth: (auth) =>
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true }),
  configureFirestore: (db) => connectFirestoreEmulator(db, host, ports.firestore),
  configureFunctions: (functions) => connectFunctionsEmulator(functions, host, ports.functions),
};

registerRootComponent(createApp({ firebaseHooks, pushGateway: localPushGateway }));
