import { recordResult } from '../../support/fixtures/results.js';
import {
  addRosterPlayer,
  createAssignment,
  createDrill,
  createWorkout,
} from '../../support/fixtures/teams.js';

const WORKOUT_DRILLS = [
  { name: 'Elbow jumpers', zone: 'midrange' },
  { name: 'Corner threes', zone: 'corner3' },
  { name: 'Floaters', zone: 'paint' },
];

/** Creates "Morning shooting", of three 20-shot drills. Returns {workout, drills}. */
export async function createThreeDrillWorkout(team) {
  const drills = await Promise.all(WORKOUT_DRILLS.map((fields) => createDrill(team, fields)));
  return { drills, workout: await createWorkout(team, { drills }) };
}

/** Adds Maya Chen and assigns her that workout. Returns {player, workout, drills, assignment}. */
export async function createAssignedWorkout(team, { dueAt } = {}) {
  const player = await addRosterPlayer(team);
  const library = await createThreeDrillWorkout(team);
  const assignment = await createAssignment(team, { ...library, players: [player], dueAt });
  return { player, ...library, assignment };
}

/** Assigns `drill` alone and records one result with `resultFields`. Returns the assignment. */
export async function completeDrill(team, player, drill, resultFields) {
  const assignment = await createAssignment(team, { drills: [drill], players: [player] });
  await recordResult(assignment, player, resultFields);
  return assignment;
}

/** Adds a player with one mid-range result, 14/20 unless overridden, for each of `results`. */
export async function createPlayerWithResults(team, results, playerFields) {
  const player = await addRosterPlayer(team, playerFields);
  const assignment = await createAssignment(team, {
    drills: [await createDrill(team)],
    players: [player],
  });
  for (const resultFields of results) await recordResult(assignment, player, resultFields);
  return player;
}
