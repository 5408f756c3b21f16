import { DAY_MS } from './days.js';
import { getFinishTime } from './drillResults.js';

export const OPEN_BEFORE_DUE_MS = 7 * DAY_MS;
export const GRACE_PERIOD_MS = DAY_MS;

export const ACTIVE_ASSIGNMENT_STATUSES = ['scheduled', 'open'];
export const UNFINISHED_TARGET_STATUSES = ['pending', 'in_progress'];

export function isAssignmentActive(assignment) {
  return ACTIVE_ASSIGNMENT_STATUSES.includes(assignment.status);
}

/** Returns the status of an assignment that is neither closed nor cancelled. */
export function getActiveStatus(dueAt, now) {
  return now >= dueAt - OPEN_BEFORE_DUE_MS ? 'open' : 'scheduled';
}

export function getDeadline(assignment) {
  return assignment.dueAt + GRACE_PERIOD_MS;
}

/** Returns 'completed' or 'missed', or null while the target is unfinished. */
export function getOutcome(target) {
  return UNFINISHED_TARGET_STATUSES.includes(target.status) ? null : target.status;
}

export function isFinishedLate(target) {
  return target.status === 'missed' && target.finishedAt !== null;
}

/**
 * Derives {status, finishedAt} from the sets' recordedAt, so arrival order has no effect.
 * An excused target belongs to a player who left the roster, and is never missed.
 */
export function getTargetProgress(assignment, { sets, status, isExcused }, now) {
  const deadline = getDeadline(assignment);
  const finishedAt = getFinishTime(assignment.drills, sets);

  if (finishedAt !== null && finishedAt <= deadline) return { status: 'completed', finishedAt };
  const isOverdue = status === 'missed' || finishedAt !== null || now >= deadline;
  if (isOverdue && !isExcused) return { status: 'missed', finishedAt };
  return { status: sets.length > 0 ? 'in_progress' : 'pending', finishedAt };
}

export function isInvitePending(invite, now) {
  return invite.status === 'pending' && now < invite.expiresAt;
}
