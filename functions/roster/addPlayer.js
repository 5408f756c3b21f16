import * as z from 'zod/mini';
import { prepareTargetRestoration } from '../assignments/excuseTargets.js';
import { buildRosterEvent } from '../domain/feedEvents.js';
import { idField } from '../domain/fields.js';
import { getRosterEntryId } from '../domain/ids.js';
import { LIMITS } from '../domain/limits.js';
import { MESSAGES } from '../domain/messages.js';
import { playerLookupSchema } from '../domain/schemas.js';
import { createRefusal, parseRequest } from '../lib/callable.js';
import { commitOnce } from '../lib/commitOnce.js';
import { addFeedEvent } from '../lib/feedEvents.js';
import { queryRecords, readRecord, setRecord, updateRecord } from '../lib/firestore.js';
import { requireMembership } from '../teams/memberships.js';

const requestSchema = z.extend(playerLookupSchema, { teamId: idField });

/** Adds a player by code. A returning player gets their jersey, position and history back. */
export async function addPlayer(db, caller, data) {
  const { teamId, playerCode } = parseRequest(requestSchema, data);
  return commitOnce(db, async (context) => {
    await requireMembership(context, teamId, caller);
    const playerQuery = db.collection('players').where('playerCode', '==', playerCode).limit(1);
    const [player] = await queryRecords(context, playerQuery);
    if (!player) throw createRefusal('not-found', MESSAGES.playerNotFound);

    const rosterEntryId = getRosterEntryId(teamId, player.id);
    const existingEntry = await readRecord(context, 'rosterEntries', rosterEntryId);
    if (existingEntry?.removedAt === null) {
      throw createRefusal('already-exists', MESSAGES.playerOnRoster);
    }
    const team = await readRecord(context, 'teams', teamId);
    if (team.playerCount >= LIMITS.playersPerTeam) {
      const message = `A team can have up to ${LIMITS.playersPerTeam} players.`;
      throw createRefusal('failed-precondition', message);
    }

    const rosterEntry = {
      teamId,
      playerId: player.id,
      displayName: player.displayName,
      addedAt: new Date(),
      removedAt: null,
    };
    if (existingEntry) {
      const restoreTargets = await prepareTargetRestoration(context, rosterEntry);
      restoreTargets();
      updateRecord(context, 'rosterEntries', rosterEntryId, rosterEntry);
    } else {
      const initialFields = { jersey: null, position: null, editId: null };
      setRecord(context, 'rosterEntries', rosterEntryId, { ...rosterEntry, ...initialFields });
    }
    updateRecord(context, 'teams', teamId, { playerCount: team.playerCount + 1 });
    addFeedEvent(context, buildRosterEvent('roster_add', rosterEntry));
    return { playerId: player.id };
  });
}
