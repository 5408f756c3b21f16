import { getWorkoutRows, getZoneTallies } from 'arcbook-functions/domain/playerStats.js';
import { filterBySource, selectResults } from 'arcbook-functions/domain/sessions.js';
import { memo } from 'react';
import { getSessions } from '../ledgerStats.js';
import { ShotTypeSection } from './ShotTypeSection.js';
import { WorkoutSection } from './WorkoutSection.js';
import { ZoneSection } from './ZoneSection.js';

function getTeamZones({ teamLedgers, sourceId, range }) {
  if (!teamLedgers) return null;
  return getZoneTallies(selectResults(filterBySource(getSessions(teamLedgers), sourceId), range));
}

/** The sections of Player Detail that split a `report` by zone, shot type and workout. */
export const PlayerBreakdown = memo(function PlayerBreakdown({ report, onSelectSource }) {
  return (
    <>
      <ZoneSection zones={report.zones} teamZones={getTeamZones(report)} />
      <ShotTypeSection shotTypes={report.shotTypes} />
      <WorkoutSection
        rows={getWorkoutRows(report.allSessions, report.range)}
        selectedSourceId={report.sourceId}
        onSelect={onSelectSource}
      />
    </>
  );
});
