import { CommandError } from '../../CommandError.js';
import { formatAssignmentHeading, formatVerdict } from '../formatOutput.js';
import { findAssignment, findPlayer, getRemainingDrills } from '../lookups.js';
import { openPlayerSession } from '../playerSession.js';

/** Sends `score`, which is {made, attempted}, for each drill that has no result yet. */
export async function* finishAssignment(code, score, assignmentId) {
  const player = await findPlayer(code);
  const assignment = await findAssignment(player, assignmentId);
  if (!assignment) {
    throw new CommandError(
      `${player.displayName} has no assignment with the id "${assignmentId}".`,
    );
  }
  const drills = getRemainingDrills(assignment);
  if (drills.length === 0) {
    throw new CommandError(`${player.displayName} has already finished "${assignment.name}".`);
  }

  yield formatAssignmentHeading(player, assignment);
  const session = await openPlayerSession(player);
  try {
    for (const { drillId, zone, name } of drills) {
      const result = { assignmentId: assignment.id, drillId, zone, ...score };
      yield `${name}: ${formatVerdict(result, await session.sendResult(result))}`;
    }
  } finally {
    await session.close();
  }
}
