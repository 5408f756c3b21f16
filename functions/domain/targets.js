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
