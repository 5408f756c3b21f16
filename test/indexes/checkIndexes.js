// The Firestore emulator does not enforce indexes. Run this after the emulator-backed tests, while
// the emulators are still up, to check that production would serve every query they made.
import '../support/selectTestEmulators.js';
import { PROJECT_ID } from '../../dev/emulators/settings.js';
import { fetchUsedIndexes, selectMissingIndexes } from './indexUsage.js';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

const usedIndexes = await fetchUsedIndexes(PROJECT_ID).catch((error) =>
  exitWithError(`Cannot read index usage from the Firestore emulator: ${error.cause ?? error}`),
);
if (usedIndexes.length === 0) {
  exitWithError(`The index usage report of ${PROJECT_ID} is empty: run the tests first.`);
}

const missingIndexes = selectMissingIndexes(usedIndexes);
if (missingIndexes.length > 0) {
  exitWithError(`Add to firestore.indexes.json:\n${JSON.stringify(missingIndexes, null, 2)}`);
}
console.log(`Checked ${usedIndexes.length} query shapes: firestore.indexes.json lacks no index.`);
