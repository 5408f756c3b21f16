import { readFile } from 'node:fs/promises';
import * as z from 'zod/mini';
import { CommandError } from '../CommandError.js';

// Only the shape is checked here. Values are left to the server, which gives a verdict on each row.
const valueSchema = z.union([z.string(), z.number(), z.boolean(), z.null()], {
  error: ({ input }) =>
    input === undefined ? 'is missing' : 'must be text, a number or a boolean',
});

const rowSchema = z
  .strictObject(
    {
      zone: valueSchema,
      made: valueSchema,
      attempted: valueSchema,
      recordedAt: valueSchema,
      isThree: z.optional(valueSchema),
      playerId: z.optional(valueSchema),
      assignmentId: z.optional(valueSchema),
      drillId: z.optional(valueSchema),
    },
    { error: ({ keys }) => (keys ? `unknown field "${keys[0]}"` : 'expected an object') },
  )
  .check(
    z.refine(
      (row) => Boolean(row.assignmentId) === Boolean(row.drillId),
      'expected both assignmentId and drillId, or neither',
    ),
  );

const fileSchema = z
  .array(rowSchema, 'expected a JSON array of results')
  .check(z.minLength(1, 'the array has no results'));

function formatIssue({ path: [rowIndex, field], message }) {
  if (rowIndex === undefined) return message;
  return `row ${rowIndex + 1}: ${field ? `"${field}" ${message}` : message}`;
}

async function readJson(filePath) {
  try {
    // TextDecoder drops a byte order mark, which JSON.parse would reject.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath)));
  } catch (error) {
    const reason = error.message.replace(/\s+/g, ' ');
    throw new CommandError(`Cannot read ${filePath} as UTF-8 JSON: ${reason}`);
  }
}

export async function readReplayFile(filePath) {
  const { data: rows, error } = fileSchema.safeParse(await readJson(filePath));
  if (error) throw new CommandError(`${filePath}: ${formatIssue(error.issues[0])}.`);
  return rows;
}
