import { omitMalformedDrills } from 'arcbook-functions/domain/assignmentContent.js';
import { addDays, getDayRange, getWeekStartDay, isInRange } from 'arcbook-functions/domain/days.js';
import { isDocumentId } from 'arcbook-functions/domain/ids.js';
import { ACTIVE_ASSIGNMENT_STATUSES } from 'arcbook-functions/domain/statuses.js';
import { useLiveRecords } from '../../hooks/useLiveRecords.js';
import { useTeam } from '../../hooks/useTeam.js';

/** Returns {status, assignments, week} for the Monday-to-Sunday week of `day`, earliest first. */
export function useWeekAssignments(day) {
  const { teamId } = useTeam();
  const monday = getWeekStartDay(day);
  const week = getDayRange(monday, addDays(monday, 6));
  const range = { field: 'dueAt', start: week.start, end: week.end };
  const { status, records } = useLiveRecords({ collection: 'assignments', teamId, range });
  // The active assignments are always live, so they can be newer than the week's snapshot.
  const activeRecords = useActiveAssignments().filter(({ dueAt }) => isInRange(dueAt, week));
  const recordsById = new Map([...records, ...activeRecords].map((record) => [record.id, record]));
  return { status, week, assignments: [...recordsById.values()].sort((a, b) => a.dueAt - b.dueAt) };
}

export function useActiveAssignments() {
  const { teamId } = useTeam();
  const oneOf = { status: ACTIVE_ASSIGNMENT_STATUSES };
  return useLiveRecords({ collection: 'assignments', teamId, oneOf }).records;
}

/** Returns {status, assignment}. */
export function useAssignmentRecord(assignmentId) {
  const { teamId } = useTeam();
  const spec = { collection: 'assignments', teamId, id: assignmentId };
  // The id comes from a URL, so it can be malformed.
  const { status, records } = useLiveRecords(spec, { isLocalOnly: !isDocumentId(assignmentId) });
  const [assignment] = records.map(omitMalformedDrills);
  return { status, assignment };
}

export function useTargetRecords(assignmentId) {
  const { teamId } = useTeam();
  return useLiveRecords({ collection: 'assignmentTargets', teamId, equals: { assignmentId } });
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
