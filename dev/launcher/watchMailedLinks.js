import { listMailedLinks } from '../emulators/mailedLinks.js';
import { repeatTask } from './repeatTask.js';

/** Prints each link that Firebase Authentication would have mailed. */
export function watchMailedLinks(lifecycle) {
  const printedCodes = new Set();

  async function printNewLinks() {
    for (const { email, requestType, oobCode, oobLink } of await listMailedLinks()) {
      if (printedCodes.has(oobCode)) continue;
      printedCodes.add(oobCode);
      console.log(`Email to ${email} (${requestType}): ${oobLink}`);
    }
  }

  repeatTask(lifecycle, { name: 'Reading mailed links', intervalMs: 1000, task: printNewLinks });
}
