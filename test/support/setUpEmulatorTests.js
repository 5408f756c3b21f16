import './selectTestEmulators.js';
import { EMULATOR_ENVIRONMENT } from '../../dev/emulators/settings.js';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

// Covers the cold start of a Functions worker on a two-core machine.
jest.setTimeout(120_000);
