import { compareNames } from './names.js';
import { getCompletion, selectResults } from './sessions.js';
import { isSmallSample, shootingLine, sumShots } from './shooting.js';

const TALLY_KEYS = ['fg', 'two', 'three', 'shots', 'completion'];
const SORT_TIERS = { regular: 0, smallSample: 1, empty: 2 };

/** Returns `rosterEntry` with the tallies fg, two, three, shots (with free throws) and completion. */
export function getPlayerRow(rosterEntry, sessions, range) {
  const { fg, two, three, ft } = shootingLine(selectResults(sessions, range));
  const completion = getCompletion(sessions, range);
  return { rosterEntry, fg, two, three, shots: sumShots([fg, ft]), completion };
}

export function sumPlayerRows(rows) {
  return Object.fromEntries(TALLY_KEYS.map((key) => [key, sumShots(rows.map((row) => row[key]))]));
}

function getSortKey(row, column) {
  const tally = row[column];
  if (column === 'shots') return { tier: SORT_TIERS.regular, value: tally.attempted };
  if (tally.attempted === 0) return { tier: SORT_TIERS.empty, value: 0 };
  const isDemoted = column !== 'completion' && isSmallSample(tally);
  const tier = isDemoted ? SORT_TIERS.smallSample : SORT_TIERS.regular;
  return { tier, value: tally.made / tally.attempted };
}

/**
 * Sorts by `column`, which is 'name' or a tally key. In both directions small samples follow the
 * other percentages, and rows without a percentage come last.
 */
export function sortTeamRows(rows, column, isDescending) {
  const direction = isDescending ? -1 : 1;
  return [...rows].sort((a, b) => {
    const nameOrder = compareNames(a.rosterEntry.displayName, b.rosterEntry.displayName);
    if (column === 'name') return direction * nameOrder;
    const keyA = getSortKey(a, column);
    const keyB = getSortKey(b, column);
    return keyA.tier - keyB.tier || direction * (keyA.value - keyB.value) || nameOrder;
  });
}
