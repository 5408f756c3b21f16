import fc from 'fast-check';
import { DateTime } from 'luxon';
import { addDays, getDay, getDayStart } from '../../functions/domain/days.js';

const OPTIONS = { seed: 20270108, numRuns: 500 };

// Clock changes at midnight, of 30 minutes, and at offsets that are not whole hours.
const IRREGULAR_ZONES = [
  'Africa/Cairo',
  'America/Havana',
  'America/Santiago',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
];

const anyTime = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2035-01-01') });
const anyTimeZone = fc.constantFrom(undefined, ...Intl.supportedValuesOf('timeZone'));

function getExpectedDay(time, timeZone) {
  return DateTime.fromMillis(time, { zone: timeZone }).toISODate();
}

test('getDay agrees with Luxon in any time zone', () => {
  const property = fc.property(anyTime, anyTimeZone, (time, timeZone) => {
    expect(getDay(time, timeZone)).toBe(getExpectedDay(time, timeZone));
  });

  fc.assert(property, OPTIONS);
});

test.each(IRREGULAR_ZONES)('getDayStart is the first instant of each day of 2027 in %s', (zone) => {
  for (let day = '2027-01-01'; day < '2028'; day = addDays(day, 1)) {
    const start = getDayStart(day, zone);

    expect(getExpectedDay(start, zone)).toBe(day);
    expect(getExpectedDay(start - 1, zone)).toBe(addDays(day, -1));
  }
});
