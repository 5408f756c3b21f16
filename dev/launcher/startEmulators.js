import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { execa } from 'execa';
import { CommandError } from '../CommandError.js';
import { PROJECT_ID, SUITE_NAME } from '../emulators/settings.js';
import { isProblemLine } from './emulatorOutput.js';
import { createFirebaseEnvironment } from './firebaseEnvironment.js';
import { waitForStop } from './lifecycle.js';
import { ROOT_DIRECTORY } from './paths.js';
import { assertEmulatorPortsAreFree } from './ports.js';
import { assertPrerequisites } from './prerequisites.js';

const KEEP_ALIVE_COMMAND = 'node dev/launcher/keepAlive.js';
const LOG_FILE = `emulators-${SUITE_NAME}.log`;

/**
 * Starts the Auth, Firestore and Functions emulators and resolves when they accept requests.
 * With `dataDirectory`, they import it on start and export to it on stop.
 *
 * The CLI is detached and stopped by closing its standard input, never by a signal: a signal during
 * start-up exports incomplete data, and a repeated one skips the export and leaves Java running.
 */
export async function startEmulators(
  lifecycle,
  { configFile = `firebase.${SUITE_NAME}.json`, dataDirectory } = {},
) {
  const env = await createFirebaseEnvironment(lifecycle);
  await assertPrerequisites(env);
  await assertEmulatorPortsAreFree();
  lifecycle.signal.throwIfAborted();

  const flags = ['--config', configFile, '--project', PROJECT_ID];
  if (dataDirectory) flags.push('--import', dataDirectory, '--export-on-exit');

  console.log(`Starting the Firebase emulators (full output in ${LOG_FILE})…`);
  const cli = execa(
    'firebase',
    ['emulators:exec', KEEP_ALIVE_COMMAND, '--only', 'auth,firestore,functions', ...flags],
    { cwd: ROOT_DIRECTORY, env, detached: true, all: true, buffer: false, reject: false },
  );
  cli.then(() => lifecycle.fail(new CommandError(`The emulators exited: see ${LOG_FILE}.`)));
  lifecycle.defer(async () => {
    console.log('Stopping the emulators…');
    cli.stdin.end();
    await cli;
  });

  cli.all.pipe(createWriteStream(path.join(ROOT_DIRECTORY, LOG_FILE)));
  const ready = new Promise((resolve) => {
    createInterface({ input: cli.all }).on('line', (line) => {
      if (isProblemLine(line)) console.error(line);
      // The CLI echoes the command once every emulator has started.
      if (line.includes(KEEP_ALIVE_COMMAND)) resolve();
    });
  });

  await Promise.race([ready, waitForStop(lifecycle)]);
  lifecycle.signal.throwIfAborted();
}
