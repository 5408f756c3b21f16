import { once } from 'node:events';
import { CommandError } from '../CommandError.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Runs `main(lifecycle)`, then its deferred clean-ups in reverse order, and exits the process.
 *
 * - `lifecycle.signal` aborts on a stop signal, and on `lifecycle.fail(error)`.
 * - `lifecycle.defer(cleanUp)` registers a clean-up, which runs however `main` ends.
 */
export async function runWithLifecycle(main) {
  const controller = new AbortController();
  const { signal } = controller;
  const cleanUps = [];

  for (const name of STOP_SIGNALS) process.on(name, () => controller.abort());

  try {
    await main({
      signal,
      fail: (error) => controller.abort(error),
      defer: (cleanUp) => cleanUps.unshift(cleanUp),
    });
    controller.abort();
  } catch (error) {
    controller.abort(error);
  }

  // The first abort sets the reason, so errors caused by the shutdown itself are not reported.
  const { reason } = signal;
  if (reason.name !== 'AbortError') {
    console.error(reason instanceof CommandError ? reason.message : reason);
    process.exitCode = 1;
  }

  for (const cleanUp of cleanUps) await cleanUp();
  process.exit();
}

export async function waitForStop({ signal }) {
  if (!signal.aborted) await once(signal, 'abort');
}
