/** The model restates the product's rules, and so imports none of its code. */

export const DAY_MS = 24 * 60 * 60 * 1000;

export const isOverdue = ({ dueAt }) => Date.now() > dueAt + DAY_MS;

export function getTargetStatus(assignment, { sets, isExcused }) {
  const timelySets = sets.filter((set) => set.recordedAt <= assignment.dueAt + DAY_MS);
  const countByDrill = (rows, drillId) => rows.filter((row) => row.drillId === drillId).length;
  const isComplete = assignment.drills.every(
    ({ drillId }) => countByDrill(timelySets, drillId) >= countByDrill(assignment.drills, drillId),
  );
  if (isComplete) return 'completed';
  if (isOverdue(assignment) && !isExcused) return 'missed';
  return sets.length > 0 ? 'in_progress' : 'pending';
}

export function hasOutcome(assignment, target) {
  return ['completed', 'missed'].includes(getTargetStatus(assignment, target));
}

export function getAssignmentStatus(assignment) {
  if (assignment.isCancelled) return 'cancelled';
  const isSettled = (target) => target.isExcused || hasOutcome(assignment, target);
  if (assignment.targets.every(isSettled)) return 'closed';
  return assignment.dueAt > Date.now() + 7 * DAY_MS ? 'scheduled' : 'open';
}

/** Returns [{assignment, target}] over all assignments. */
export function listTargets(state) {
  return Object.values(state.assignments).flatMap((assignment) =>
    assignment.targets.map((target) => ({ assignment, target })),
  );
}

/** Stores `result` if it counts, and returns 'accepted', 'duplicate' or 'rejected'. */
export function applyResult(state, result) {
  const assignment = state.assignments[result.assignmentId];
  const isValid =
    !assignment.isCancelled &&
    assignment.drills.some(({ drillId }) => drillId === result.drillId) &&
    result.made >= 0 &&
    result.made <= result.attempted &&
    result.attempted <= 1000;
  if (!isValid) return 'rejected';

  const { sets } = assignment.targets.find(({ playerId }) => playerId === result.playerId);
  const isSameSet = (set) => set.drillId === result.drillId && set.recordedAt === result.recordedAt;
  if (sets.some(isSameSet)) return 'duplicate';
  sets.push(result);
  return 'accepted';
}
