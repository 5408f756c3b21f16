import { fetchJson } from './fetchJson.js';
import { HUB_URL } from './settings.js';

/** Runs `task` with background triggers disabled for every client of the emulator suite. */
export async function runWithoutTriggers(task) {
  await fetchJson(`${HUB_URL}/functions/disableBackgroundTriggers`, 'PUT');
  try {
    return await task();
  } finally {
    await fetchJson(`${HUB_URL}/functions/enableBackgroundTriggers`, 'PUT');
  }
}
