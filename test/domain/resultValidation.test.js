import {
  appendSet,
  isDuplicateResult,
  parseShotResult,
  validateAgainstAssignment,
} from '../../functions/domain/resultValidation.js';
import { buildAssignment, buildResult, DUE_AT } from './builders.js';

const RECEIVED_AT = Date.parse('2027-01-12T03:30Z');

function parseResult(overrides) {
  const fields = buildResult(14, 20, {
    assignmentId: 'assignment',
    playerId: 'maya',
    recordedAt: '2027-01-12T03:30Z',
  });
  return parseShotResult({ ...fields, ...overrides }, RECEIVED_AT);
}

test.each([
  { made: 0, attempted: 0 },
  { made: 1000, attempted: 1000 },
  { zone: 'top3', isThree: true },
])('accepts %j', (overrides) => {
  expect(parseResult(overrides)).toMatchObject(overrides);
});

test.each([
  { toMillis: () => RECEIVED_AT + 0.4 },
  '2027-01-12T03:30:00.000Z',
  '2027-01-12T03:30:00.000400+00:00',
  '2027-01-11T21:30:00-06:00',
  '20270112T090000+0530',
])('reads the time %p', (recordedAt) => {
  expect(parseResult({ recordedAt }).recordedAt).toBe(RECEIVED_AT);
});

test('accepts a time exactly 24 hours ahead', () => {
  expect(parseResult({ recordedAt: '2027-01-13T03:30Z' }).recordedAt).toBe(
    Date.parse('2027-01-13T03:30Z'),
  );
});

test.each([
  [{ made: 12, attempted: 10 }, 'made-exceeds-attempted'],
  [{ attempted: 1001 }, 'too-many-attempts'],
  [{ made: -1 }, 'invalid-count'],
  [{ attempted: 20.5 }, 'invalid-count'],
  [{ attempted: '20' }, 'invalid-count'],
  [{ made: NaN }, 'invalid-count'],
  [{ made: null }, 'invalid-count'],
  [{ zone: 'Paint' }, 'unknown-zone'],
  [{ zone: 'wing3' }, 'is-three-contradicts-zone'],
  [{ isThree: 0 }, 'is-three-contradicts-zone'],
  [{ assignmentId: '' }, 'unknown-assignment'],
  [{ assignmentId: '__id__' }, 'unknown-assignment'],
  [{ recordedAt: '2027-01-13T03:30:00.001Z' }, 'time-in-future'],
  [{ recordedAt: '2027-01-12T03:30:00' }, 'ambiguous-time'],
  [{ recordedAt: '2027-01-12' }, 'ambiguous-time'],
  [{ recordedAt: '2026-02-30T03:30Z' }, 'invalid-time'],
  [{ recordedAt: '0001-01-01T00:00Z' }, 'invalid-time'],
  [{ recordedAt: '03:30Z' }, 'invalid-time'],
  [{ recordedAt: RECEIVED_AT }, 'invalid-time'],
])('rejects %p as %s', (overrides, reason) => {
  expect(() => parseResult(overrides)).toThrow(`reason=${reason}`);
});

test.each([
  [{ status: 'cancelled' }, 'cancelled-assignment'],
  [{ playerIds: ['zoe'] }, 'player-not-assigned'],
  [{ drillIds: ['b'] }, 'drill-not-assigned'],
])('an assignment with %j rejects the result as %s', (overrides, reason) => {
  const assignment = buildAssignment({ status: 'open', playerIds: ['maya'], ...overrides });
  expect(() => validateAgainstAssignment(parseResult(), assignment)).toThrow(`reason=${reason}`);
});

test.each([
  ['the same drill and time is a duplicate', {}, true],
  ['another time is another set', { recordedAt: DUE_AT + 1 }, false],
  ['another drill is another set', { drillId: 'b' }, false],
])('a result with %s', (_, overrides, expected) => {
  expect(isDuplicateResult(buildResult(1, 2, overrides), [buildResult(14, 20)])).toBe(expected);
});

test('the limit of 50 sets applies to each drill separately', () => {
  const sets = Array(50).fill(buildResult(1, 2));
  expect(() => appendSet(sets, buildResult(1, 2))).toThrow('reason=too-many-sets');
  expect(appendSet(sets, buildResult(1, 2, { drillId: 'b' }))).toHaveLength(51);
});
