import { FieldValue } from 'firebase-admin/firestore';
import { buildOutcomeEvent } from '../domain/feedEvents.js';
import { getFeedEventId, getLedgerId } from '../domain/ids.js';
import { buildLedgerEntries, putLedgerEntry } from '../domain/ledger.js';
import { getOutcome, getTargetProgress } from '../domain/statuses.js';
import { addFeedEvent } from '../lib/feedEvents.js';
import { deleteRecord, readRecords, setRecord, updateRecord } from '../lib/firestore.js';

async function updateLedgers(context, assignment, target) {
  const { teamId, playerId } = target;
  const monthEntries = buildLedgerEntries(assignment, target);
  const ledgerIds = monthEntries.map(({ month }) => getLedgerId(teamId, playerId, month));
  const ledgers = await readRecords(context, 'ledgers', ledgerIds);

  monthEntries.forEach((monthEntry, index) => {
    const ledger = putLedgerEntry(ledgers[index], target, monthEntry);
    setRecord(context, 'ledgers', ledgerIds[index], ledger);
    if (ledgers[index] === null) {
      updateRecord(context, 'teams', teamId, { ledgerMonths: FieldValue.arrayUnion(ledger.month) });
    }
  });
}

function updateOutcomeEvent(context, assignment, target, previousOutcome) {
  const outcome = getOutcome(target);
  if (previousOutcome && previousOutcome !== outcome) {
    deleteRecord(context, 'feedEvents', getFeedEventId(previousOutcome, target.id));
  }
  if (!outcome) return null;

  const event = buildOutcomeEvent(assignment, target);
  const eventId = getFeedEventId(outcome, target.id);
  if (outcome === previousOutcome) {
    updateRecord(context, 'feedEvents', eventId, event);
    return null;
  }
  addFeedEvent(context, event, eventId);
  return event;
}

/**
 * Stores `sets` on a target, and derives its status, ledger entries and feed event from them.
 * Reads ledgers, so it must run before the transaction's other writes.
 * Returns the feed event if one was created, otherwise null.
 */
export async function updateTarget(context, { assignment, target: previousTarget, sets, now }) {
  const { status, finishedAt } = getTargetProgress(assignment, { ...previousTarget, sets }, now);
  const target = { ...previousTarget, sets, status, finishedAt };

  await updateLedgers(context, assignment, target);
  updateRecord(context, 'assignmentTargets', target.id, {
    sets,
    status,
    finishedAt: finishedAt === null ? null : new Date(finishedAt),
  });
  return updateOutcomeEvent(context, assignment, target, getOutcome(previousTarget));
}
