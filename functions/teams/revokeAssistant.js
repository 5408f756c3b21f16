import * as z from 'zod/mini';
import { idField } from '../domain/fields.js';
import { getMembershipId } from '../domain/ids.js';
import { createRefusal, parseRequest } from '../lib/callable.js';
import { deleteRecord, runInTransaction } from '../lib/firestore.js';
import { requireHeadCoach } from './memberships.js';

const requestSchema = z.object({ teamId: idField, coachId: idField });

export async function revokeAssistant(db, caller, data) {
  const { teamId, coachId } = parseRequest(requestSchema, data);
  await runInTransaction(db, async (context) => {
    await requireHeadCoach(context, teamId, caller);
    if (coachId === caller.id) {
      throw createRefusal('failed-precondition', 'The head coach can’t be removed.');
    }
    deleteRecord(context, 'teamCoaches', getMembershipId(teamId, coachId));
  });
}
