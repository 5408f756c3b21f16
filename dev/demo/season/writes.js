import { randomUUID } from 'node:crypto';
import { DAY_MS } from 'arcbook-functions/domain/days.js';
import { buildEditWrites, editSchema } from 'arcbook-functions/domain/edits/edit.js';

const UNREAD_PERIOD_MS = DAY_MS / 2;

export function buildSetWrite(collection, id, data) {
  return { operation: 'set', collection, id, data };
}

/** Validates an edit that `coach` made at `createdAt`, and returns its writes. */
export function buildPastEditWrites(
  season,
  { type, payload, coach = season.headCoach, createdAt = season.createdAt },
) {
  const edit = { id: randomUUID(), teamId: season.teamId, coachId: coach.id, baseEditId: null };
  return buildEditWrites(editSchema.parse({ ...edit, type, payload, createdAt }));
}

/** Every coach has read an event that is older than UNREAD_PERIOD_MS. */
export function buildFeedEventWrite(season, event, createdAt, eventId = randomUUID()) {
  const isRead = createdAt < season.now - UNREAD_PERIOD_MS;
  const readers = isRead ? [season.headCoach, ...season.assistants] : [];
  const readBy = readers.map((coach) => coach.id);
  return buildSetWrite('feedEvents', eventId, { ...event, createdAt: new Date(createdAt), readBy });
}
