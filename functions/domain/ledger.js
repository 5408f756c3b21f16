import { getUtcMonth } from './days.js';
import { isThreePointZone, SHOT_TYPES, ZONES } from './enums.js';
import { groupBy } from './groupBy.js';
import { LIMITS } from './limits.js';
import { ResultRejectedError } from './resultValidation.js';
import { getOutcome } from './statuses.js';

/**
 * A ledger is the projection of one player's targets on one team onto one UTC month. Its `packed`
 * field is JSON text that maps each assignment id to an entry:
 *
 *   [sourceId, dueAt, outcome, finishedAt, [[recordedAt - dueAt, zone, shotType, made, attempted]]]
 *
 * sourceId is the workout's id, or the drill's when assigned alone. zone and shotType are indexes.
 */
const FORMAT_VERSION = 1;

function packSet(set, assignment) {
  const { shotType } = assignment.drills.find((drill) => drill.drillId === set.drillId);
  return [
    set.recordedAt - assignment.dueAt,
    ZONES.indexOf(set.zone),
    SHOT_TYPES.indexOf(shotType),
    set.made,
    set.attempted,
  ];
}

/** Returns [{month, entry}] for each month with a set, and for the due month after an outcome. */
export function buildLedgerEntries(assignment, target) {
  const { workoutId, drillId, dueAt } = assignment;
  const outcome = getOutcome(target);
  const setsByMonth = groupBy(target.sets, (set) => getUtcMonth(set.recordedAt));
  const dueMonth = getUtcMonth(dueAt);
  if (outcome && !setsByMonth.has(dueMonth)) setsByMonth.set(dueMonth, []);

  return [...setsByMonth].map(([month, sets]) => {
    const packedSets = sets.map((set) => packSet(set, assignment));
    return { month, entry: [workoutId ?? drillId, dueAt, outcome, target.finishedAt, packedSets] };
  });
}

function countResults(entries) {
  return entries.flatMap(([, , , , packedSets]) => packedSets).length;
}

/** Together the two limits keep a ledger below Firestore's maximum document size. */
function isWithinLimits(entries) {
  return (
    entries.length <= LIMITS.assignmentsPerLedger &&
    countResults(entries) <= LIMITS.resultsPerLedger
  );
}

/**
 * Returns the fields of `ledger` (null when new) with the target's entry replaced, so a repeated
 * call changes nothing. Past a limit, an entry with results throws ResultRejectedError, and an
 * entry with only an outcome is omitted so that its assignment can still close.
 */
export function putLedgerEntry(ledger, { teamId, playerId, assignmentId }, { month, entry }) {
  const entries = { ...JSON.parse(ledger?.packed ?? '{}'), [assignmentId]: entry };
  if (!isWithinLimits(Object.values(entries))) {
    if (countResults([entry]) > 0) throw new ResultRejectedError('monthly-limit');
    delete entries[assignmentId];
  }
  const packed = JSON.stringify(entries);
  return { teamId, playerId, month, formatVersion: FORMAT_VERSION, packed };
}

/** Returns one copy of each ledger. A ledger only grows, so its longest copy is its latest. */
export function selectLatestCopies(ledgers) {
  return [...groupBy(ledgers, (ledger) => ledger.id).values()].map((copies) =>
    copies.reduce((latest, copy) => (copy.packed.length > latest.packed.length ? copy : latest)),
  );
}

/**
 * Returns the ledger's sessions: [{assignmentId, playerId, sourceId, dueAt, outcome, finishedAt,
 * results}]. A target whose sets span two months has a session in each.
 */
export function unpackLedger({ playerId, packed }) {
  return Object.entries(JSON.parse(packed)).map(([assignmentId, entry]) => {
    const [sourceId, dueAt, outcome, finishedAt, packedSets] = entry;
    const results = packedSets.map(([timeOffset, zoneIndex, shotTypeIndex, made, attempted]) => ({
      zone: ZONES[zoneIndex],
      shotType: SHOT_TYPES[shotTypeIndex],
      isThree: isThreePointZone(ZONES[zoneIndex]),
      made,
      attempted,
      recordedAt: dueAt + timeOffset,
    }));
    return { assignmentId, playerId, sourceId, dueAt, outcome, finishedAt, results };
  });
}
