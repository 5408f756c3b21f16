import { DateTime } from 'luxon';
import { DAY_MS } from './days.js';
import { isThreePointZone, ZONES } from './enums.js';
import { isDocumentId } from './ids.js';
import { LIMITS } from './limits.js';
import { isTimestamp } from './records.js';

const MAX_CLOCK_SKEW_MS = DAY_MS;
// Luxon gives today's date to a time without one, such as "080000-0600".
const DATE_PREFIX_PATTERN = /^\d{4}-?\d{2}-?\d{2}(T|$)/i;

/** `reason` is one of the codes listed in docs/player-app.md. */
export class ResultRejectedError extends Error {
  constructor(reason) {
    super(`Shot result rejected: reason=${reason}`);
    this.reason = reason;
  }
}

function rejectUnless(condition, reason) {
  if (!condition) throw new ResultRejectedError(reason);
}

function isCount(value) {
  return Number.isInteger(value) && value >= 0;
}

function parseRecordedAt(value) {
  if (isTimestamp(value)) return Math.floor(value.toMillis());
  rejectUnless(typeof value === 'string' && DATE_PREFIX_PATTERN.test(value), 'invalid-time');
  const dateTime = DateTime.fromISO(value, { zone: 'system', setZone: true });
  rejectUnless(dateTime.isValid, 'invalid-time');
  rejectUnless(dateTime.zone.type !== 'system', 'ambiguous-time');
  return dateTime.toMillis();
}

/**
 * Validates the fields that the player app wrote, and returns them with recordedAt in epoch
 * milliseconds. Throws ResultRejectedError.
 */
export function parseShotResult(data, receivedAt) {
  const { assignmentId, playerId, drillId, zone, made, attempted, isThree } = data;
  rejectUnless(isCount(made) && isCount(attempted), 'invalid-count');
  rejectUnless(made <= attempted, 'made-exceeds-attempted');
  rejectUnless(attempted <= LIMITS.attemptsPerResult, 'too-many-attempts');
  rejectUnless(ZONES.includes(zone), 'unknown-zone');
  rejectUnless(isThree === isThreePointZone(zone), 'is-three-contradicts-zone');
  rejectUnless(isDocumentId(assignmentId), 'unknown-assignment');
  rejectUnless(isDocumentId(playerId), 'player-not-assigned');

  const recordedAt = parseRecordedAt(data.recordedAt);
  rejectUnless(recordedAt >= 0, 'invalid-time');
  rejectUnless(recordedAt <= receivedAt + MAX_CLOCK_SKEW_MS, 'time-in-future');
  return { assignmentId, playerId, drillId, zone, made, attempted, isThree, recordedAt };
}

/** Throws ResultRejectedError unless `assignment` accepts `result`. */
export function validateAgainstAssignment(result, assignment) {
  rejectUnless(assignment.status !== 'cancelled', 'cancelled-assignment');
  rejectUnless(assignment.playerIds.includes(result.playerId), 'player-not-assigned');
  const hasDrill = assignment.drills.some((drill) => drill.drillId === result.drillId);
  rejectUnless(hasDrill, 'drill-not-assigned');
}

export function isDuplicateResult(result, sets) {
  return sets.some((set) => set.drillId === result.drillId && set.recordedAt === result.recordedAt);
}

/** Returns a target's `sets` with `result` appended. Throws ResultRejectedError past the limit. */
export function appendSet(sets, { drillId, zone, made, attempted, recordedAt }) {
  const setCount = sets.filter((set) => set.drillId === drillId).length;
  rejectUnless(setCount < LIMITS.setsPerDrill, 'too-many-sets');
  return [...sets, { drillId, zone, made, attempted, recordedAt }];
}
