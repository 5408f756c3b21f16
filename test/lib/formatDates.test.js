import {
  formatDateTime,
  formatDay,
  formatDayRange,
  formatTime,
} from '../../src/lib/formatDates.js';

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 5, 15) }));
afterAll(() => jest.useRealTimers());

test.each([
  ['2027-01-08', 'Jan 8'],
  ['2026-12-31', 'Dec 31, 2026'],
])('formatDay names the year only outside the current one: %s', (day, expected) => {
  expect(formatDay(day)).toBe(expected);
});

test.each([
  ['2027-01-05', '2027-01-05', 'Jan 5'],
  ['2026-11-02', '2026-12-01', 'Nov 2 – Dec 1, 2026'],
  ['2026-12-10', '2027-01-08', 'Dec\u00A010,\u00A02026 – Jan\u00A08,\u00A02027'],
])('formatDayRange formats %s to %s', (firstDay, lastDay, expected) => {
  expect(formatDayRange({ firstDay, lastDay })).toBe(expected);
});

test.each([
  [0, '12:05 AM'],
  [9, '9:05 AM'],
  [12, '12:05 PM'],
  [23, '11:05 PM'],
])('formatTime shows local hour %i on a 12-hour clock', (hour, expected) => {
  expect(formatTime(new Date(2027, 0, 8, hour, 5).getTime())).toBe(expected);
});

test('formatDateTime shows the local day', () => {
  expect(formatDateTime(new Date(2027, 0, 8, 23, 30).getTime())).toBe('Fri, Jan 8, 11:30 PM');
});
