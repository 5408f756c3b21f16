import * as z from 'zod/mini';
import { generatedIdField } from '../fields.js';
import { libraryEdits } from './libraryEdits.js';
import { scheduleEdits } from './scheduleEdits.js';
import { teamEdits } from './teamEdits.js';

const EDIT_TYPES = { ...libraryEdits, ...scheduleEdits, ...teamEdits };

/**
 * An edit is one change by one coach, as JSON-safe data.
 *
 * baseEditId  `editId` of the document when the coach started editing it; null for other edits
 * createdAt   epoch milliseconds
 */
export const editSchema = z.discriminatedUnion(
  'type',
  Object.entries(EDIT_TYPES).map(([type, { payloadSchema }]) =>
    z.object({
      id: generatedIdField,
      type: z.literal(type),
      teamId: generatedIdField,
      coachId: z.string(),
      baseEditId: z.nullable(generatedIdField),
      createdAt: z.int(),
      payload: payloadSchema,
    }),
  ),
);

/** Returns the writes of a parsed edit. The first write is to the edit's main document. */
export function buildEditWrites(edit) {
  return EDIT_TYPES[edit.type].buildWrites(edit, edit.payload);
}
