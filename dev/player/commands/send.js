import { formatAssignmentHeading, formatVerdict } from '../formatOutput.js';
import { findAssignment, findPlayer, getRemainingDrills } from '../lookups.js';
import { openPlayerSession } from '../playerSession.js';

// Used with an assignmentId that is not the player's, which the server rejects.
const UNASSIGNED_DRILL = { drillId: 'unassigned', zone: 'paint' };

function selectDrill(assignment, drillId) {
  const requestedDrill = assignment.drills.find((drill) => drill.drillId === drillId);
  return requestedDrill ?? getRemainingDrills(assignment)[0] ?? assignment.drills[0];
}

/** `fields` holds made and attempted, and any other shot result field to override. */
export async function* sendSingleResult(code, fields) {
  const player = await findPlayer(code);
  const assignment = await findAssignment(player, fields.assignmentId);
  const { drillId, zone } = assignment ? selectDrill(assignment, fields.drillId) : UNASSIGNED_DRILL;
  const result = { assignmentId: assignment?.id, drillId, zone, ...fields };

  if (assignment) yield formatAssignmentHeading(player, assignment);
  const session = await openPlayerSession(player);
  try {
    yield `${result.drillId}: ${formatVerdict(result, await session.sendResult(result))}`;
  } finally {
    await session.close();
  }
}
