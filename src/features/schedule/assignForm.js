import { addDays, getDay } from 'arcbook-functions/domain/days.js';
import { REPEATS } from 'arcbook-functions/domain/enums.js';
import { createIntegerField } from 'arcbook-functions/domain/fields.js';
import { LIMITS } from 'arcbook-functions/domain/limits.js';
import { getDueTimes } from 'arcbook-functions/domain/repeats.js';
import { playerIdsField } from 'arcbook-functions/domain/schemas.js';
import * as z from 'zod/mini';

const DEFAULT_TIME = '18:00';

function isInFuture({ day, time }) {
  const [dueAt] = getDueTimes({ day, time, repeat: 'none' });
  return dueAt > Date.now();
}

/** A hidden field must not fail validation. `playerIds` is null for "All players". */
function ignoreHiddenFields(values) {
  return {
    ...values,
    playerIds: values.audience === 'all' ? null : values.playerIds,
    occurrenceCount: values.repeat === 'none' ? 1 : values.occurrenceCount,
  };
}

export const assignFormSchema = z.pipe(
  z.transform(ignoreHiddenFields),
  z
    .object({
      itemId: z.string('Choose a workout or a drill.'),
      playerIds: z.nullable(playerIdsField),
      day: z.string(),
      time: z.string(),
      repeat: z.enum(REPEATS),
      occurrenceCount: createIntegerField({ min: 1, max: LIMITS.occurrences }),
    })
    .check(z.refine(isInFuture, { path: ['day'], error: 'Choose a due time that hasn’t passed.' })),
);

/** Starts on `requestedDay`, or on the first day whose default time is still ahead. */
export function getAssignFormDefaults(requestedDay) {
  const today = getDay(Date.now());
  const day = [requestedDay, today, addDays(today, 1)].find((candidate) =>
    isInFuture({ day: candidate, time: DEFAULT_TIME }),
  );
  return {
    itemId: null,
    audience: 'all',
    playerIds: [],
    day,
    time: DEFAULT_TIME,
    repeat: 'none',
    occurrenceCount: '4',
  };
}
