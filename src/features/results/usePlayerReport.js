import { getPlayerStats } from 'arcbook-functions/domain/playerStats.js';
import { filterBySource } from 'arcbook-functions/domain/sessions.js';
import { useMemo } from 'react';
import { usePlayerSessions } from './services.js';

/**
 * Returns the figures of getPlayerStats with the data that they come from. `sourceId` narrows
 * `sessions` and the figures to one workout or drill; `allSessions` is not narrowed.
 */
export function usePlayerReport({ playerId, range, sourceId }) {
  const {
    status,
    sessions: allSessions,
    hasFullHistory,
    teamLedgers,
  } = usePlayerSessions(playerId, range);

  return useMemo(() => {
    const sessions = filterBySource(allSessions, sourceId);
    const stats = getPlayerStats(sessions, range);
    const previousLine = hasFullHistory ? stats.previousLine : null;
    return { ...stats, previousLine, status, range, sourceId, sessions, allSessions, teamLedgers };
  }, [status, range, sourceId, allSessions, hasFullHistory, teamLedgers]);
}
