import { DateTime, Info } from 'luxon';

/**
 * A day is a calendar date as "YYYY-MM-DD"; a time is epoch milliseconds.
 * An omitted `timeZone` means the device's time zone.
 *
 * Stats convert every day of a season, so those conversions use a zone's offset and no DateTime.
 */

export const DAY_MS = 24 * 60 * 60 * 1000;

function parseDay(day) {
  return DateTime.fromISO(day, { zone: 'utc' });
}

function getUtcDay(time) {
  return new Date(time).toISOString().split('T')[0];
}

function getOffsetMs(time, timeZone) {
  return Info.normalizeZone(timeZone).offset(time) * 60 * 1000;
}

export function isDay(value) {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && parseDay(value).isValid;
}

export function getDay(time, timeZone) {
  return getUtcDay(time + getOffsetMs(time, timeZone));
}

export function addDays(day, dayCount) {
  return getUtcDay(Date.parse(day) + dayCount * DAY_MS);
}

/** Returns `toDay` minus `fromDay`, in days. */
export function countDaysBetween(fromDay, toDay) {
  return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;
}

/** Returns the first instant of `day`, also where a clock change skips or repeats midnight. */
export function getDayStart(day, timeZone) {
  const utcMidnight = Date.parse(day);
  // Midnight by the offset of the day before, and by that of the day after.
  const candidates = [utcMidnight - DAY_MS, utcMidnight + DAY_MS].map(
    (time) => utcMidnight - getOffsetMs(time, timeZone),
  );
  return Math.min(
    ...candidates.filter((time) => time + getOffsetMs(time, timeZone) >= utcMidnight),
  );
}

/** Returns the range that covers both days: `start` is inclusive and `end` exclusive. */
export function getDayRange(firstDay, lastDay, timeZone) {
  return {
    firstDay,
    lastDay,
    start: getDayStart(firstDay, timeZone),
    end: getDayStart(addDays(lastDay, 1), timeZone),
  };
}

export function isInRange(time, range) {
  return time >= range.start && time < range.end;
}

/** Returns the Monday of the week that contains `day`. */
export function getWeekStartDay(day) {
  return parseDay(day).startOf('week').toISODate();
}

/** Returns the UTC month of `time` as "YYYY-MM". */
export function getUtcMonth(time) {
  return new Date(time).toISOString().slice(0, 7);
}
