import { disconnectAdmin } from '../../../dev/emulators/admin.js';
import { Device } from './Device.js';

/**
 * Run these tests in band. When any listener disconnects during a commit, the Firestore emulator
 * applies the commit, reports it as failed and drops its triggers, which breaks a parallel test.
 */

const runningDevices = [];

afterEach(() => Promise.all(runningDevices.splice(0).map((device) => device.kill())));
afterAll(disconnectAdmin);

/** Resolves to an online device that has loaded `specs`. It is shut down after the test. */
export async function startDevice(coach, specs = []) {
  const device = new Device(coach, specs);
  runningDevices.push(device);
  await device.launch();
  await device.waitUntil(() => specs.every((spec) => device.getQueryState(spec)));
  return device;
}
