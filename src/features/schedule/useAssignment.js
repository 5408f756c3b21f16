import { compareNames } from 'arcbook-functions/domain/names.js';
import { buildPendingTarget, isTargetOutdated } from 'arcbook-functions/domain/targets.js';
import { useIsOffline } from '../../hooks/useSession.js';
import { getSessions } from '../results/ledgerStats.js';
import { useRecentLedgers } from '../results/useRecentLedgers.js';
import { useRoster } from '../roster/services.js';
import { useAssignmentRecord, useTargetRecords } from './services.js';

/** Offline, a target saved before a result that Feed and stats already show is left out. */
function useStoredTargets(assignmentId) {
  const { status, records } = useTargetRecords(assignmentId);
  const recentLedgers = useRecentLedgers();
  const hasSets = records.some((target) => target.sets.length > 0);
  const isOffline = useIsOffline();
  if (!isOffline) return { status, records, hasResults: hasSets };

  const sessions = getSessions(recentLedgers).filter(
    (session) => session.assignmentId === assignmentId,
  );
  const currentRecords = records.filter((target) => !isTargetOutdated(target, sessions));
  // An empty snapshot was saved before the server created the targets.
  const isComplete = records.length > 0 && currentRecords.length === records.length;
  return {
    status: isComplete ? status : 'unavailable',
    records: currentRecords,
    hasResults: hasSets || sessions.some((session) => session.results.length > 0),
  };
}

function useTargets(assignmentId, assignment) {
  const roster = useRoster();
  const storedTargets = useStoredTargets(assignmentId);
  if (!assignment || assignment.hasTargets) return storedTargets;

  // Until the server has created the targets, every player's is pending.
  const assignedEntries = roster.entries.filter((entry) =>
    assignment.playerIds.includes(entry.playerId),
  );
  return {
    status: roster.status,
    records: assignedEntries.map((entry) => buildPendingTarget(assignment, entry)),
    hasResults: false,
  };
}

/**
 * Returns {status, assignment, hasResults, targetsStatus, targets}. The targets are ordered by
 * name, and some can be missing unless `targetsStatus` is 'ready'.
 */
export function useAssignment(assignmentId) {
  const { status, assignment } = useAssignmentRecord(assignmentId);
  const targets = useTargets(assignmentId, assignment);

  return {
    status,
    assignment,
    hasResults: targets.hasResults,
    targetsStatus: targets.status,
    targets: [...targets.records].sort((a, b) => compareNames(a.playerName, b.playerName)),
  };
}
