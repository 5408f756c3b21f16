import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { buildOutcomeEvent } from '../domain/feedEvents.js';
import { getFeedEventId, getLedgerId } from '../domain/ids.js';
import { buildLedgerEntries, putLedgerEntry } from '../domain/ledger.js';
import { getOutcome, getTargetProgress } from '../domain/statuses.js';
import { addFeedEvent } from '../lib/feedEvents.js';
import {
  deleteRecord,
  readRecords,
  readRecordWithoutLock,
  setRecord,
  updateRecord,
} from '../lib/firestore.js';

/**
 * A lock on the team would serialize all of its players' results. The read needs none, since a
 * month is never removed from ledgerMonths.
 */
async function addLedgerMonth(context, { teamId, month }) {
  const team = await readRecordWithoutLock(context, 'teams', teamId);
  if (team.ledgerMonths.includes(month)) return;
  updateRecord(context, 'teams', teamId, { ledgerMonths: FieldValue.arrayUnion(month) });
}

async function updateLedgers(context, assignment, target) {
  const { teamId, playerId } = target;
  const monthEntries = buildLedgerEntries(assignment, target);
  const ledgerIds = monthEntries.map(({ month }) => getLedgerId(teamId, playerId, month));
  const storedLedgers = await readRecords(context, 'ledgers', ledgerIds);

  for (const [index, storedLedger] of storedLedgers.entries()) {
    const ledger = putLedgerEntry(storedLedger, target, monthEntries[index]);
    if (ledger.packed === storedLedger?.packed) continue;
    setRecord(context, 'ledgers', ledgerIds[index], ledger);
    if (!storedLedger) await addLedgerMonth(context, ledger);
  }
}

function updateOutcomeEvent(context, assignment, target, previousTarget) {
  const outcome = getOutcome(target);
  const previousOutcome = getOutcome(previousTarget);
  if (previousOutcome && previousOutcome !== outcome) {
    deleteRecord(context, 'feedEvents', getFeedEventId(previousOutcome, target.id));
  }
  if (!outcome) return null;

  const event = buildOutcomeEvent(assignment, target);
  const eventId = getFeedEventId(outcome, target.id);
  if (outcome === previousOutcome) {
    const hasChanged = !isDeepStrictEqual(event, buildOutcomeEvent(assignment, previousTarget));
    if (hasChanged) updateRecord(context, 'feedEvents', eventId, event);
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
  return updateOutcomeEvent(context, assignment, target, previousTarget);
}
