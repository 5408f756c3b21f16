import { setTimeout } from 'node:timers/promises';
import { execa } from 'execa';
import { LaunchError } from './LaunchError.js';
import { OFFLINE_ENVIRONMENT } from './offlineEnvironment.js';
import { DEV_DIRECTORY } from './paths.js';

export const EXPO_PORT = 8081;

const POLL_INTERVAL_MS = 250;

function isExpoReady() {
  return fetch(`http://127.0.0.1:${EXPO_PORT}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts Expo on the dev entry and resolves when it accepts requests. */
export async function startExpo(lifecycle, { isLan }) {
  const hostType = isLan ? 'lan' : 'localhost';
  const expo = execa('expo', ['start', '--host', hostType, '--port', `${EXPO_PORT}`], {
    cwd: DEV_DIRECTORY,
    env: OFFLINE_ENVIRONMENT,
    preferLocal: true,
    // Without a terminal, Expo leaves Ctrl-C to the launcher and does not clear its output.
    stdio: ['ignore', ['pipe', 'inherit'], 'inherit'],
    buffer: false,
    reject: false,
  });
  expo.then(() => lifecycle.fail(new LaunchError('Expo exited: see its output above.')));
  lifecycle.defer(async () => {
    expo.kill();
    await expo;
  });

  while (!(await isExpoReady())) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal: lifecycle.signal });
  }
}
