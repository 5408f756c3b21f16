const ID_PATTERN = /^(?!__.*__$)[\w-]{1,300}$/;

/** Whether `value` is safe to use as one segment of a Firestore document path. */
export function isDocumentId(value) {
  return typeof value === 'string' && ID_PATTERN.test(value);
}

export const getMembershipId = (teamId, coachId) => `${teamId}_${coachId}`;
export const getRosterEntryId = (teamId, playerId) => `${teamId}_${playerId}`;
export const getTargetId = (assignmentId, playerId) => `${assignmentId}_${playerId}`;
export const getLedgerId = (teamId, playerId, month) => `${teamId}_${playerId}_${month}`;
export const getWorkoutItemId = (workoutId, position) => `${workoutId}_${position}`;
export const getFeedEventId = (type, refId) => `${type}_${refId}`;
