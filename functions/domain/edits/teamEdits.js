import * as z from 'zod/mini';
import { idField } from '../fields.js';
import { getMembershipId, getRosterEntryId } from '../ids.js';
import { LIMITS } from '../limits.js';
import { rosterEntrySchema, teamSchema } from '../schemas.js';
import { buildRevision, getRevisionFields } from './writes.js';

function buildTeamCreationWrites(edit, { fields }) {
  const { teamId, coachId } = edit;
  const createdAt = new Date(edit.createdAt);
  const team = {
    ...fields,
    headCoachId: coachId,
    createdAt,
    deletedAt: null,
    playerCount: 0,
    ledgerMonths: [],
    ...getRevisionFields(edit),
  };
  const membership = { teamId, coachId, role: 'head', addedAt: createdAt };
  const membershipId = getMembershipId(teamId, coachId);
  return [
    { operation: 'create', collection: 'teams', id: teamId, data: team },
    { operation: 'create', collection: 'teamCoaches', id: membershipId, data: membership },
  ];
}

export const teamEdits = {
  createTeam: {
    payloadSchema: z.object({ fields: teamSchema }),
    buildWrites: buildTeamCreationWrites,
  },
  updateTeam: {
    payloadSchema: z.object({ fields: teamSchema }),
    buildWrites: (edit, { fields }) => [buildRevision(edit, 'teams', edit.teamId, fields)],
  },
  updateRosterEntry: {
    payloadSchema: z.object({ playerId: idField, fields: rosterEntrySchema }),
    buildWrites: (edit, { playerId, fields }) => [
      buildRevision(edit, 'rosterEntries', getRosterEntryId(edit.teamId, playerId), fields),
    ],
  },
  removePlayer: {
    payloadSchema: z.object({ playerId: idField }),
    buildWrites: (edit, { playerId }) => [
      {
        operation: 'update',
        collection: 'rosterEntries',
        id: getRosterEntryId(edit.teamId, playerId),
        data: { removedAt: new Date(edit.createdAt) },
      },
    ],
  },
  markFeedRead: {
    payloadSchema: z.object({
      eventIds: z.array(idField).check(z.minLength(1), z.maxLength(LIMITS.feedEventsPerEdit)),
    }),
    buildWrites: (edit, { eventIds }) =>
      eventIds.map((id) => ({
        operation: 'update',
        collection: 'feedEvents',
        id,
        unions: { readBy: edit.coachId },
        // A missed event is deleted when a result arrives late.
        isOptional: true,
      })),
  },
};
