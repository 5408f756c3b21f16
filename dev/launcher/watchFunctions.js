import { utimesSync, watch } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths.js';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');
const DEV_ENTRY_FILE = path.join(ROOT_DIRECTORY, 'dev/functions/index.js');

/** The emulator watches only dev/functions, so a change in functions/ touches the entry there. */
export function watchFunctions({ signal }) {
  watch(SERVER_DIRECTORY, { recursive: true, signal })
    .on('change', () => utimesSync(DEV_ENTRY_FILE, new Date(), new Date()))
    .on('error', (error) => console.error('Watching functions/ failed:', error));
}
