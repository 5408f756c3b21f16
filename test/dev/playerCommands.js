import { runCommand } from '../../dev/player/runCommand.js';
import { unpackLedger } from '../../functions/domain/ledger.js';
import { sumShots } from '../../functions/domain/shooting.js';
import { findRecords } from '../support/fixtures/records.js';

/** Runs `npm run player -- ...args` in this process and returns its output lines. */
export async function runPlayerCommand(...args) {
  const lines = [];
  for await (const line of runCommand(args)) lines.push(line);
  return lines;
}

export async function getLedgerTally(player) {
  const ledgers = await findRecords('ledgers', { playerId: player.id });
  return sumShots(ledgers.flatMap(unpackLedger).flatMap((session) => session.results));
}

export async function getTargetStatuses(filters) {
  const targets = await findRecords('assignmentTargets', filters);
  return targets.map((target) => target.status);
}
