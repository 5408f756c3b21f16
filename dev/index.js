import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApp } from '../src/app/createApp.js';
import { createFirebaseHooks } from './emulators/firebaseHooks.js';
import { localPushGateway } from './push/localPushGateway.js';

// The emulators run on the machine that serves the bundle.
const host =
  Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
const firebaseHooks = createFirebaseHooks(host, Constants.expoConfig.extra.emulatorPorts);

registerRootComponent(createApp({ firebaseHooks, pushGateway: localPushGateway }));
