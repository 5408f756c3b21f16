import {
  dailyLines,
  formatPercent,
  getPercentDifference,
  isSmallSample,
  shootingLine,
} from '../../functions/domain/shooting.js';
import { buildResult } from './builders.js';

const formatTally = ({ made, attempted }) => formatPercent(made, attempted);
const buildResultAt = (time, made, attempted) =>
  buildResult(made, attempted, { recordedAt: Date.parse(time) });

test.each([
  [14, 20, '70.0'],
  [23, 80, '28.8'],
  [1, 3, '33.3'],
  [2, 3, '66.7'],
  [1, 2000, '0.1'],
  [0, 10, '0.0'],
  [10, 10, '100.0'],
  [0, 0, '—'],
])('%i of %i is %s', (made, attempted, expected) => {
  expect(formatPercent(made, attempted)).toBe(expected);
});

test('sums before dividing', () => {
  expect(formatTally(shootingLine([buildResult(1, 2), buildResult(30, 100)]).fg)).toBe('30.4');
});

test('field goals are twos and threes, without free throws', () => {
  const results = [
    buildResult(6, 10, { zone: 'paint' }),
    buildResult(3, 9, { zone: 'wing3' }),
    buildResult(7, 8, { zone: 'freethrow' }),
  ];
  expect(shootingLine(results)).toEqual({
    fg: { made: 9, attempted: 19 },
    two: { made: 6, attempted: 10 },
    three: { made: 3, attempted: 9 },
    ft: { made: 7, attempted: 8 },
  });
});

test('free throws alone leave FG% empty', () => {
  const { fg, ft } = shootingLine([buildResult(8, 10, { zone: 'freethrow' })]);
  expect([formatTally(fg), formatTally(ft)]).toEqual(['—', '80.0']);
});

test('1 to 19 attempts are a small sample', () => {
  expect([0, 1, 19, 20].filter((attempted) => isSmallSample({ attempted }))).toEqual([1, 19]);
});

test('a change is the difference of the two percentages as shown', () => {
  expect(getPercentDifference(buildResult(2, 3), buildResult(1, 3))).toBe(33.4);
});

test('there is no change from a period without attempts', () => {
  expect(getPercentDifference(buildResult(2, 3), buildResult(0, 0))).toBeNull();
});

test('a day without attempts has no line, and a day without makes is 0.0', () => {
  const results = [
    buildResultAt('2027-01-13T12:00Z', 0, 10),
    buildResultAt('2027-01-11T12:00Z', 5, 10),
  ];
  expect(dailyLines(results, 'UTC').map(({ day, fg }) => [day, formatTally(fg)])).toEqual([
    ['2027-01-11', '50.0'],
    ['2027-01-13', '0.0'],
  ]);
});

test('a result belongs to its day in the given time zone', () => {
  expect(dailyLines([buildResultAt('2027-01-12T03:30Z', 14, 20)], 'America/Chicago')).toMatchObject(
    [{ day: '2027-01-11', fg: { made: 14, attempted: 20 } }],
  );
});
