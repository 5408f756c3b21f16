import { assignmentContentSchema } from './schemas.js';

function copyDrill({ id, name, zone, shotType, targetAttempts, timeLimitMin, notes }) {
  return { drillId: id, name, zone, shotType, targetAttempts, timeLimitMin, notes };
}

/**
 * Copies a workout and its `drills` for an assignment, so later edits cannot change it.
 * Without a `workout`, `drills` holds the one drill that is assigned alone.
 */
export function buildAssignmentContent({ workout, drills, playerIds }) {
  return {
    workoutId: workout?.id ?? null,
    workoutVersion: workout?.version ?? null,
    drillId: workout ? null : drills[0].id,
    name: (workout ?? drills[0]).name,
    drills: drills.map(copyDrill),
    playerIds,
  };
}

/**
 * Makes a stored assignment safe to read. The rules cannot check the items of `drills`, so they can
 * hold anything until the trigger sets `hasTargets`.
 */
export function omitMalformedDrills(assignment) {
  const isValid = assignment.hasTargets || assignmentContentSchema.safeParse(assignment).success;
  return isValid ? assignment : { ...assignment, drills: [] };
}
