import 'react-native-gesture-handler/jestSetup.js';
import '../screens/support/nativeModules.js';
import '../screens/support/network.js';
import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { setUpTests } from 'react-native-reanimated';
import { disconnectAdmin } from '../../dev/emulators/admin.js';
import { closeApp } from '../screens/support/app.js';
import { resetDevice } from '../screens/support/device.js';

setUpTests();
configure({ asyncUtilTimeout: 60_000 });

// Firestore logs an error for a slow connection, which would fail a test on a busy machine.
setLogLevel('silent');

let consoleMessages;

beforeEach(async () => {
  // Firestore listeners update the screens at any time, which act() cannot enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleMessages = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
  jest.clearAllMocks();
  await resetDevice();
});

afterEach(async () => {
  await closeApp();
  expect(consoleMessages).toEqual([]);
});

afterAll(disconnectAdmin);

// The emulator can fail a commit while the previous test's client disconnects.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });
