import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { formatEventHeadline, formatEventScore } from '../domain/feedEvents.js';
import { buildTeamMembershipsQuery } from '../teams/memberships.js';

/**
 * The server half of the PushGateway interface. `send` rejects when delivery fails.
 *
 * @typedef {{send: (coachId: string, title: string, body: string, refId: string) => Promise<void>}} PushGateway
 */

async function sendPush(pushGateway, coachId, event) {
  const body = event.type === 'completed' ? formatEventScore(event) : 'Not finished in time';
  try {
    await pushGateway.send(coachId, formatEventHeadline(event), body, event.refId);
    return { hasPushFailure: false };
  } catch (error) {
    logger.warn(`Push failed: coachId=${coachId} refId=${event.refId}`, error);
    return { hasPushFailure: true };
  }
}

async function updatePushFailure(membership, hasPushFailure) {
  if (hasPushFailure === Boolean(membership.get('hasPushFailure'))) return;
  try {
    await membership.ref.update({ hasPushFailure });
  } catch (error) {
    // The coach can be revoked while the push is in flight.
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
  }
}

/**
 * Sends a completed or missed `event` to each coach of its team. A failure is recorded on the
 * coach's membership, where it makes the app show the settings banner.
 */
export async function notifyCoaches({ db, pushGateway }, event) {
  if (!pushGateway) return;
  const memberships = await buildTeamMembershipsQuery(db, event.teamId).get();
  await Promise.all(
    memberships.docs.map(async (membership) => {
      const { hasPushFailure } = await sendPush(pushGateway, membership.get('coachId'), event);
      await updatePushFailure(membership, hasPushFailure);
    }),
  );
}
