import { getDrillResults } from 'arcbook-functions/domain/drillResults.js';
import { playerCodeField } from 'arcbook-functions/domain/fields.js';
import { getOutcome, isAssignmentActive } from 'arcbook-functions/domain/statuses.js';
import { CommandError } from '../CommandError.js';
import { db } from '../emulators/admin.js';
import { getRecord, getRecords } from '../emulators/records.js';

/** A player's login can read none of this, so it is read as the player system's server would. */

export async function findPlayer(code) {
  const playerCode = playerCodeField.safeParse(code).data ?? code;
  const [player] = await getRecords(db.collection('players').where('playerCode', '==', playerCode));
  if (!player) {
    throw new CommandError(`No player has the code "${code}". See \`npm run player -- list\`.`);
  }
  return player;
}

export async function findTeams(player) {
  const rosterEntries = await getRecords(
    db
      .collection('rosterEntries')
      .where('playerId', '==', player.id)
      .where('removedAt', '==', null),
  );
  const teams = await Promise.all(rosterEntries.map(({ teamId }) => getRecord('teams', teamId)));
  return teams.filter((team) => team.deletedAt === null);
}

/** Returns the player's assignments, each with the player's `target`, earliest due first. */
export async function findAssignments(player) {
  const targets = await getRecords(
    db.collection('assignmentTargets').where('playerId', '==', player.id),
  );
  const assignments = await Promise.all(
    targets.map(async (target) => ({
      ...(await getRecord('assignments', target.assignmentId)),
      target,
    })),
  );
  return assignments.sort((a, b) => a.dueAt - b.dueAt);
}

function isUnfinished(assignment) {
  const { target } = assignment;
  return isAssignmentActive(assignment) && !target.isExcused && getOutcome(target) === null;
}

/**
 * Returns the player's assignment with `assignmentId`, or undefined.
 * Without `assignmentId`, returns the next unfinished one, and throws if there is none.
 */
export async function findAssignment(player, assignmentId) {
  const assignments = await findAssignments(player);
  if (assignmentId !== undefined) return assignments.find(({ id }) => id === assignmentId);

  const assignment = assignments.find(isUnfinished);
  if (!assignment) {
    throw new CommandError(
      `${player.displayName} has no unfinished assignment: assign one in the app.`,
    );
  }
  return assignment;
}

export function getRemainingDrills({ drills, target }) {
  return getDrillResults(drills, target.sets)
    .filter(({ sets }) => sets.length === 0)
    .map(({ drill }) => drill);
}
