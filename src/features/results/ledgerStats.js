import { groupBy } from 'arcbook-functions/domain/groupBy.js';
import { selectLatestCopies, unpackLedger } from 'arcbook-functions/domain/ledger.js';
import { getPlayerRow, sumPlayerRows } from 'arcbook-functions/domain/teamStats.js';
import { weakMapMemoize } from 'reselect';

// A new result replaces one ledger record, so one ledger is unpacked and one row is counted again.
const getLedgerSessions = weakMapMemoize(unpackLedger);
const getSessionsOfLedgers = weakMapMemoize((...ledgers) => getSessions(ledgers));
const getRowOfLedgers = weakMapMemoize((rosterEntry, start, end, ...ledgers) =>
  getPlayerRow(rosterEntry, getSessions(ledgers), { start, end }),
);

export function getSessions(ledgers) {
  return ledgers.flatMap((ledger) => getLedgerSessions(ledger));
}

/** `ledgers` can hold several copies of one. The result keeps its identity until a latest copy changes. */
export function getPlayerSessions(playerId, ledgers) {
  const playerLedgers = ledgers.filter((ledger) => ledger.playerId === playerId);
  return getSessionsOfLedgers(...selectLatestCopies(playerLedgers));
}

/**
 * Returns {rows, total}: the getPlayerRow of each of `rosterEntries`, and their sum. A row keeps
 * its identity while its entry, its ledgers and the range are unchanged.
 */
export function getTeamStats(rosterEntries, ledgers, { start, end }) {
  const ledgersByPlayer = groupBy(ledgers, (ledger) => ledger.playerId);
  const rows = rosterEntries.map((entry) =>
    getRowOfLedgers(entry, start, end, ...(ledgersByPlayer.get(entry.playerId) ?? [])),
  );
  return { rows, total: sumPlayerRows(rows) };
}
