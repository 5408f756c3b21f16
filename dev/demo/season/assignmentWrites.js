import { isThreePointZone } from 'arcbook-functions/domain/enums.js';
import { buildAssignmentEvent, buildOutcomeEvent } from 'arcbook-functions/domain/feedEvents.js';
import { getFeedEventId, getLedgerId, getTargetId } from 'arcbook-functions/domain/ids.js';
import { buildLedgerEntries, putLedgerEntry } from 'arcbook-functions/domain/ledger.js';
import { getDeadline, getOutcome } from 'arcbook-functions/domain/statuses.js';
import { buildFeedEventWrite, buildSetWrite } from './writes.js';

function buildKeyedEventWrite(season, event, createdAt) {
  return buildFeedEventWrite(season, event, createdAt, getFeedEventId(event.type, event.refId));
}

function buildTargetWrites(season, assignment, target) {
  const { teamId, assignmentId, playerId, finishedAt } = target;
  const targetId = getTargetId(assignmentId, playerId);
  const writes = target.sets.map((set, index) =>
    buildSetWrite('shotResults', `${targetId}_${index}`, {
      ...set,
      teamId,
      assignmentId,
      playerId,
      isThree: isThreePointZone(set.zone),
      recordedAt: new Date(set.recordedAt),
      status: 'accepted',
    }),
  );
  writes.push(
    buildSetWrite('assignmentTargets', targetId, {
      ...target,
      finishedAt: finishedAt === null ? null : new Date(finishedAt),
    }),
  );

  const outcome = getOutcome(target);
  if (outcome) {
    const outcomeTime = outcome === 'completed' ? finishedAt : getDeadline(assignment);
    writes.push(buildKeyedEventWrite(season, buildOutcomeEvent(assignment, target), outcomeTime));
  }
  return writes;
}

/** Returns the writes for one assignment: itself, its targets, shot results and feed events. */
export function buildAssignmentWrites(season, { series, assignment, targets }) {
  const { id, dueAt, ...fields } = assignment;
  const writes = [
    buildSetWrite('assignments', id, { ...fields, dueAt: new Date(dueAt) }),
    ...targets.flatMap((target) => buildTargetWrites(season, assignment, target)),
  ];
  if (assignment.seriesIndex === 0) {
    const event = buildAssignmentEvent(assignment, series.coach.displayName);
    writes.push(buildKeyedEventWrite(season, event, series.createdAt));
  }
  return writes;
}

export function buildLedgerWrites(assignments) {
  const ledgersById = new Map();
  for (const { assignment, targets } of assignments) {
    for (const target of targets) {
      for (const monthEntry of buildLedgerEntries(assignment, target)) {
        const ledgerId = getLedgerId(target.teamId, target.playerId, monthEntry.month);
        ledgersById.set(ledgerId, putLedgerEntry(ledgersById.get(ledgerId), target, monthEntry));
      }
    }
  }
  return [...ledgersById].map(([ledgerId, ledger]) => buildSetWrite('ledgers', ledgerId, ledger));
}
