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

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];
const KEEP_ALIVE_COMMAND = 'node dev/launcher/keepAlive.js';
const LOG_FILE = `emulators-${SUITE_NAME}.log`;

/**
 * Starts the emulators in `names`. Once they accept requests, resolves to a function that stops
 * them early. With `dataDirectory`, they import it on start and export to it on stop.
 *
 * The CLI is detached and stopped by closing its standard input, never by a signal: a signal during
 * start-up exports incomplete data, and a repeated one skips the export and leaves Java running.
 */
export async function startEmulators(
  lifecycle,
  { configFile = `firebase.${SUITE_NAME}.json`, dataDirectory, names = EMULATOR_NAMES } = {},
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
    ['emulators:exec', KEEP_ALIVE_COMMAND, '--only', names.join(), ...flags],
    { cwd: ROOT_DIRECTORY, env, detached: true, all: true, buffer: false, reject: false },
  );
  let isStopping = false;
  cli.then(() => {
    if (!isStopping) lifecycle.fail(new CommandError(`The emulators exited: see ${LOG_FILE}.`));
  });

  async function stopEmulators() {
    if (!isStopping) console.log('Stopping the emulators…');
    isStopping = true;
    cli.stdin.end();
    await cli;
  }
  lifecycle.defer(stopEmulators);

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
  return stopEmulators;
}
