import * as z from 'zod/mini';
import { generatedIdField } from '../fields.js';
import { LIMITS } from '../limits.js';
import { assignmentContentSchema } from '../schemas.js';
import { getActiveStatus } from '../statuses.js';

const DUE_DATE_MESSAGE = 'Choose a due date between the years 2000 and 2099.';

export const dueAtField = z
  .int(DUE_DATE_MESSAGE)
  .check(z.gte(Date.UTC(2000, 0), DUE_DATE_MESSAGE), z.lt(Date.UTC(2100, 0), DUE_DATE_MESSAGE));

const occurrencesField = z
  .array(z.object({ assignmentId: generatedIdField, dueAt: dueAtField }))
  .check(
    z.minLength(1, 'Choose a due date.'),
    z.maxLength(LIMITS.occurrences, `Repeat up to ${LIMITS.occurrences} times.`),
  );

function buildAssignmentWrites(edit, { content, occurrences }) {
  // A series takes the id of its first assignment.
  const seriesId = occurrences.length > 1 ? occurrences[0].assignmentId : null;
  return occurrences.map(({ assignmentId, dueAt }, seriesIndex) => ({
    operation: 'create',
    collection: 'assignments',
    id: assignmentId,
    data: {
      ...content,
      teamId: edit.teamId,
      createdBy: edit.coachId,
      dueAt: new Date(dueAt),
      status: getActiveStatus(dueAt, edit.createdAt),
      seriesId,
      seriesIndex,
      seriesLength: occurrences.length,
    },
  }));
}

export const scheduleEdits = {
  createAssignments: {
    payloadSchema: z.object({ content: assignmentContentSchema, occurrences: occurrencesField }),
    buildWrites: buildAssignmentWrites,
  },
  cancelAssignment: {
    payloadSchema: z.object({ assignmentId: generatedIdField }),
    buildWrites: (edit, { assignmentId }) => [
      {
        operation: 'update',
        collection: 'assignments',
        id: assignmentId,
        data: { status: 'cancelled' },
      },
    ],
  },
};
