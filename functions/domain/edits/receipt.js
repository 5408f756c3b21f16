import { DAY_MS } from '../days.js';

const RECEIPT_LIFETIME_MS = 90 * DAY_MS;

export const getReceiptCollection = (coachId) => `coaches/${coachId}/editReceipts`;

/**
 * A receipt is committed with its edit and can only be created, so a replayed edit applies once.
 * A Firestore TTL policy on `expiresAt` deletes it.
 */
export function buildReceiptWrite(edit, { didOverwrite, now }) {
  return {
    operation: 'create',
    collection: getReceiptCollection(edit.coachId),
    id: edit.id,
    data: { didOverwrite, expiresAt: new Date(now + RECEIPT_LIFETIME_MS) },
  };
}
