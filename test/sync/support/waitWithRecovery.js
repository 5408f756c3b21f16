import { waitUntil } from '../../support/fixtures/records.js';

// Firestore reports a failed stream as offline after 10 s.
const RECOVERY_DELAYS_MS = [3000, 12_000, 25_000, 40_000];

/**
 * Like waitUntil, but calls `recover` while the wait is stalled. When a commit overlaps the start
 * of a listener, the Firestore emulator can omit that commit, or corrupt the stream, after which
 * the SDK backs off for about a minute. Reconnecting resolves both.
 */
export async function waitWithRecovery(getValue, recover) {
  const timers = RECOVERY_DELAYS_MS.map((delay) => setTimeout(recover, delay));
  try {
    return await waitUntil(getValue);
  } finally {
    timers.forEach(clearTimeout);
  }
}
