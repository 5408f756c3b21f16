import { randomUUID } from 'node:crypto';
import { setRecord } from './firestore.js';

/** `event` holds teamId, type, refId and the names that its row shows. */
export function addFeedEvent(context, event, eventId = randomUUID()) {
  setRecord(context, 'feedEvents', eventId, { ...event, createdAt: new Date(), readBy: [] });
}
