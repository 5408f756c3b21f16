import { createHash, randomUUID } from 'node:crypto';
import { buildAssignmentContent } from 'arcbook-functions/domain/assignmentContent.js';
import { isThreePointZone } from 'arcbook-functions/domain/enums.js';
import { getTargetId } from 'arcbook-functions/domain/ids.js';
import { LIMITS } from 'arcbook-functions/domain/limits.js';
import {
  isDuplicateResult,
  parseShotResult,
  ResultRejectedError,
} from 'arcbook-functions/domain/resultValidation.js';
import { applyEdit } from 'arcbook-functions/edits/applyEdit.js';
import { ZONE_LABELS } from '../../src/lib/labels.js';
import { db } from '../emulators/admin.js';
import { getRecord, getRecords } from '../emulators/records.js';

const UNASSIGNED_IDS = { assignmentId: 'unassigned', drillId: 'unassigned' };
const EARLIEST_DUE_TIME = Date.UTC(2000, 0);

function applyHeadCoachEdit(team, type, payload) {
  const edit = { id: randomUUID(), teamId: team.id, baseEditId: null, type, payload };
  return applyEdit(db, { id: team.headCoachId }, edit);
}

async function findOrCreateDrill(team, zone) {
  const name = `Replay: ${ZONE_LABELS[zone]}`;
  const drills = await getRecords(db.collection('drills').where('teamId', '==', team.id));
  const existingDrill = drills.find((drill) => drill.name === name && !drill.archived);
  if (existingDrill) return existingDrill;

  const drillId = randomUUID();
  const shotType = zone === 'freethrow' ? 'freethrow' : 'catch';
  const fields = { name, zone, shotType, targetAttempts: 1, timeLimitMin: null, notes: '' };
  await applyHeadCoachEdit(team, 'createDrill', { drillId, fields });
  return { id: drillId, ...fields };
}

/** The assignment has one drill and is due when `result` was recorded, so `result` completes it. */
async function createAssignment(assignmentId, { team, player, result }) {
  const drill = await findOrCreateDrill(team, result.zone);
  await applyHeadCoachEdit(team, 'createAssignments', {
    content: buildAssignmentContent({ drills: [drill], playerIds: [player.id] }),
    occurrences: [{ assignmentId, dueAt: Math.max(result.recordedAt, EARLIEST_DUE_TIME) }],
  });
  return { assignmentId, drillId: drill.id };
}

function parseRow(row) {
  try {
    const fields = { isThree: isThreePointZone(row.zone), ...row, ...UNASSIGNED_IDS };
    return parseShotResult(fields, Date.now());
  } catch (error) {
    if (error instanceof ResultRejectedError) return null;
    throw error;
  }
}

function getReplayAssignmentId(...keyParts) {
  return `replay-${createHash('sha256').update(keyParts.join('/')).digest('hex').slice(0, 20)}`;
}

/**
 * Returns {assignmentId, drillId} for a row that has neither. Call it only after the previous row
 * has its verdict.
 *
 * Each zone has a sequence of assignments that fill up in order, so a repeated row reaches the one
 * that already holds it. An invalid row creates no assignment, which the player would then miss.
 */
export async function assignRow(team, player, row) {
  const result = parseRow({ ...row, playerId: player.id });
  if (!result) return UNASSIGNED_IDS;

  for (let index = 0; ; index += 1) {
    const assignmentId = getReplayAssignmentId(team.id, player.id, result.zone, index);
    const assignment = await getRecord('assignments', assignmentId);
    if (!assignment) return createAssignment(assignmentId, { team, player, result });

    const { drillId } = assignment;
    const target = await getRecord('assignmentTargets', getTargetId(assignmentId, player.id));
    const sets = target?.sets ?? [];
    if (sets.length < LIMITS.setsPerDrill || isDuplicateResult({ ...result, drillId }, sets)) {
      return { assignmentId, drillId };
    }
  }
}
