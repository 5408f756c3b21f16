import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { OFFLINE_ENVIRONMENT } from './offlineEnvironment.js';
import { createTemporaryDirectory } from './temporaryDirectory.js';

/** Returns environment variables that give one run of the Firebase CLI its own state directory. */
export async function createFirebaseEnvironment(lifecycle) {
  const directory = await createTemporaryDirectory(lifecycle);

  // The CLI downloads its message of the day unless its config holds a recent one.
  await mkdir(path.join(directory, 'configstore'));
  await writeFile(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );

  return {
    ...OFFLINE_ENVIRONMENT,
    FORCE_COLOR: undefined,
    NO_COLOR: '1',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    // Keeps the developer's Firebase login out of the emulated functions.
    XDG_CONFIG_HOME: directory,
    // An export locates its suite through a temporary file named after the project. In a shared
    // directory the test suite would delete that file, and the dev suite could not save its data.
    TMPDIR: directory,
    TEMP: directory,
  };
}
