import { saveLibraryItem } from '../../../src/features/library/services.js';
import { findRecords } from '../../support/fixtures/records.js';
import {
  addAssistant,
  createDrill,
  createTeam,
  createWorkout,
} from '../../support/fixtures/teams.js';

/** Creates a team with an assistant, and a drill and a workout that the head coach owns. */
export async function createTeamWithLibrary() {
  const team = await createTeam();
  const drill = await createDrill(team);
  return {
    team,
    head: team.head,
    assistant: await addAssistant(team),
    drill,
    workout: await createWorkout(team, { drills: [drill] }),
    drillsSpec: { collection: 'drills', teamId: team.id },
    workoutsSpec: { collection: 'workouts', teamId: team.id },
  };
}

/** Saves `changes` to a drill or workout, as an editor that was opened on `original` does. */
export function editItem(device, original, changes) {
  const kind = original.drillIds ? 'workout' : 'drill';
  const fields = { ...original, ...changes };
  return saveLibraryItem(device, { kind, teamId: original.teamId, original, fields });
}

/** Returns the drill ids of a workout's workoutItems documents, in position order. */
export async function getItemDrillIds(workoutId) {
  const items = await findRecords('workoutItems', { workoutId });
  return items.sort((a, b) => a.position - b.position).map((item) => item.drillId);
}
