import { isInRange } from './days.js';

/** Sessions come from unpackLedger, and ranges from getFrameRange. */

/** Returns the sessions of one workout or drill, or all of them without a `sourceId`. */
export function filterBySource(sessions, sourceId) {
  return sourceId ? sessions.filter((session) => session.sourceId === sourceId) : sessions;
}

export function selectResults(sessions, range) {
  const results = [];
  for (const session of sessions) {
    for (const result of session.results) {
      if (isInRange(result.recordedAt, range)) results.push(result);
    }
  }
  return results;
}

/**
 * Returns one player's completion as a tally over the targets due in `range`: `made` counts the
 * completed targets, and `attempted` the completed and the missed ones.
 */
export function getCompletion(sessions, range) {
  const outcomesByAssignment = new Map();
  for (const { assignmentId, dueAt, outcome } of sessions) {
    if (outcome && isInRange(dueAt, range)) outcomesByAssignment.set(assignmentId, outcome);
  }
  const outcomes = [...outcomesByAssignment.values()];
  const completedCount = outcomes.filter((outcome) => outcome === 'completed').length;
  return { made: completedCount, attempted: outcomes.length };
}
