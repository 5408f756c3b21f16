import { groupBy } from './groupBy.js';
import { getOutcome } from './statuses.js';

export function buildPendingTarget(assignment, rosterEntry) {
  return {
    teamId: assignment.teamId,
    assignmentId: assignment.id,
    playerId: rosterEntry.playerId,
    playerName: rosterEntry.displayName,
    status: 'pending',
    isExcused: rosterEntry.removedAt !== null,
    finishedAt: null,
    sets: [],
  };
}

/** Returns whether `sessions`, from ledgers, hold a result or an outcome that `targets` lack. */
export function areTargetsOutdated(targets, sessions) {
  return [...groupBy(sessions, (session) => session.playerId)].some(
    ([playerId, playerSessions]) => {
      const target = targets.find((candidate) => candidate.playerId === playerId);
      if (!target) return true;
      const resultCount = playerSessions.flatMap((session) => session.results).length;
      const hasOutcome = playerSessions.some((session) => session.outcome);
      return resultCount > target.sets.length || (hasOutcome && !getOutcome(target));
    },
  );
}
