import { db } from '../support/fixtures/isolatedProject.js';
import { createRecordingPushGateway } from '../../dev/push/recordingPushGateway.js';
import { getTargetId } from '../../functions/domain/ids.js';
import { SEASON_RANGE } from '../../functions/domain/timeFrames.js';
import { processShotResult } from '../../functions/results/processShotResult.js';
import { getTeamStats } from '../../src/features/results/ledgerStats.js';
import { findRecords, getRecord } from '../support/fixtures/records.js';
import { buildShotResult, waitForVerdict } from '../support/fixtures/results.js';
import {
  addRosterPlayer,
  applyEditAs,
  createAssignment,
  createDrill,
  createTeam,
  createWorkout,
} from '../support/fixtures/teams.js';

/** Helpers for tests that call the handlers directly, in an isolated project. Import this first. */

jest.mock('firebase-functions/logger');

export { db };
export const services = { db, pushGateway: createRecordingPushGateway(db) };

export function runConcurrently(count, task) {
  return Promise.all(Array.from({ length: count }, (_, index) => task(index)));
}

/** Creates a team with one workout that is assigned to all of its players. */
export async function createScenario({ playerCount = 1, drillCount = 1, dueAt } = {}) {
  const team = await createTeam();
  const players = [];
  while (players.length < playerCount) players.push(await addRosterPlayer(team));
  const drills = await runConcurrently(drillCount, () => createDrill(team));
  const workout = await createWorkout(team, { drills });
  const assignment = await createAssignment(team, { workout, drills, players, dueAt });
  return { team, players, player: players[0], drills, workout, assignment };
}

export function applyHeadEdit(team, type, payload) {
  return applyEditAs(team.head, { type, teamId: team.id, payload });
}

/** Stores a result without processing it, and returns its id. */
export async function storeResult(assignment, player, overrides) {
  const fields = buildShotResult(assignment, player, overrides);
  return (await db.collection('shotResults').add(fields)).id;
}

/** Stores and processes a result. Returns 'accepted', 'duplicate' or 'rejected: <reason>'. */
export async function submitResult(assignment, player, overrides) {
  const resultId = await storeResult(assignment, player, overrides);
  await processShotResult(services, resultId);
  return waitForVerdict(resultId);
}

export function getTarget(assignment, player) {
  return getRecord('assignmentTargets', getTargetId(assignment.id, player.id));
}

export async function getAssignmentStatus(assignment) {
  return (await getRecord('assignments', assignment.id)).status;
}

export function findEvents(team, type) {
  return findRecords('feedEvents', { teamId: team.id, type });
}

export function getPushes(coach) {
  return services.pushGateway.sentMessages.filter(({ coachId }) => coachId === coach.id);
}

/** Returns the team row of Team Stats for the season, computed from the stored ledgers. */
export async function getSeasonTotals(team) {
  const rosterEntries = await findRecords('rosterEntries', { teamId: team.id });
  const ledgers = await findRecords('ledgers', { teamId: team.id });
  return getTeamStats(rosterEntries, ledgers, SEASON_RANGE).total;
}

/** Resolves to the message with which `request` is refused, or to null if it succeeds. */
export async function getRefusal(request) {
  try {
    await request;
    return null;
  } catch (error) {
    if (!error.details?.refusal) throw error;
    return error.details.refusal;
  }
}
