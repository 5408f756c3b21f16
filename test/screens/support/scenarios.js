import { DAY_MS } from '../../../functions/domain/days.js';
import { recordResult } from '../../support/fixtures/results.js';
import {
  addRosterPlayer,
  createAssignment,
  createDrill,
  createTeam,
} from '../../support/fixtures/teams.js';

/** Maya Chen has the mid-range drill "Elbow jumpers" due tomorrow. */
export async function createAssignedTeam() {
  const team = await createTeam();
  const player = await addRosterPlayer(team);
  const drills = [await createDrill(team)];
  const assignment = await createAssignment(team, { drills, players: [player] });
  return { team, player, assignment };
}

/** Adds her results to createAssignedTeam: 10/20 five days ago and 14/20 now, 60.0% in all. */
export async function createTeamWithResults() {
  const { team, player, assignment } = await createAssignedTeam();
  const recordedAt = new Date(Date.now() - 5 * DAY_MS);
  await recordResult(assignment, player, { made: 10, attempted: 20, recordedAt });
  await recordResult(assignment, player, { made: 14, attempted: 20 });
  return { team, player, assignment };
}
