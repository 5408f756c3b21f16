import { buildEditWrites } from '../domain/edits/edit.js';
import { createRefusal } from '../lib/callable.js';
import { readRecordsByKey } from '../lib/firestore.js';

function validateWrite(write, existing, teamId) {
  if (write.operation === 'create' && existing) {
    throw createRefusal('already-exists', 'This item already exists.');
  }
  if (!existing && write.operation !== 'update') return;

  const existingTeamId = write.collection === 'teams' ? existing?.id : existing?.teamId;
  if (existingTeamId !== teamId) throw createRefusal('not-found', 'This item no longer exists.');
  if (existing.archived && !write.data.archived) {
    throw createRefusal('failed-precondition', `“${existing.name}” has been deleted.`);
  }
}

function isOverwrite(write, existing) {
  const isRevision = write.operation === 'update' && write.data?.editId !== undefined;
  return isRevision && Boolean(existing.editId) && existing.editId !== write.data.baseEditId;
}

/** `overwrittenBy` maps a coach id to the last edit that replaced one of theirs without seeing it. */
function markOverwrite(write, existing) {
  const overwrittenBy = { ...existing.overwrittenBy, [existing.editedBy]: write.data.editId };
  return { ...write, data: { ...write.data, overwrittenBy } };
}

/**
 * Checks an edit's writes against the stored documents, and throws a refusal if one would touch
 * another team's or a deleted document. Returns {writes, didOverwrite}.
 */
export async function resolveWrites(context, edit) {
  const requestedWrites = buildEditWrites(edit);
  const existingRecords = await readRecordsByKey(context, requestedWrites);

  const writes = [];
  let didOverwrite = false;
  for (const [index, write] of requestedWrites.entries()) {
    const existing = existingRecords[index];
    if (write.isOptional && !existing) continue;
    validateWrite(write, existing, edit.teamId);
    if (isOverwrite(write, existing)) {
      didOverwrite = true;
      writes.push(markOverwrite(write, existing));
    } else {
      writes.push(write);
    }
  }
  return { writes, didOverwrite };
}
