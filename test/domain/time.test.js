import { getDay, getDayStart, getWeekStartDay, isInRange } from '../../functions/domain/days.js';
import { getDueTimes } from '../../functions/domain/repeats.js';
import {
  getFrameRange,
  getPreviousRange,
  isValidFrame,
  selectMonthsInRange,
} from '../../functions/domain/timeFrames.js';

const CHICAGO = 'America/Chicago';

describe('frames', () => {
  test.each([
    ['7d', '2027-01-06'],
    ['30d', '2026-12-14'],
  ])('%s ends today and starts on %s', (kind, firstDay) => {
    expect(getFrameRange({ kind }, '2027-01-12', CHICAGO)).toMatchObject({
      start: Date.parse(`${firstDay}T00:00-06:00`),
      end: Date.parse('2027-01-13T00:00-06:00'),
    });
  });

  test.each([
    ['2027-01-04T23:59-06:00', false],
    ['2027-01-05T00:00-06:00', true],
    ['2027-01-05T23:30-06:00', true],
    ['2027-01-06T00:00-06:00', false],
  ])('January 5 to 5 includes %s: %s', (time, expected) => {
    const frame = { kind: 'custom', firstDay: '2027-01-05', lastDay: '2027-01-05' };
    expect(isInRange(Date.parse(time), getFrameRange(frame, '2027-01-12', CHICAGO))).toBe(expected);
  });

  test.each([
    ['2027-01-05', '2027-01-05', true],
    ['2027-01-06', '2027-01-05', false],
    ['2027-02-01', '2027-02-30', false],
    ['2027-01-05', undefined, false],
  ])('a custom frame from %s to %s is valid: %s', (firstDay, lastDay, expected) => {
    expect(isValidFrame({ kind: 'custom', firstDay, lastDay })).toBe(expected);
  });

  test('the previous period has equally many days across a clock change', () => {
    const range = getFrameRange({ kind: '7d' }, '2027-03-16', CHICAGO);
    expect(getPreviousRange(range, CHICAGO)).toMatchObject({
      start: Date.parse('2027-03-03T00:00-06:00'),
      end: range.start,
    });
  });

  test('a local day can need the ledgers of two UTC months', () => {
    const frame = { kind: 'custom', firstDay: '2027-01-31', lastDay: '2027-01-31' };
    const months = ['2027-03', '2027-02', '2027-01', '2026-12'];
    expect(selectMonthsInRange(months, getFrameRange(frame, '2027-03-01', CHICAGO))).toEqual([
      '2027-01',
      '2027-02',
    ]);
  });
});

describe('days', () => {
  test.each([
    ['skips', '2026-09-06', 'America/Santiago', '2026-09-06T01:00-03:00'],
    ['repeats', '2026-11-01', 'America/Havana', '2026-11-01T00:00-04:00'],
  ])('a day whose clock %s midnight starts at its first instant', (_, day, timeZone, expected) => {
    expect(getDayStart(day, timeZone)).toBe(Date.parse(expected));
  });

  test('Sunday ends the week that began on Monday', () => {
    expect(getWeekStartDay('2027-01-03')).toBe('2026-12-28');
  });
});

describe('due times', () => {
  test('a picked date is that local date', () => {
    const dueTimes = getDueTimes(
      { day: '2027-01-12', time: '18:00', repeat: 'none', occurrenceCount: 4 },
      'America/Los_Angeles',
    );
    expect(dueTimes.map((dueAt) => getDay(dueAt, 'America/Los_Angeles'))).toEqual(['2027-01-12']);
  });

  test('a weekly repeat keeps the wall-clock time', () => {
    const schedule = { day: '2027-03-08', time: '18:00', repeat: 'weekly', occurrenceCount: 2 };
    expect(getDueTimes(schedule, 'America/New_York')).toEqual(
      ['2027-03-08T23:00Z', '2027-03-15T22:00Z'].map(Date.parse),
    );
  });

  test('a skipped time shifts only its own occurrence', () => {
    const schedule = { day: '2027-03-14', time: '02:30', repeat: 'daily', occurrenceCount: 2 };
    expect(getDueTimes(schedule, 'America/New_York')).toEqual(
      ['2027-03-14T03:30-04:00', '2027-03-15T02:30-04:00'].map(Date.parse),
    );
  });
});
