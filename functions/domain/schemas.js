import * as z from 'zod/mini';
import { POSITIONS, SHOT_TYPES, ZONES } from './enums.js';
import {
  createIntegerField,
  createTextField,
  emailField,
  generatedIdField,
  idField,
  playerCodeField,
} from './fields.js';
import { LIMITS } from './limits.js';

const nameField = createTextField({
  minLength: 1,
  maxLength: LIMITS.nameLength,
  requiredMessage: 'Enter a name.',
});
const notesField = createTextField({ maxLength: LIMITS.notesLength });

export const coachSchema = z.object({ displayName: nameField });
export const inviteSchema = z.object({ email: emailField });
export const playerLookupSchema = z.object({ playerCode: playerCodeField });

export const teamSchema = z.object({
  name: createTextField({
    minLength: LIMITS.minTeamNameLength,
    maxLength: LIMITS.teamNameLength,
    requiredMessage: `Enter a name of ${LIMITS.minTeamNameLength} to ${LIMITS.teamNameLength} characters.`,
  }),
  season: createTextField({
    minLength: 1,
    maxLength: LIMITS.seasonLength,
    requiredMessage: 'Enter a season.',
  }),
});

export const rosterEntrySchema = z.object({
  jersey: createIntegerField({ min: 0, max: LIMITS.jersey, isOptional: true }),
  position: z.nullable(z.enum(POSITIONS, 'Choose a position.')),
});

const drillShape = {
  name: nameField,
  zone: z.enum(ZONES, 'Choose a zone.'),
  shotType: z.enum(SHOT_TYPES, 'Choose a shot type.'),
  targetAttempts: createIntegerField({ min: 1, max: LIMITS.targetAttempts }),
  timeLimitMin: createIntegerField({ min: 1, max: LIMITS.timeLimitMinutes, isOptional: true }),
  notes: notesField,
};

const freeThrowCheck = z.refine(
  (drill) => (drill.zone === 'freethrow') === (drill.shotType === 'freethrow'),
  { path: ['shotType'], error: 'The free throw zone and the free throw shot type go together.' },
);

export const drillSchema = z.object(drillShape).check(freeThrowCheck);

const drillCountChecks = [
  z.minLength(1, 'Add at least one drill.'),
  z.maxLength(LIMITS.drillsPerWorkout, `A workout holds up to ${LIMITS.drillsPerWorkout} drills.`),
];

export const workoutSchema = z.object({
  name: nameField,
  description: notesField,
  drillIds: z.array(generatedIdField).check(...drillCountChecks),
});

export const playerIdsField = z.array(idField).check(
  z.minLength(1, 'Choose at least one player.'),
  z.maxLength(LIMITS.playersPerTeam, `Choose up to ${LIMITS.playersPerTeam} players.`),
  z.refine((ids) => new Set(ids).size === ids.length, 'Choose each player once.'),
);

/** What an assignment copies from its workout or drill, and who it is for. */
export const assignmentContentSchema = z
  .object({
    workoutId: z.nullable(generatedIdField),
    workoutVersion: z.nullable(z.int().check(z.gte(1))),
    drillId: z.nullable(generatedIdField),
    name: nameField,
    drills: z
      .array(z.object({ drillId: generatedIdField, ...drillShape }).check(freeThrowCheck))
      .check(...drillCountChecks),
    playerIds: playerIdsField,
  })
  .check(
    z.refine(
      ({ workoutId, drillId }) => (workoutId === null) !== (drillId === null),
      'Choose a workout or a drill.',
    ),
  );
