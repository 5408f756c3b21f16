import { getMembershipId } from '../domain/ids.js';
import { LIMITS } from '../domain/limits.js';
import { MESSAGES } from '../domain/messages.js';
import { createRefusal } from '../lib/callable.js';
import { queryRecords, readRecord } from '../lib/firestore.js';

export async function requireMembership(context, teamId, caller) {
  const membership = await readRecord(context, 'teamCoaches', getMembershipId(teamId, caller.id));
  if (!membership) throw createRefusal('permission-denied', MESSAGES.noAccess);
  return membership;
}

export async function requireHeadCoach(context, teamId, caller) {
  const membership = await requireMembership(context, teamId, caller);
  if (membership.role !== 'head') {
    throw createRefusal('permission-denied', 'Only the head coach can do that.');
  }
  return membership;
}

export async function requireTeamCapacity(context, caller) {
  const query = context.db.collection('teamCoaches').where('coachId', '==', caller.id);
  if ((await queryRecords(context, query)).length >= LIMITS.teamsPerCoach) {
    throw createRefusal('failed-precondition', MESSAGES.teamLimit);
  }
}

export function buildTeamMembershipsQuery(db, teamId) {
  return db.collection('teamCoaches').where('teamId', '==', teamId);
}

export function readTeamMemberships(context, teamId) {
  return queryRecords(context, buildTeamMembershipsQuery(context.db, teamId));
}

/** Returns the fields that a membership copies, since coaches cannot read each other's profile. */
export async function readMemberProfile(context, caller) {
  const coach = await readRecord(context, 'coaches', caller.id);
  return { email: caller.email, displayName: coach?.displayName ?? caller.email };
}
