import { groupBy } from 'arcbook-functions/domain/groupBy.js';
import { unpackLedger } from 'arcbook-functions/domain/ledger.js';
import { getPlayerRow, sumPlayerRows } from 'arcbook-functions/domain/teamStats.js';
import { weakMapMemoize } from 'reselect';

// A new result replaces one ledger record, so one ledger is unpacked and one row is counted again.
const getLedgerSessions = weakMapMemoize(unpackLedger);
const getRowOfLedgers = weakMapMemoize((rosterEntry, start, end, ...ledgers) =>
  getPlayerRow(rosterEntry, getSessions(ledgers), { start, end }),
);

export function getSessions(ledgers) {
  return ledgers.flatMap((ledger) => getLedgerSessions(ledger));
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
