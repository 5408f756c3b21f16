import { addDays, countDaysBetween, getDayRange, getUtcMonth, isDay } from './days.js';

/** A frame is {kind: '7d' | '30d' | 'season'} or {kind: 'custom', firstDay, lastDay}. */

const ROLLING_DAY_COUNTS = { '7d': 7, '30d': 30 };
export const SEASON_RANGE = { firstDay: null, lastDay: null, start: -Infinity, end: Infinity };

export function isValidFrame({ kind, firstDay, lastDay }) {
  if (kind === 'custom') return isDay(firstDay) && isDay(lastDay) && firstDay <= lastDay;
  return ['7d', '30d', 'season'].includes(kind);
}

export function getFrameRange(frame, today, timeZone) {
  if (frame.kind === 'season') return SEASON_RANGE;
  if (frame.kind === 'custom') return getDayRange(frame.firstDay, frame.lastDay, timeZone);
  return getDayRange(addDays(today, 1 - ROLLING_DAY_COUNTS[frame.kind]), today, timeZone);
}

/** Returns the range of equally many days just before `range`, or null for the season. */
export function getPreviousRange(range, timeZone) {
  if (range.firstDay === null) return null;
  const dayCount = countDaysBetween(range.firstDay, range.lastDay) + 1;
  return getDayRange(addDays(range.firstDay, -dayCount), addDays(range.firstDay, -1), timeZone);
}

/** Returns those of `months` (UTC, "YYYY-MM") that overlap `range`, oldest first. */
export function selectMonthsInRange(months, range) {
  const sortedMonths = [...months].sort();
  if (!Number.isFinite(range.start)) return sortedMonths;
  const firstMonth = getUtcMonth(range.start);
  return sortedMonths.filter((month) => month >= firstMonth && Date.parse(month) < range.end);
}
