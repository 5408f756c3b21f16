import { runWithLifecycle, waitForStop } from './lifecycle.js';
import { parseOptions } from './options.js';
import { assertPortIsFree } from './ports.js';
import { printSummary } from './printSummary.js';
import { scheduleStatusJob } from './scheduleStatusJob.js';
import { startBackend } from './startBackend.js';
import { EXPO_PORT, startExpo } from './startExpo.js';
import { watchFunctions } from './watchFunctions.js';
import { watchMailedLinks } from './watchMailedLinks.js';

await runWithLifecycle(async (lifecycle) => {
  const options = parseOptions();
  await assertPortIsFree(EXPO_PORT, 'Expo');

  await startBackend(lifecycle, options);
  scheduleStatusJob(lifecycle);
  watchMailedLinks(lifecycle);
  watchFunctions();

  await startExpo(lifecycle, options);
  printSummary(options);
  await waitForStop(lifecycle);
});
