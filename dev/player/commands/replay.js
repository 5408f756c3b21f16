import { CommandError } from '../../CommandError.js';
import { formatVerdict } from '../formatOutput.js';
import { findPlayer, findTeams } from '../lookups.js';
import { openPlayerSession } from '../playerSession.js';
import { readReplayFile } from '../readReplayFile.js';
import { assignRow } from '../replayAssignments.js';

function assertRowsBelongToPlayer(rows, player) {
  const index = rows.findIndex(({ playerId = player.id }) => playerId !== player.id);
  if (index === -1) return;
  throw new CommandError(
    `Row ${index + 1} has playerId "${rows[index].playerId}", expected "${player.id}" or none.`,
  );
}

async function selectTeam(player, teamId) {
  const teams = await findTeams(player);
  if (teams.length === 0) {
    throw new CommandError(
      `${player.displayName} is on no team: add the code ${player.playerCode} to a roster in the app.`,
    );
  }
  const matches = teams.filter((team) => teamId === undefined || team.id === teamId);
  if (matches.length !== 1) {
    const choices = teams.map((team) => `--team ${team.id} (${team.name})`);
    throw new CommandError(`Choose a team of ${player.displayName}: ${choices.join(', ')}.`);
  }
  return matches[0];
}

function formatSummary(verdicts) {
  return ['accepted', 'duplicate', 'rejected']
    .map((kind) => `${verdicts.filter((verdict) => verdict.startsWith(kind)).length} ${kind}`)
    .join(', ');
}

export async function* replayFile(code, filePath, teamId) {
  const rows = await readReplayFile(filePath);
  const player = await findPlayer(code);
  assertRowsBelongToPlayer(rows, player);
  const team = rows.every((row) => row.assignmentId) ? null : await selectTeam(player, teamId);

  const verdicts = [];
  const session = await openPlayerSession(player);
  try {
    for (const [index, row] of rows.entries()) {
      const result = row.assignmentId ? row : { ...row, ...(await assignRow(team, player, row)) };
      const verdict = await session.sendResult(result);
      verdicts.push(verdict);
      yield `Row ${index + 1}: ${formatVerdict(result, verdict)}`;
    }
  } finally {
    await session.close();
  }
  yield formatSummary(verdicts);
}
