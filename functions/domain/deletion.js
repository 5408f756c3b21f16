import { omitMalformedDrills } from './assignmentContent.js';

/**
 * Returns why the drill or workout with `itemId` cannot be deleted, or null if it can.
 * `workouts` are the team's unarchived ones, `activeAssignments` its scheduled and open ones.
 */
export function getDeletionBlocker(itemId, { workouts, activeAssignments }) {
  const workoutNames = workouts
    .filter((workout) => workout.drillIds.includes(itemId))
    .map((workout) => `“${workout.name}”`);
  if (workoutNames.length > 0) {
    return `This drill is in ${workoutNames.join(', ')}. Take it out there first.`;
  }

  const usesItem = ({ workoutId, drills }) =>
    workoutId === itemId || drills.some(({ drillId }) => drillId === itemId);
  const assignment = activeAssignments.map(omitMalformedDrills).find(usesItem);
  if (!assignment) return null;
  return `The ${assignment.status} assignment “${assignment.name}” uses it. Cancel that assignment or wait until it closes.`;
}

function normalizeTypedName(name) {
  return name
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Ignores case, spacing and the curly quotes that phone keyboards substitute. */
export function isTeamNameConfirmed(typedName, teamName) {
  return normalizeTypedName(typedName) === normalizeTypedName(teamName);
}
