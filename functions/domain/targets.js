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

/** Returns whether its assignment's `sessions` hold a result or an outcome that `target` lacks. */
export function isTargetOutdated(target, sessions) {
  const playerSessions = sessions.filter((session) => session.playerId === target.playerId);
  const resultCount = playerSessions.flatMap((session) => session.results).length;
  const hasOutcome = playerSessions.some((session) => session.outcome);
  return resultCount > target.sets.length || (hasOutcome && !getOutcome(target));
}
