import { SEASON_RANGE, selectMonthsInRange } from 'arcbook-functions/domain/timeFrames.js';
import { useMemo } from 'react';
import { useServerRecords } from '../../hooks/useLiveRecords.js';
import { useIsOffline } from '../../hooks/useSession.js';
import { useTeam } from '../../hooks/useTeam.js';
import { getPlayerSessions, getTeamStats } from './ledgerStats.js';

/** One query per month, so that frames share listeners and stored snapshots. */
export function getTeamLedgerSpecs(team, range) {
  return selectMonthsInRange(team.ledgerMonths, range).map((month) => ({
    collection: 'ledgers',
    teamId: team.id,
    equals: { month },
  }));
}

export function getPlayerLedgerSpec(teamId, playerId) {
  return { collection: 'ledgers', teamId, equals: { playerId } };
}

export function useTeamLedgers(range) {
  return useServerRecords(getTeamLedgerSpecs(useTeam().team, range));
}

/** Returns {status, rows, total}; see getTeamStats. The figures are valid only when 'ready'. */
export function useTeamStats(rosterEntries, range) {
  const { status, records } = useTeamLedgers(range);
  const stats = useMemo(
    () => getTeamStats(rosterEntries, records, range),
    [rosterEntries, records, range],
  );
  return { status, ...stats };
}

/**
 * Returns {status, sessions, hasFullHistory, teamLedgers}.
 *
 * The player's own ledgers cover the season, and the team's cover `range`. Either source is enough
 * for the frame's figures, so a player opens at once from Roster or Team Stats, offline too.
 * `teamLedgers` is null until they have loaded.
 */
export function usePlayerSessions(playerId, range) {
  const { teamId } = useTeam();
  const playerLedgers = useServerRecords([getPlayerLedgerSpec(teamId, playerId)]);
  const teamLedgers = useTeamLedgers(range);
  const hasTeamLedgers = teamLedgers.status === 'ready';
  // Offline, the player's snapshot can be older than the team's snapshot of any month.
  const { loadedRecords } = useTeamLedgers(useIsOffline() ? SEASON_RANGE : range);

  return {
    status: hasTeamLedgers ? 'ready' : playerLedgers.status,
    sessions: getPlayerSessions(playerId, [...loadedRecords, ...playerLedgers.records]),
    hasFullHistory: playerLedgers.status === 'ready',
    teamLedgers: hasTeamLedgers ? teamLedgers.records : null,
  };
}
