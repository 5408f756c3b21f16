import { compareNames } from 'arcbook-functions/domain/names.js';
import { db } from '../../emulators/admin.js';
import { formatDueTime, formatTable } from '../formatOutput.js';
import { getRecords } from '../../emulators/records.js';
import { findAssignments, findPlayer, findTeams } from '../lookups.js';

async function buildPlayerRow(player) {
  const teamNames = (await findTeams(player)).map((team) => team.name);
  return [player.playerCode, player.displayName, teamNames.join(', ') || '(no team)'];
}

export async function* listPlayers() {
  const players = await getRecords(db.collection('players'));
  players.sort((a, b) => compareNames(a.displayName, b.displayName));
  const rows = await Promise.all(players.map(buildPlayerRow));
  yield* formatTable([['CODE', 'NAME', 'TEAMS'], ...rows]);
}

function describeStatus({ status, target }) {
  if (status === 'cancelled') return status;
  return target.isExcused ? 'excused' : target.status;
}

export async function* listAssignments(code) {
  const assignments = await findAssignments(await findPlayer(code));
  const rows = assignments.map((assignment) => [
    formatDueTime(assignment),
    describeStatus(assignment),
    assignment.name,
    assignment.id,
  ]);
  yield* formatTable([['DUE', 'STATUS', 'ASSIGNMENT', 'ID'], ...rows]);
}
