import fc from 'fast-check';
import { ZONES } from '../../functions/domain/enums.js';
import { buildLedgerEntries, putLedgerEntry, unpackLedger } from '../../functions/domain/ledger.js';
import { getPlayerStats } from '../../functions/domain/playerStats.js';
import { appendSet, isDuplicateResult } from '../../functions/domain/resultValidation.js';
import { getTeamStats } from '../../functions/domain/teamStats.js';
import { getFrameRange, selectMonthsInRange } from '../../functions/domain/timeFrames.js';
import { buildAssignment, buildTarget } from './builders.js';
import { shiftDay, sumRawResults } from './rawSums.js';

const PLAYER_IDS = ['maya', 'zoe'];
const QUARTER_HOUR_MS = 15 * 60 * 1000;

/** Results cluster around a day on which the zone's clock or the UTC month changes. */
const SETTINGS = [
  { timeZone: 'America/Santiago', day: '2026-09-06' }, // 00:00 becomes 01:00
  { timeZone: 'America/Santiago', day: '2027-04-04' }, // 00:00 becomes 23:00
  { timeZone: 'America/Havana', day: '2026-11-01' }, // 01:00 becomes 00:00
  { timeZone: 'Asia/Beirut', day: '2027-03-28' }, // 00:00 becomes 01:00
  { timeZone: 'America/Chicago', day: '2026-11-01' },
  { timeZone: 'Australia/Lord_Howe', day: '2026-10-04' },
  { timeZone: 'Asia/Kathmandu', day: '2027-03-01' },
  { timeZone: 'Pacific/Kiritimati', day: '2027-01-01' },
  { timeZone: 'Pacific/Pago_Pago', day: '2027-01-01' },
  { timeZone: 'UTC', day: '2028-03-01' },
];

/** Mostly within `nearLimit` of 0, and sometimes within 20 times that. */
function createOffsetArbitrary(nearLimit) {
  const createInteger = (limit) => fc.integer({ min: -limit, max: limit });
  return fc.oneof(
    { arbitrary: createInteger(nearLimit), weight: 3 },
    createInteger(nearLimit * 20),
  );
}

const seasonArbitrary = fc.constantFrom(...SETTINGS).chain(({ timeZone, day }) => {
  const time = fc
    .tuple(createOffsetArbitrary(192), fc.constantFrom(0, -1))
    .map(
      ([quarterHours, milliseconds]) =>
        Date.parse(day) + quarterHours * QUARTER_HOUR_MS + milliseconds,
    );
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
  const sessions = ledgers.filter(({ month }) => months.includes(month)).flatMap(unpackLedger);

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
  expect(getTeamStats(rosterEntries, sessions, range).total).toMatchObject({
    fg,
    two,
    three,
    shots: zones.total,
  });
}

test('ledger figures equal a plain sum of raw results for any order, duplicates, frame and time zone', () => {
  fc.assert(fc.property(deliveredSeasonArbitrary, expectLedgersToMatchRawSums), {
    seed: 2027,
    numRuns: 300,
  });
});
