import fc from 'fast-check';
import { DAY_MS } from '../../functions/domain/days.js';
import { ZONES } from '../../functions/domain/enums.js';
import { buildLedgerEntries, putLedgerEntry, unpackLedger } from '../../functions/domain/ledger.js';
import { getPlayerStats } from '../../functions/domain/playerStats.js';
import { appendSet, isDuplicateResult } from '../../functions/domain/resultValidation.js';
import { getFrameRange, selectMonthsInRange } from '../../functions/domain/timeFrames.js';
import { getTeamStats } from '../../src/features/results/ledgerStats.js';
import { buildAssignment, buildTarget } from './builders.js';
import { shiftDay, sumRawResults } from './rawSums.js';

const PLAYER_IDS = ['maya', 'zoe'];
const QUARTER_HOUR_MS = 15 * 60 * 1000;

/** Results cluster around a local midnight near which the clock or the UTC month changes. */
const SETTINGS = [
  { timeZone: 'America/Santiago', midnight: '2026-09-06T00:00-04:00' }, // 00:00 becomes 01:00
  { timeZone: 'America/Santiago', midnight: '2027-04-04T00:00-04:00' }, // 00:00 becomes 23:00
  { timeZone: 'America/Havana', midnight: '2026-11-01T00:00-04:00' }, // 01:00 becomes 00:00
  { timeZone: 'Asia/Beirut', midnight: '2027-03-28T00:00+02:00' }, // 00:00 becomes 01:00
  { timeZone: 'America/Chicago', midnight: '2026-11-01T00:00-05:00' },
  { timeZone: 'Australia/Lord_Howe', midnight: '2026-10-04T00:00+10:30' },
  { timeZone: 'Asia/Kathmandu', midnight: '2027-03-01T00:00+05:45' },
  { timeZone: 'Pacific/Kiritimati', midnight: '2027-01-01T00:00+14:00' },
  { timeZone: 'Pacific/Pago_Pago', midnight: '2027-01-01T00:00-11:00' },
  { timeZone: 'UTC', midnight: '2028-03-01T00:00Z' },
];

/** Mostly within `nearLimit` of 0, and sometimes within 20 times that. */
function createOffsetArbitrary(nearLimit) {
  const createInteger = (limit) => fc.integer({ min: -limit, max: limit });
  return fc.oneof(
    { arbitrary: createInteger(nearLimit), weight: 3 },
    createInteger(nearLimit * 20),
  );
}

/** Times at, just before, near and far from the midnights around `midnight`. */
function createTimeArbitrary(midnight) {
  const offset = fc.oneof(
    fc.constantFrom(0, -1),
    createOffsetArbitrary(4).map((quarterHours) => quarterHours * QUARTER_HOUR_MS),
  );
  return fc
    .tuple(createOffsetArbitrary(2), offset)
    .map(([dayCount, offsetMs]) => Date.parse(midnight) + dayCount * DAY_MS + offsetMs);
}

const seasonArbitrary = fc.constantFrom(...SETTINGS).chain(({ timeZone, midnight }) => {
  const day = midnight.slice(0, 10);
  const time = createTimeArbitrary(midnight);
  const nearbyDay = createOffsetArbitrary(2).map((dayCount) => shiftDay(day, dayCount));
  const result = fc
    .record({
      assignmentIndex: fc.nat(2),
      playerId: fc.constantFrom(...PLAYER_IDS),
      drillId: fc.constantFrom('a', 'b'),
      recordedAt: time,
      zone: fc.constantFrom(...ZONES),
      made: fc.nat(500),
      missed: fc.nat(500),
    })
    .map(({ missed, ...fields }) => ({ ...fields, attempted: fields.made + missed }));
  const selector = ({ assignmentIndex, playerId, drillId, recordedAt }) =>
    [assignmentIndex, playerId, drillId, recordedAt].join();

  return fc.record({
    timeZone: fc.constant(timeZone),
    today: nearbyDay,
    frame: fc.oneof(
      fc.record({ kind: fc.constantFrom('7d', '30d', 'season') }),
      fc
        .tuple(nearbyDay, nearbyDay)
        .map((days) => days.toSorted())
        .map(([firstDay, lastDay]) => ({ kind: 'custom', firstDay, lastDay })),
    ),
    dueTimes: fc.tuple(time, time, time),
    results: fc.uniqueArray(result, { selector, maxLength: 60, size: 'max' }),
  });
});

/** Adds `deliveries`: every result once and some twice, in any order. */
const deliveredSeasonArbitrary = seasonArbitrary.chain((season) =>
  fc
    .subarray(season.results)
    .map((duplicates) => [...season.results, ...duplicates])
    .chain((deliveries) => fc.shuffledSubarray(deliveries, { minLength: deliveries.length }))
    .map((deliveries) => ({ ...season, deliveries })),
);

/** Applies each delivery as the results trigger does. */
function buildLedgers({ dueTimes, deliveries }) {
  const assignments = dueTimes.map((dueAt) => buildAssignment({ dueAt, drillIds: ['a', 'b'] }));
  const setsByTarget = {};
  const ledgersByKey = {};
  for (const result of deliveries) {
    const { assignmentIndex, playerId } = result;
    const targetKey = `${assignmentIndex}_${playerId}`;
    const sets = setsByTarget[targetKey] ?? [];
    if (isDuplicateResult(result, sets)) continue;
    setsByTarget[targetKey] = appendSet(sets, result);

    const assignment = assignments[assignmentIndex];
    const target = buildTarget(assignment, setsByTarget[targetKey], { playerId });
    for (const monthEntry of buildLedgerEntries(assignment, target)) {
      const ledgerKey = `${playerId}_${monthEntry.month}`;
      ledgersByKey[ledgerKey] = putLedgerEntry(ledgersByKey[ledgerKey], target, monthEntry);
    }
  }
  return Object.values(ledgersByKey);
}

function expectLedgersToMatchRawSums(season) {
  const { frame, today, timeZone, results } = season;
  const range = getFrameRange(frame, today, timeZone);
  const ledgers = buildLedgers(season);
  const months = selectMonthsInRange(
    ledgers.map(({ month }) => month),
    range,
  );
  const loadedLedgers = ledgers.filter(({ month }) => months.includes(month));
  const sessions = loadedLedgers.flatMap(unpackLedger);

  for (const playerId of PLAYER_IDS) {
    const isOwn = (item) => item.playerId === playerId;
    expect(getPlayerStats(sessions.filter(isOwn), range, timeZone)).toMatchObject(
      sumRawResults(results.filter(isOwn), season),
    );
  }
  const {
    line: { fg, two, three },
    zones,
  } = sumRawResults(results, season);
  const rosterEntries = PLAYER_IDS.map((playerId) => ({ playerId }));
  expect(getTeamStats(rosterEntries, loadedLedgers, range).total).toMatchObject({
    fg,
    two,
    three,
    shots: zones.total,
  });
}

test('ledger figures equal a plain sum of raw results for any order, duplicates, frame and time zone', () => {
  fc.assert(fc.property(deliveredSeasonArbitrary, expectLedgersToMatchRawSums), {
    seed: 2027,
    numRuns: 200,
  });
});
