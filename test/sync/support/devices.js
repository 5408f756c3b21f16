import { disconnectAdmin } from '../../../dev/emulators/admin.js';
import { waitUntil } from '../../support/fixtures/records.js';
import { Device } from './Device.js';

const runningDevices = [];

afterEach(() => Promise.all(runningDevices.splice(0).map((device) => device.kill())));
afterAll(disconnectAdmin);

/** Resolves to an online device that has loaded `specs`. It is shut down after the test. */
export async function startDevice(coach, specs = []) {
  const device = new Device(coach, specs);
  runningDevices.push(device);
  await device.launch();
  await waitUntil(() => specs.every((spec) => device.getQueryState(spec)));
  return device;
}
