import { omitMalformedDrills } from 'arcbook-functions/domain/assignmentContent.js';
import { addDays, getDayRange, getWeekStartDay } from 'arcbook-functions/domain/days.js';
import { isDocumentId } from 'arcbook-functions/domain/ids.js';
import { compareNames } from 'arcbook-functions/domain/names.js';
import { ACTIVE_ASSIGNMENT_STATUSES } from 'arcbook-functions/domain/statuses.js';
import { buildPendingTarget } from 'arcbook-functions/domain/targets.js';
import { useLiveRecords } from '../../hooks/useLiveRecords.js';
import { useTeam } from '../../hooks/useTeam.js';
import { useRoster } from '../roster/services.js';

/** Returns {status, assignments, week} for the Monday-to-Sunday week of `day`, earliest first. */
export function useWeekAssignments(day) {
  const { teamId } = useTeam();
  const monday = getWeekStartDay(day);
  const week = getDayRange(monday, addDays(monday, 6));
  const range = { field: 'dueAt', start: week.start, end: week.end };
  const { status, records } = useLiveRecords({ collection: 'assignments', teamId, range });
  return { status, week, assignments: [...records].sort((a, b) => a.dueAt - b.dueAt) };
}

export function useActiveAssignments() {
  const { teamId } = useTeam();
  const oneOf = { status: ACTIVE_ASSIGNMENT_STATUSES };
  return useLiveRecords({ collection: 'assignments', teamId, oneOf }).records;
}

function useTargets(assignmentId, assignment) {
  const { teamId } = useTeam();
  const roster = useRoster();
  const storedTargets = useLiveRecords({
    collection: 'assignmentTargets',
    teamId,
    equals: { assignmentId },
  });
  if (!assignment || assignment.hasTargets) return storedTargets;

  // Until the server has created the targets, every player's is pending.
  const assignedEntries = roster.entries.filter((entry) =>
    assignment.playerIds.includes(entry.playerId),
  );
  return {
    status: roster.status,
    records: assignedEntries.map((entry) => buildPendingTarget(assignment, entry)),
  };
}

/** Returns {status, assignment, targetsStatus, targets}, with the targets ordered by name. */
export function useAssignment(assignmentId) {
  const { teamId } = useTeam();
  const spec = { collection: 'assignments', teamId, id: assignmentId };
  // The id comes from a URL, so it can be malformed.
  const { status, records } = useLiveRecords(spec, { isLocalOnly: !isDocumentId(assignmentId) });
  const [assignment] = records.map(omitMalformedDrills);
  const targets = useTargets(assignmentId, assignment);

  return {
    status,
    assignment,
    targetsStatus: targets.status,
    targets: [...targets.records].sort((a, b) => compareNames(a.playerName, b.playerName)),
  };
}

/** Creates one assignment of `content` (see buildAssignmentContent) for each of `dueTimes`. */
export function createAssignments(sync, { teamId, content, dueTimes }) {
  const occurrences = dueTimes.map((dueAt) => ({ assignmentId: sync.createId(), dueAt }));
  return sync.submitEdit({
    type: 'createAssignments',
    teamId,
    payload: { content, occurrences },
    label: { action: 'Assign', name: content.name },
    isOwner: true,
  });
}

export function cancelAssignment(sync, { id, teamId, name }) {
  const label = { action: 'Cancel assignment', name };
  return sync.submitEdit({
    type: 'cancelAssignment',
    teamId,
    payload: { assignmentId: id },
    label,
  });
}
