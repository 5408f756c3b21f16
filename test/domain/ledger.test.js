import { buildLedgerEntries, putLedgerEntry, unpackLedger } from '../../functions/domain/ledger.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { buildAssignment, buildResult, buildTarget } from './builders.js';

const MAX_DOCUMENT_BYTES = 1_048_576;
const MAX_ID_LENGTH = 64;

// The longest ids and numbers that the schemas and the rules allow.
const createLongId = (index) => String(index).padStart(MAX_ID_LENGTH, 'x');
const LONG_ASSIGNMENT = buildAssignment({ workoutId: createLongId(0), dueAt: Date.UTC(2099, 0) });
const LONG_SET = buildResult(1000, 1000);

function buildMonthEntry(sets) {
  return buildLedgerEntries(LONG_ASSIGNMENT, {
    sets,
    status: 'completed',
    finishedAt: LONG_SET.recordedAt,
  })[0];
}

/** The first `resultCount` of the ledger's assignments hold one result each. */
function buildLedger({ assignmentCount, resultCount }) {
  const entries = Array.from({ length: assignmentCount }, (_, index) => [
    createLongId(index),
    buildMonthEntry(index < resultCount ? [LONG_SET] : []).entry,
  ]);
  return { packed: JSON.stringify(Object.fromEntries(entries)) };
}

function putSets(ledger, sets, assignmentId = 'new') {
  return putLedgerEntry(
    ledger,
    { ...buildTarget(LONG_ASSIGNMENT, sets), assignmentId },
    buildMonthEntry(sets),
  );
}

test('a format 1 ledger still opens', () => {
  const ledger = {
    playerId: 'maya',
    formatVersion: 1,
    packed:
      '{"a1":["w1",1799776800000,"completed",1799776800005,' +
      '[[-60000,0,0,1,2],[1,1,1,3,4],[2,2,0,5,6],[3,3,1,7,8],[4,4,0,9,10],[5,5,2,11,12]]],' +
      '"a2":["d1",1799863200000,"missed",null,[]]}',
  };
  const dueAt = 1799776800000;
  const results = [
    [dueAt - 60000, 'paint', 'catch', false, 1, 2],
    [dueAt + 1, 'midrange', 'offdribble', false, 3, 4],
    [dueAt + 2, 'corner3', 'catch', true, 5, 6],
    [dueAt + 3, 'wing3', 'offdribble', true, 7, 8],
    [dueAt + 4, 'top3', 'catch', true, 9, 10],
    [dueAt + 5, 'freethrow', 'freethrow', false, 11, 12],
  ].map(([recordedAt, zone, shotType, isThree, made, attempted]) => ({
    recordedAt,
    zone,
    shotType,
    isThree,
    made,
    attempted,
  }));

  expect(unpackLedger(ledger)).toEqual([
    {
      assignmentId: 'a1',
      playerId: 'maya',
      sourceId: 'w1',
      dueAt,
      outcome: 'completed',
      finishedAt: dueAt + 5,
      results,
    },
    {
      assignmentId: 'a2',
      playerId: 'maya',
      sourceId: 'd1',
      dueAt: 1799863200000,
      outcome: 'missed',
      finishedAt: null,
      results: [],
    },
  ]);
});

test('a ledger holds 3,000 results and rejects the next', () => {
  const fullLedger = putSets(buildLedger({ assignmentCount: 2999, resultCount: 2999 }), [LONG_SET]);
  expect(unpackLedger(fullLedger).flatMap(({ results }) => results)).toHaveLength(3000);
  expect(() => putSets(fullLedger, [LONG_SET], 'next')).toThrow('reason=monthly-limit');
});

test('a ledger at both of its limits fits a Firestore document with 10% to spare', () => {
  const { packed } = buildLedger({
    assignmentCount: LIMITS.assignmentsPerLedger,
    resultCount: LIMITS.resultsPerLedger,
  });
  expect(Object.keys(JSON.parse(packed)).length).toBeGreaterThan(LIMITS.resultsPerLedger);
  expect(Buffer.byteLength(packed)).toBeLessThan(MAX_DOCUMENT_BYTES * 0.9);
});

describe('a ledger at its assignment limit', () => {
  const ledger = buildLedger({ assignmentCount: LIMITS.assignmentsPerLedger, resultCount: 0 });

  test('rejects a result for another assignment', () => {
    expect(() => putSets(ledger, [LONG_SET])).toThrow('reason=monthly-limit');
  });

  test('accepts a result for an assignment that it holds', () => {
    expect(unpackLedger(putSets(ledger, [LONG_SET], createLongId(0)))[0].results).toHaveLength(1);
  });

  test('omits another outcome instead of failing the status job', () => {
    expect(putSets(ledger, []).packed).toBe(ledger.packed);
  });
});
