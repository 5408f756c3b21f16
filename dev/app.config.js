import productionConfig from '../app.config.js';
import { EMULATOR_PORTS, FIREBASE_OPTIONS } from './emulators/settings.js';

// Expo resolves asset paths against this directory, one level below the production config.
const baseConfig = JSON.parse(
  JSON.stringify(productionConfig).replaceAll('"./assets/', '"../assets/'),
);

export default {
  ...baseConfig,
  extra: { ...baseConfig.extra, firebase: FIREBASE_OPTIONS, emulatorPorts: EMULATOR_PORTS },
};
