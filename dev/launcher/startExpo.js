import { execa } from 'execa';
import { CommandError } from '../CommandError.js';
import { OFFLINE_ENVIRONMENT } from './offlineEnvironment.js';
import { DEV_DIRECTORY } from './paths.js';
import { waitForServer } from './waitForServer.js';

export const EXPO_PORT = 8081;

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
  expo.then(() => lifecycle.fail(new CommandError('Expo exited: see its output above.')));
  lifecycle.defer(async () => {
    expo.kill();
    await expo;
  });

  await waitForServer(lifecycle, `http://127.0.0.1:${EXPO_PORT}/status`);
}
