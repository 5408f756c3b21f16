import { addDays, getDay, getDayStart } from './days.js';

/**
 * A result is {zone, made, attempted, isThree, recordedAt}, with recordedAt in epoch milliseconds.
 * A tally is {made, attempted}. A line is {fg, two, three, ft}, each a tally.
 */

export const NO_PERCENT = '—';
export const MIN_RELIABLE_ATTEMPTS = 20;

/** Rounds half up in integers: floating-point rounding turns 23/80 (28.75) into 28.7. */
function getPercentTenths(made, attempted) {
  return Math.floor((made * 2000 + attempted) / (attempted * 2));
}

/** Returns the percentage rounded to one decimal place, or null when `attempted` is 0. */
export function getPercent(made, attempted) {
  return attempted === 0 ? null : getPercentTenths(made, attempted) / 10;
}

export function formatPercent(made, attempted) {
  return getPercent(made, attempted)?.toFixed(1) ?? NO_PERCENT;
}

/** Returns the difference of two tallies' rounded percentages, or null if either is empty. */
export function getPercentDifference(tally, baseline) {
  if (tally.attempted === 0 || baseline.attempted === 0) return null;
  const tenths = getPercentTenths(tally.made, tally.attempted);
  const baselineTenths = getPercentTenths(baseline.made, baseline.attempted);
  return (tenths - baselineTenths) / 10;
}

export function isSmallSample(tally) {
  return tally.attempted > 0 && tally.attempted < MIN_RELIABLE_ATTEMPTS;
}

export function isFieldGoal(result) {
  return result.zone !== 'freethrow';
}

function createTally() {
  return { made: 0, attempted: 0 };
}

function addToTally(tally, result) {
  tally.made += result.made;
  tally.attempted += result.attempted;
}

/** Sums results or tallies into one tally, free throws included. */
export function sumShots(results) {
  const tally = createTally();
  for (const result of results) addToTally(tally, result);
  return tally;
}

export function shootingLine(results) {
  const two = createTally();
  const three = createTally();
  const ft = createTally();
  for (const result of results) {
    if (!isFieldGoal(result)) addToTally(ft, result);
    else addToTally(result.isThree ? three : two, result);
  }
  return { fg: sumShots([two, three]), two, three, ft };
}

/** Returns one line per calendar day of `timeZone` that has results, oldest first. */
export function dailyLines(results, timeZone) {
  const days = [];
  let dayEnd = -Infinity;
  // Time zone conversion is slow, so it runs once per day instead of once per result.
  for (const result of [...results].sort((a, b) => a.recordedAt - b.recordedAt)) {
    if (result.recordedAt >= dayEnd) {
      const day = getDay(result.recordedAt, timeZone);
      dayEnd = getDayStart(addDays(day, 1), timeZone);
      days.push({ day, dayResults: [] });
    }
    days[days.length - 1].dayResults.push(result);
  }
  return days.map(({ day, dayResults }) => ({ day, ...shootingLine(dayResults) }));
}
