import { getAssignmentStatus, getTargetStatus, hasOutcome, listTargets } from './assignments.js';

function sumSets(sets) {
  const sumField = (field) => sets.reduce((sum, set) => sum + set[field], 0);
  return { made: sumField('made'), attempted: sumField('attempted') };
}

function getPlayerStats(state, playerId) {
  const rows = listTargets(state).filter(({ target }) => target.playerId === playerId);
  const sets = rows.flatMap(({ target }) => target.sets);
  const fieldGoals = sets.filter(({ zone }) => zone !== 'freethrow');
  const countTargets = (status) =>
    rows.filter(({ assignment, target }) => getTargetStatus(assignment, target) === status).length;
  const completedCount = countTargets('completed');
  return {
    id: playerId,
    fg: sumSets(fieldGoals),
    two: sumSets(fieldGoals.filter(({ isThree }) => !isThree)),
    three: sumSets(fieldGoals.filter(({ isThree }) => isThree)),
    shots: sumSets(sets),
    completion: { made: completedCount, attempted: completedCount + countTargets('missed') },
  };
}

/** Returns what a synced device should show, in the shape of getDeviceState. */
export function getExpectedState(state) {
  const players = Object.values(state.players);
  const assignments = Object.values(state.assignments);
  const targets = listTargets(state).map(({ assignment, target }) => ({
    id: `${assignment.id}_${target.playerId}`,
    status: getTargetStatus(assignment, target),
    hasOutcome: hasOutcome(assignment, target),
    setCount: target.sets.length,
  }));

  return {
    items: Object.values(state.items),
    players,
    playerCount: players.filter(({ isRemoved }) => !isRemoved).length,
    assignments: assignments.map((row) => ({ ...row, status: getAssignmentStatus(row) })),
    targets,
    events: [
      ...state.rosterEvents,
      ...assignments.map(({ id }) => `assignment_created ${id}`),
      ...targets.filter((target) => target.hasOutcome).map(({ id, status }) => `${status} ${id}`),
    ],
    stats: players.map(({ id }) => getPlayerStats(state, id)),
  };
}
