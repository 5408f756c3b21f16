import { compareNames } from 'arcbook-functions/domain/names.js';
import { areTargetsOutdated, buildPendingTarget } from 'arcbook-functions/domain/targets.js';
import { useIsOffline } from '../../hooks/useSession.js';
import { getSessions } from '../results/ledgerStats.js';
import { useRecentLedgers } from '../results/useRecentLedgers.js';
import { useRoster } from '../roster/services.js';
import { useAssignmentRecord, useTargetRecords } from './services.js';

/** Offline, targets last saved before a result that Feed and stats already show are unavailable. */
function useStoredTargets(assignmentId) {
  const targets = useTargetRecords(assignmentId);
  const recentLedgers = useRecentLedgers();
  const isOffline = useIsOffline();
  if (!isOffline || targets.status !== 'ready') return targets;

  const sessions = getSessions(recentLedgers).filter(
    (session) => session.assignmentId === assignmentId,
  );
  const isOutdated = targets.records.length === 0 || areTargetsOutdated(targets.records, sessions);
  return isOutdated ? { status: 'unavailable', records: [] } : targets;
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
  };
}

/** Returns {status, assignment, targetsStatus, targets}, with the targets ordered by name. */
export function useAssignment(assignmentId) {
  const { status, assignment } = useAssignmentRecord(assignmentId);
  const targets = useTargets(assignmentId, assignment);

  return {
    status,
    assignment,
    targetsStatus: targets.status,
    targets: [...targets.records].sort((a, b) => compareNames(a.playerName, b.playerName)),
  };
}
