import { setTimeout } from 'node:timers/promises';
import { CommandError } from '../CommandError.js';
import { getRecord } from '../emulators/records.js';

const POLL_INTERVAL_MS = 50;
const VERDICT_TIMEOUT_MS = 90_000;

/** Resolves to "accepted", "duplicate" or "rejected: <reason>". */
export async function waitForVerdict(resultId) {
  const deadline = Date.now() + VERDICT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await getRecord('shotResults', resultId);
    if (result?.status) return result.status;
    if (!result) return `rejected: ${(await getRecord('rejectedResults', resultId)).reason}`;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new CommandError(
    `No verdict within ${VERDICT_TIMEOUT_MS} ms for resultId=${resultId}: see the emulator log.`,
  );
}
