import { buildAssignmentContent } from 'arcbook-functions/domain/assignmentContent.js';
import { toPlainFields } from 'arcbook-functions/domain/records.js';
import {
  getActiveStatus,
  getOutcome,
  getTargetProgress,
} from 'arcbook-functions/domain/statuses.js';
import { buildPendingTarget } from 'arcbook-functions/domain/targets.js';
import { buildPastEditWrites } from './writes.js';

/** A target keeps the state that it had when its player left the roster. */
function buildTarget(season, assignment, player) {
  const { id: playerId, displayName, removedAt } = player;
  const endTime = removedAt ?? season.now;
  const target = {
    ...buildPendingTarget(assignment, { playerId, displayName, removedAt: null }),
    sets: season.getSets(assignment, player).filter((set) => set.recordedAt <= endTime),
  };
  const progress = getTargetProgress(assignment, target, endTime);
  const isExcused = removedAt !== null && getOutcome(progress) === null;
  return { ...target, ...progress, isExcused };
}

function buildSeriesAssignments(season, series, seriesNumber) {
  const { coach, createdAt, workout, drill, players, dueTimes } = series;
  const content = buildAssignmentContent({
    workout,
    drills: workout?.drills ?? [drill],
    playerIds: players.map((player) => player.id),
  });
  const occurrences = dueTimes.map((dueAt, index) => ({
    assignmentId: `${season.teamId}-${seriesNumber}-${index + 1}`,
    dueAt,
  }));
  const edit = { type: 'createAssignments', coach, createdAt, payload: { content, occurrences } };

  return buildPastEditWrites(season, edit).map(({ id, data }) => {
    const assignment = { ...toPlainFields(data), id, hasTargets: true };
    const targets = players.map((player) => buildTarget(season, assignment, player));
    const isClosed = targets.every((target) => target.isExcused || getOutcome(target));
    const status = isClosed ? 'closed' : getActiveStatus(assignment.dueAt, season.now);
    return { series, assignment: { ...assignment, status }, targets };
  });
}

/** Returns [{series, assignment, targets}], with each status as of `season.now`. */
export function buildAssignments(season) {
  return season.schedule.flatMap((series, index) =>
    buildSeriesAssignments(season, series, index + 1),
  );
}
