import { randomUUID } from 'node:crypto';
import * as z from 'zod/mini';
import { DAY_MS } from '../domain/days.js';
import { buildAssistantEvent } from '../domain/feedEvents.js';
import { idField } from '../domain/fields.js';
import { getMembershipId } from '../domain/ids.js';
import { LIMITS } from '../domain/limits.js';
import { inviteSchema } from '../domain/schemas.js';
import { isInvitePending } from '../domain/statuses.js';
import { createRefusal, parseRequest } from '../lib/callable.js';
import { commitOnce } from '../lib/commitOnce.js';
import { addFeedEvent } from '../lib/feedEvents.js';
import {
  queryRecords,
  readRecord,
  runInTransaction,
  setRecord,
  updateRecord,
} from '../lib/firestore.js';
import {
  readMemberProfile,
  readTeamMemberships,
  requireHeadCoach,
  requireTeamCapacity,
} from './memberships.js';

const createRequestSchema = z.extend(inviteSchema, { teamId: idField });
const inviteRequestSchema = z.object({ inviteId: idField });
const UNAVAILABLE_MESSAGE = 'This invite is no longer available.';

export async function readPendingInvites(context, teamId) {
  const query = context.db
    .collection('invites')
    .where('teamId', '==', teamId)
    .where('status', '==', 'pending');
  const invites = await queryRecords(context, query);
  return invites.filter((invite) => isInvitePending(invite, Date.now()));
}

function getInviteBlocker(email, memberships, pendingInvites) {
  if (memberships.some((membership) => membership.email === email)) {
    return 'That coach is already on this team.';
  }
  if (pendingInvites.some((invite) => invite.email === email)) {
    return 'That coach already has an invite.';
  }
  const assistantCount = memberships.filter(({ role }) => role === 'assistant').length;
  if (assistantCount + pendingInvites.length >= LIMITS.assistantsPerTeam) {
    return `A team can have up to ${LIMITS.assistantsPerTeam} assistants, counting pending invites.`;
  }
  return null;
}

export async function createInvite(db, caller, data) {
  const { teamId, email } = parseRequest(createRequestSchema, data);
  const inviteId = randomUUID();
  return commitOnce(db, async (context) => {
    const headCoach = await requireHeadCoach(context, teamId, caller);
    const team = await readRecord(context, 'teams', teamId);
    const memberships = await readTeamMemberships(context, teamId);
    const blocker = getInviteBlocker(email, memberships, await readPendingInvites(context, teamId));
    if (blocker) throw createRefusal('failed-precondition', blocker);

    setRecord(context, 'invites', inviteId, {
      teamId,
      teamName: team.name,
      invitedByName: headCoach.displayName,
      email,
      status: 'pending',
      expiresAt: new Date(Date.now() + LIMITS.inviteDays * DAY_MS),
    });
    return { inviteId };
  });
}

export async function revokeInvite(db, caller, data) {
  const { inviteId } = parseRequest(inviteRequestSchema, data);
  await runInTransaction(db, async (context) => {
    const invite = await readRecord(context, 'invites', inviteId);
    if (!invite) throw createRefusal('not-found', UNAVAILABLE_MESSAGE);
    await requireHeadCoach(context, invite.teamId, caller);
    if (invite.status === 'accepted') {
      throw createRefusal('failed-precondition', 'This invite has already been accepted.');
    }
    updateRecord(context, 'invites', inviteId, { status: 'revoked' });
  });
}

async function requireOwnPendingInvite(context, inviteId, caller) {
  const invite = await readRecord(context, 'invites', inviteId);
  if (invite?.email !== caller.email) throw createRefusal('not-found', UNAVAILABLE_MESSAGE);
  if (!caller.isEmailVerified) {
    throw createRefusal('permission-denied', 'Verify your email address first.');
  }
  if (Date.now() >= invite.expiresAt) {
    throw createRefusal('failed-precondition', 'This invite has expired. Ask for a new one.');
  }
  if (invite.status !== 'pending') throw createRefusal('failed-precondition', UNAVAILABLE_MESSAGE);
  return invite;
}

export async function acceptInvite(db, caller, data) {
  const { inviteId } = parseRequest(inviteRequestSchema, data);
  return commitOnce(db, async (context) => {
    const { teamId } = await requireOwnPendingInvite(context, inviteId, caller);
    const membershipId = getMembershipId(teamId, caller.id);
    if (await readRecord(context, 'teamCoaches', membershipId)) {
      throw createRefusal('already-exists', 'You are already on this team.');
    }
    await requireTeamCapacity(context, caller);
    const profile = await readMemberProfile(context, caller);

    const membership = {
      teamId,
      coachId: caller.id,
      role: 'assistant',
      addedAt: new Date(),
      ...profile,
    };
    setRecord(context, 'teamCoaches', membershipId, membership);
    updateRecord(context, 'invites', inviteId, { status: 'accepted' });
    addFeedEvent(context, buildAssistantEvent(membership));
    return { teamId };
  });
}

export async function declineInvite(db, caller, data) {
  const { inviteId } = parseRequest(inviteRequestSchema, data);
  await commitOnce(db, async (context) => {
    await requireOwnPendingInvite(context, inviteId, caller);
    updateRecord(context, 'invites', inviteId, { status: 'revoked' });
  });
}
