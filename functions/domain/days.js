import { DateTime } from 'luxon';

/**
 * A day is a calendar date as "YYYY-MM-DD"; a time is epoch milliseconds.
 * An omitted `timeZone` means the device's time zone.
 */

export const DAY_MS = 24 * 60 * 60 * 1000;

function parseDay(day) {
  return DateTime.fromISO(day, { zone: 'utc' });
}

export function isDay(value) {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && parseDay(value).isValid;
}

export function getDay(time, timeZone) {
  return DateTime.fromMillis(time, { zone: timeZone }).toISODate();
}

export function addDays(day, dayCount) {
  return parseDay(day).plus({ days: dayCount }).toISODate();
}

/** Returns `toDay` minus `fromDay`, in days. */
export function countDaysBetween(fromDay, toDay) {
  return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;
}

/** Returns the first instant of `day`, also where a clock change skips or repeats midnight. */
export function getDayStart(day, timeZone) {
  const midnights = DateTime.fromISO(day, { zone: timeZone }).getPossibleOffsets();
  return Math.min(...midnights.map((midnight) => midnight.toMillis()));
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
