import {
  getPlayerStats,
  getWorkoutRows,
  getZoneTallies,
} from 'arcbook-functions/domain/playerStats.js';
import { selectResults } from 'arcbook-functions/domain/sessions.js';
import { useMemo } from 'react';
import { usePlayerSessions } from './services.js';

function filterBySource(sessions, sourceId) {
  return sourceId ? sessions.filter((session) => session.sourceId === sourceId) : sessions;
}

/** Returns everything that Player Detail shows. `sourceId` narrows it to one workout or drill. */
export function usePlayerReport({ playerId, range, sourceId }) {
  const {
    status,
    sessions: allSessions,
    hasFullHistory,
    teamSessions,
  } = usePlayerSessions(playerId, range);
  const sessions = useMemo(() => filterBySource(allSessions, sourceId), [allSessions, sourceId]);
  const stats = useMemo(() => getPlayerStats(sessions, range), [sessions, range]);
  const workoutRows = useMemo(() => getWorkoutRows(allSessions, range), [allSessions, range]);
  const teamZones = useMemo(
    () =>
      teamSessions && getZoneTallies(selectResults(filterBySource(teamSessions, sourceId), range)),
    [teamSessions, sourceId, range],
  );

  const previousLine = hasFullHistory ? stats.previousLine : null;
  return { status, sessions, ...stats, previousLine, workoutRows, teamZones };
}
