import { getTargetId } from './ids.js';
import { formatPercent, isSmallSample, sumShots } from './shooting.js';

/** Each event copies the names that its row shows, so the Feed needs no further reads. */

export function buildOutcomeEvent(assignment, target) {
  return {
    teamId: assignment.teamId,
    type: target.status,
    refId: getTargetId(assignment.id, target.playerId),
    assignmentId: assignment.id,
    assignmentName: assignment.name,
    playerId: target.playerId,
    playerName: target.playerName,
    ...sumShots(target.sets),
  };
}

export function buildAssignmentEvent(assignment, coachName) {
  return {
    teamId: assignment.teamId,
    type: 'assignment_created',
    refId: assignment.id,
    assignmentId: assignment.id,
    assignmentName: assignment.name,
    playerCount: assignment.playerIds.length,
    seriesLength: assignment.seriesLength,
    coachName,
  };
}

/** `type` is 'roster_add' or 'roster_remove'. */
export function buildRosterEvent(type, { teamId, playerId, displayName }) {
  return { teamId, type, refId: playerId, playerId, playerName: displayName };
}

export function buildAssistantEvent({ teamId, coachId, displayName }) {
  return { teamId, type: 'assistant_added', refId: coachId, coachName: displayName };
}

const HEADLINE_FORMATTERS = {
  completed: (event) => `${event.playerName} completed ${event.assignmentName}`,
  missed: (event) => `${event.playerName} missed ${event.assignmentName}`,
  roster_add: (event) => `${event.playerName} joined roster`,
  roster_remove: (event) => `${event.playerName} left roster`,
  assistant_added: (event) => `${event.coachName} added as assistant`,
  assignment_created: (event) => `${event.coachName} assigned ${event.assignmentName}`,
};

export function formatEventHeadline(event) {
  return HEADLINE_FORMATTERS[event.type](event);
}

export function formatEventScore({ made, attempted }) {
  if (attempted === 0) return 'No shots taken';
  const score = `${made}/${attempted} · ${formatPercent(made, attempted)}%`;
  return isSmallSample({ attempted }) ? `${score} · few shots` : score;
}
