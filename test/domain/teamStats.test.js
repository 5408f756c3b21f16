import { sortTeamRows } from '../../functions/domain/teamStats.js';
import { getTeamStats } from '../../src/features/results/ledgerStats.js';
import { buildAssignment, buildResult, buildTargetLedgers, DUE_AT, SEASON } from './builders.js';

const RESULTS_BY_PLAYER = {
  Ava: [buildResult(8, 10, { zone: 'freethrow' })],
  Zoe: [buildResult(70, 100)],
  Émile: [buildResult(2, 2)],
  Maya: [buildResult(5, 20, { zone: 'corner3' })],
  Noor: [],
};

const names = Object.keys(RESULTS_BY_PLAYER);
const rosterEntries = names.map((name) => ({ playerId: name, displayName: name }));
const ledgers = names.flatMap((name) =>
  buildTargetLedgers(buildAssignment(), RESULTS_BY_PLAYER[name], { playerId: name }),
);
const { rows, total } = getTeamStats(rosterEntries, ledgers, SEASON);

test('the team row sums every player’s shots and targets', () => {
  expect(total).toEqual({
    fg: { made: 77, attempted: 122 },
    two: { made: 72, attempted: 102 },
    three: { made: 5, attempted: 20 },
    shots: { made: 85, attempted: 132 },
    completion: { made: 4, attempted: 5 },
  });
});

test('a new result replaces only its player’s row', () => {
  const newLedgers = buildTargetLedgers(buildAssignment(), [buildResult(1, 4)], {
    playerId: 'Zoe',
  });

  const nextStats = getTeamStats(rosterEntries, [...ledgers, ...newLedgers], SEASON);

  expect(nextStats.rows.filter((row) => !rows.includes(row))).toMatchObject([
    { rosterEntry: { playerId: 'Zoe' }, fg: { made: 71, attempted: 104 } },
  ]);
});

test('the same ledgers are counted again for another range', () => {
  const earlierStats = getTeamStats(rosterEntries, ledgers, { ...SEASON, end: DUE_AT });

  expect(earlierStats.total.shots).toEqual({ made: 0, attempted: 0 });
});

test.each([
  ['few shots and then no shots come last, descending', 'fg', true, 'Zoe Maya Émile Ava Noor'],
  ['few shots and then no shots come last, ascending', 'fg', false, 'Maya Zoe Émile Ava Noor'],
  ['attempts sort by count alone', 'shots', false, 'Noor Émile Ava Maya Zoe'],
  ['ties sort by name', 'completion', false, 'Noor Ava Émile Maya Zoe'],
  ['an accented name sorts with its letter', 'name', true, 'Zoe Noor Maya Émile Ava'],
])('%s', (_, column, isDescending, expectedOrder) => {
  const sortedRows = sortTeamRows(rows, column, isDescending);
  expect(sortedRows.map((row) => row.rosterEntry.displayName).join(' ')).toBe(expectedOrder);
});
