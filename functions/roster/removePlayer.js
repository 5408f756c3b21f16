import { FieldValue } from 'firebase-admin/firestore';
import { prepareTargetExcusal } from '../assignments/excuseTargets.js';
import { buildRosterEvent } from '../domain/feedEvents.js';
import { getRosterEntryId } from '../domain/ids.js';
import { addFeedEvent } from '../lib/feedEvents.js';
import { readRecord, updateRecord } from '../lib/firestore.js';

/** Returns a callback that writes a removal's side effects, or null if the player is not active. */
export async function preparePlayerRemoval(context, { teamId, payload }) {
  const rosterEntryId = getRosterEntryId(teamId, payload.playerId);
  const rosterEntry = await readRecord(context, 'rosterEntries', rosterEntryId);
  if (!rosterEntry || rosterEntry.removedAt !== null) return null;
  const excuseTargets = await prepareTargetExcusal(context, rosterEntry);

  return () => {
    excuseTargets();
    updateRecord(context, 'teams', teamId, { playerCount: FieldValue.increment(-1) });
    addFeedEvent(context, buildRosterEvent('roster_remove', rosterEntry));
  };
}
