import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { createTargets } from './assignments/createTargets.js';
import { applyEdit } from './edits/applyEdit.js';
import { runStatusJob } from './jobs/statusJob.js';
import { processShotResult } from './results/processShotResult.js';
import { addPlayer } from './roster/addPlayer.js';
import { defineCallable } from './lib/callable.js';
import { deleteTeam } from './teams/deleteTeam.js';
import { acceptInvite, createInvite, declineInvite, revokeInvite } from './teams/invites.js';
import { revokeAssistant } from './teams/revokeAssistant.js';

/**
 * Returns the Cloud Functions. An entry point exports them as the group `arcbook`, which deploys
 * them as `arcbook-<name>`.
 *
 * @param {{createPushGateway?: (db) => import('./push/notifyCoaches.js').PushGateway}} options
 */
export function defineFunctions({ createPushGateway }) {
  const db = getFirestore(initializeApp());
  const services = { db, pushGateway: createPushGateway?.(db) };

  return {
    onShotResultCreated: onDocumentCreated(
      { document: 'shotResults/{resultId}', retry: true },
      // The player app chooses the id, and event.params garbles percent signs and non-ASCII text.
      (event) => processShotResult(services, event.data.id),
    ),
    onAssignmentCreated: onDocumentCreated(
      { document: 'assignments/{assignmentId}', retry: true },
      (event) => createTargets(db, event.params.assignmentId),
    ),
    runStatusJob: onSchedule({ schedule: 'every 15 minutes', timeoutSeconds: 540 }, () =>
      runStatusJob(services),
    ),
    applyEdit: defineCallable(db, applyEdit),
    addPlayer: defineCallable(db, addPlayer),
    createInvite: defineCallable(db, createInvite),
    revokeInvite: defineCallable(db, revokeInvite),
    acceptInvite: defineCallable(db, acceptInvite),
    declineInvite: defineCallable(db, declineInvite),
    revokeAssistant: defineCallable(db, revokeAssistant),
    deleteTeam: defineCallable(db, deleteTeam),
  };
}
