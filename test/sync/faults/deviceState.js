import { SEASON_RANGE } from '../../../functions/domain/timeFrames.js';
import { getTeamStats } from '../../../src/features/results/ledgerStats.js';
import { getTeamLedgerSpecs } from '../../../src/features/results/services.js';

const LISTED_COLLECTIONS = [
  'drills',
  'workouts',
  'rosterEntries',
  'assignments',
  'assignmentTargets',
  'feedEvents',
];

export function getTeamSpecs(teamId) {
  const listSpecs = LISTED_COLLECTIONS.map((collection) => ({ collection, teamId }));
  return [{ collection: 'teams', teamId, id: teamId }, ...listSpecs];
}

function listRecords(device, collection) {
  return device.getRecords(device.specs.find((spec) => spec.collection === collection));
}

export function listLibraryItems(device) {
  return [...listRecords(device, 'drills'), ...listRecords(device, 'workouts')];
}

/** Follows the read path of Team Stats: the team's months, their ledgers, then the domain maths. */
function getSeasonStats(device, team, rosterEntries) {
  const specs = getTeamLedgerSpecs(team, SEASON_RANGE);
  for (const spec of specs) device.sync.liveQueries.retainQuery(spec);
  const ledgers = specs.flatMap((spec) => device.getRecords(spec));
  const { rows } = getTeamStats(rosterEntries, ledgers, SEASON_RANGE);
  return rows.map((row) => ({ ...row, id: row.rosterEntry.playerId }));
}

export function getDeviceState(device) {
  const [team] = listRecords(device, 'teams');
  const rosterEntries = listRecords(device, 'rosterEntries');
  return {
    items: listLibraryItems(device),
    players: rosterEntries.map(({ playerId, removedAt }) => ({
      id: playerId,
      isRemoved: removedAt !== null,
    })),
    playerCount: team.playerCount,
    assignments: listRecords(device, 'assignments').map((assignment) => ({
      ...assignment,
      drills: assignment.drills.map(({ drillId, name, zone }) => ({ drillId, name, zone })),
    })),
    targets: listRecords(device, 'assignmentTargets').map((target) => ({
      ...target,
      setCount: target.sets.length,
    })),
    events: listRecords(device, 'feedEvents')
      .filter(({ type }) => type !== 'assistant_added')
      .map(({ type, refId }) => `${type} ${refId}`),
    stats: getSeasonStats(device, team, rosterEntries),
  };
}
