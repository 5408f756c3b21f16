import * as z from 'zod/mini';
import { generatedIdField } from '../fields.js';
import { getWorkoutItemId } from '../ids.js';
import { LIMITS } from '../limits.js';
import { drillSchema, workoutSchema } from '../schemas.js';
import { buildRevision, getRevisionFields } from './writes.js';

const drillPayload = z.object({ drillId: generatedIdField, fields: drillSchema });
const workoutPayload = z.object({ workoutId: generatedIdField, fields: workoutSchema });

function buildCreation(edit, collection, id, fields) {
  const ownership = { teamId: edit.teamId, ownerId: edit.coachId };
  const data = { ...fields, ...ownership, archived: false, ...getRevisionFields(edit) };
  return { operation: 'create', collection, id, data };
}

function buildArchival(collection, id) {
  return { operation: 'update', collection, id, data: { archived: true } };
}

/** Writes the first `positionCount` positions, deleting those that `drillIds` does not fill. */
function buildItemWrites({ teamId, payload: { workoutId, fields } }, positionCount) {
  return Array.from({ length: positionCount }, (_, position) => {
    const document = { collection: 'workoutItems', id: getWorkoutItemId(workoutId, position) };
    const drillId = fields.drillIds[position];
    if (!drillId) return { operation: 'delete', ...document };
    return { operation: 'set', ...document, data: { teamId, workoutId, drillId, position } };
  });
}

export const libraryEdits = {
  createDrill: {
    payloadSchema: drillPayload,
    buildWrites: (edit, { drillId, fields }) => [buildCreation(edit, 'drills', drillId, fields)],
  },
  updateDrill: {
    payloadSchema: drillPayload,
    buildWrites: (edit, { drillId, fields }) => [buildRevision(edit, 'drills', drillId, fields)],
  },
  deleteDrill: {
    payloadSchema: z.object({ drillId: generatedIdField }),
    buildWrites: (edit, { drillId }) => [buildArchival('drills', drillId)],
  },
  createWorkout: {
    payloadSchema: workoutPayload,
    buildWrites: (edit, { workoutId, fields }) => [
      buildCreation(edit, 'workouts', workoutId, { ...fields, version: 1 }),
      ...buildItemWrites(edit, fields.drillIds.length),
    ],
  },
  updateWorkout: {
    payloadSchema: workoutPayload,
    // Every position is written, so no item of a longer concurrent save survives.
    buildWrites: (edit, { workoutId, fields }) => [
      { ...buildRevision(edit, 'workouts', workoutId, fields), increments: { version: 1 } },
      ...buildItemWrites(edit, LIMITS.drillsPerWorkout),
    ],
  },
  deleteWorkout: {
    payloadSchema: z.object({ workoutId: generatedIdField }),
    buildWrites: (edit, { workoutId }) => [buildArchival('workouts', workoutId)],
  },
};
