import * as z from 'zod/mini';
import { buildActiveAssignmentsQuery } from '../assignments/queries.js';
import { isTeamNameConfirmed } from '../domain/deletion.js';
import { idField } from '../domain/fields.js';
import { createRefusal, parseRequest } from '../lib/callable.js';
import { commitOnce } from '../lib/commitOnce.js';
import { deleteRecord, queryRecords, readRecord, updateRecord } from '../lib/firestore.js';
import { readPendingInvites } from './invites.js';
import { readTeamMemberships, requireHeadCoach } from './memberships.js';

const requestSchema = z.object({ teamId: idField, typedName: z.string() });

/** Soft-deletes a team, ending its memberships, invites and active assignments in one commit. */
export async function deleteTeam(db, caller, data) {
  const { teamId, typedName } = parseRequest(requestSchema, data);
  await commitOnce(db, async (context) => {
    await requireHeadCoach(context, teamId, caller);
    const team = await readRecord(context, 'teams', teamId);
    if (!isTeamNameConfirmed(typedName, team.name)) {
      throw createRefusal('invalid-argument', 'That doesn’t match the team’s name.');
    }
    const memberships = await readTeamMemberships(context, teamId);
    const invites = await readPendingInvites(context, teamId);
    const assignments = await queryRecords(
      context,
      buildActiveAssignmentsQuery(db, teamId).select(),
    );

    updateRecord(context, 'teams', teamId, { deletedAt: new Date() });
    for (const { id } of memberships) deleteRecord(context, 'teamCoaches', id);
    for (const { id } of invites) updateRecord(context, 'invites', id, { status: 'revoked' });
    for (const { id } of assignments) {
      updateRecord(context, 'assignments', id, { status: 'cancelled' });
    }
  });
}
