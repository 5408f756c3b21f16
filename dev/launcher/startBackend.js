import { loadDemoData } from '../demo/loadDemoData.js';
import { runWithoutTriggers } from '../emulators/triggers.js';
import { writeLanConfig } from './lan.js';
import { DATA_DIRECTORY } from './paths.js';
import { discardSavedData, hasSavedData } from './savedData.js';
import { startEmulators } from './startEmulators.js';

/** Starts the emulators with the previous run's data, or with demo data if there is none. */
export async function startBackend(lifecycle, { isLan, shouldReset }) {
  if (shouldReset) await discardSavedData();

  // The emulators export on every stop. A partial demo load must not pass for saved data.
  let isSeeded = hasSavedData();
  lifecycle.defer(async () => {
    if (!isSeeded) await discardSavedData();
  });

  const configFile = isLan ? await writeLanConfig() : undefined;
  await startEmulators(lifecycle, { configFile, dataDirectory: DATA_DIRECTORY });

  if (!isSeeded) {
    console.log('Loading demo data…');
    await runWithoutTriggers(loadDemoData);
    isSeeded = true;
  }
  lifecycle.signal.throwIfAborted();
}
