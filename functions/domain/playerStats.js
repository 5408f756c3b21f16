import { isInRange } from './days.js';
import { ZONES } from './enums.js';
import { groupBy } from './groupBy.js';
import { selectResults } from './sessions.js';
import { dailyLines, isFieldGoal, shootingLine, sumShots } from './shooting.js';
import { getPreviousRange } from './timeFrames.js';

function sumShotsBy(results, field, values) {
  const groups = groupBy(results, (result) => result[field]);
  return Object.fromEntries(values.map((value) => [value, sumShots(groups.get(value) ?? [])]));
}

/** Returns a tally for each of the six zones, and their `total`. */
export function getZoneTallies(results) {
  const tallies = sumShotsBy(results, 'zone', ZONES);
  return { ...tallies, total: sumShots(Object.values(tallies)) };
}

/** Returns the figures of one player's `sessions` within `range`. */
export function getPlayerStats(sessions, range, timeZone) {
  const results = selectResults(sessions, range);
  const previousRange = getPreviousRange(range, timeZone);
  return {
    line: shootingLine(results),
    previousLine: previousRange && shootingLine(selectResults(sessions, previousRange)),
    days: dailyLines(results, timeZone),
    zones: getZoneTallies(results),
    shotTypes: sumShotsBy(results.filter(isFieldGoal), 'shotType', ['catch', 'offdribble']),
  };
}

function groupSessionsWithResults(sessions, range, field) {
  return [...groupBy(sessions, (session) => session[field]).values()]
    .map((group) => ({ group, results: selectResults(group, range) }))
    .filter(({ results }) => results.length > 0);
}

function getLastCompletionTime(sessions, range) {
  const finishTimes = sessions
    .filter(({ outcome, finishedAt }) => outcome === 'completed' && isInRange(finishedAt, range))
    .map(({ finishedAt }) => finishedAt);
  return finishTimes.length > 0 ? Math.max(...finishTimes) : null;
}

/** Returns [{sourceId, made, attempted, lastCompletedAt}], most attempts first. */
export function getWorkoutRows(sessions, range) {
  return groupSessionsWithResults(sessions, range, 'sourceId')
    .map(({ group, results }) => ({
      sourceId: group[0].sourceId,
      lastCompletedAt: getLastCompletionTime(group, range),
      ...sumShots(results),
    }))
    .sort((a, b) => b.attempted - a.attempted);
}

/** Returns [{assignmentId, sourceId, startedAt}], earliest first. */
export function getAssignmentRows(sessions, range) {
  return groupSessionsWithResults(sessions, range, 'assignmentId')
    .map(({ group, results }) => ({
      assignmentId: group[0].assignmentId,
      sourceId: group[0].sourceId,
      startedAt: Math.min(...results.map((result) => result.recordedAt)),
    }))
    .sort((a, b) => a.startedAt - b.startedAt);
}
