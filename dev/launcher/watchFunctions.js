import { readdirSync, utimesSync, watch } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths.js';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');
const DEV_ENTRY_FILE = path.join(ROOT_DIRECTORY, 'dev/functions/index.js');

function touchDevEntry() {
  utimesSync(DEV_ENTRY_FILE, new Date(), new Date());
}

/** The emulator watches only dev/functions, so a change in functions/ touches the entry there. */
export function watchFunctions() {
  const entries = readdirSync(SERVER_DIRECTORY, { recursive: true, withFileTypes: true });

  // On Linux a recursive watcher loses a file once an editor saves it by renaming.
  for (const directory of new Set(entries.map((entry) => entry.parentPath))) {
    watch(directory, touchDevEntry).on('error', (error) => {
      console.error(`Watching ${directory} failed:`, error);
    });
  }
}
