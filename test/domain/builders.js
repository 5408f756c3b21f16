import { randomUUID } from 'node:crypto';
import { isThreePointZone } from '../../functions/domain/enums.js';
import { buildLedgerEntries, putLedgerEntry, unpackLedger } from '../../functions/domain/ledger.js';
import { getTargetProgress } from '../../functions/domain/statuses.js';
import { getFrameRange } from '../../functions/domain/timeFrames.js';

export const DUE_AT = Date.parse('2027-01-12T18:00Z');
export const SEASON = getFrameRange({ kind: 'season' });

/** Returns a result, which also serves as a target's set. */
export function buildResult(made, attempted, { zone = 'midrange', ...fields } = {}) {
  return {
    drillId: 'a',
    zone,
    made,
    attempted,
    isThree: isThreePointZone(zone),
    recordedAt: DUE_AT,
    ...fields,
  };
}

export function buildAssignment({ drillIds = ['a'], shotType = 'catch', ...fields } = {}) {
  const drills = drillIds.map((drillId) => ({ drillId, shotType }));
  return {
    id: randomUUID(),
    workoutId: 'workout',
    drillId: null,
    dueAt: DUE_AT,
    drills,
    ...fields,
  };
}

/** Returns the target that holds `sets`, by default as it stands after the deadline. */
export function buildTarget(assignment, sets, { playerId = 'maya', now = Infinity } = {}) {
  const target = { teamId: 'team', assignmentId: assignment.id, playerId, sets };
  return { ...target, ...getTargetProgress(assignment, target, now) };
}

export function buildTargetLedgers(assignment, sets, options) {
  const target = buildTarget(assignment, sets, options);
  return buildLedgerEntries(assignment, target).map((monthEntry) =>
    putLedgerEntry(null, target, monthEntry),
  );
}

/** Returns the sessions that the ledgers of one target unpack to. */
export function buildSessions(assignment, sets, options) {
  return buildTargetLedgers(assignment, sets, options).flatMap(unpackLedger);
}
