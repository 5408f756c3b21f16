import { buildAssistantEvent, buildRosterEvent } from 'arcbook-functions/domain/feedEvents.js';
import { getMembershipId, getRosterEntryId } from 'arcbook-functions/domain/ids.js';
import { buildFeedEventWrite, buildPastEditWrites, buildSetWrite } from './writes.js';

function addFields(write, fields) {
  return { ...write, data: { ...write.data, ...fields } };
}

function buildTeamCreationWrites(season, ledgerMonths) {
  const { email, displayName } = season.headCoach;
  const playerCount = season.players.filter((player) => player.removedAt === null).length;
  const [teamWrite, membershipWrite] = buildPastEditWrites(season, {
    type: 'createTeam',
    payload: { fields: season.teamFields },
  });
  return [
    addFields(teamWrite, { playerCount, ledgerMonths }),
    addFields(membershipWrite, { email, displayName }),
  ];
}

function buildAssistantWrites(season, { id: coachId, email, displayName, addedAt }) {
  const { teamId } = season;
  const membership = {
    teamId,
    coachId,
    role: 'assistant',
    addedAt: new Date(addedAt),
    email,
    displayName,
  };
  return [
    buildSetWrite('teamCoaches', getMembershipId(teamId, coachId), membership),
    buildFeedEventWrite(season, buildAssistantEvent(membership), addedAt),
  ];
}

function buildRosterWrites(season, { id, displayName, jersey, position, addedAt, removedAt }) {
  const rosterEntry = {
    teamId: season.teamId,
    playerId: id,
    displayName,
    jersey,
    position,
    editId: null,
    addedAt: new Date(addedAt),
    removedAt: removedAt === null ? null : new Date(removedAt),
  };
  const buildEventWrite = (type, time) =>
    buildFeedEventWrite(season, buildRosterEvent(type, rosterEntry), time);

  const writes = [
    buildSetWrite('rosterEntries', getRosterEntryId(season.teamId, id), rosterEntry),
    buildEventWrite('roster_add', addedAt),
  ];
  if (removedAt !== null) writes.push(buildEventWrite('roster_remove', removedAt));
  return writes;
}

function buildDrillWrites(season, { id: drillId, owner: coach, ...fields }) {
  return buildPastEditWrites(season, { type: 'createDrill', coach, payload: { drillId, fields } });
}

function buildWorkoutWrites(season, { id: workoutId, owner: coach, version, drills, ...fields }) {
  return buildPastEditWrites(season, {
    type: version === 1 ? 'createWorkout' : 'updateWorkout',
    coach,
    payload: { workoutId, fields: { ...fields, drillIds: drills.map((drill) => drill.id) } },
  });
}

/** Returns the writes for the team, its coaches, its roster and its library. */
export function buildTeamWrites(season, ledgerMonths) {
  return [
    ...buildTeamCreationWrites(season, ledgerMonths),
    ...season.assistants.flatMap((assistant) => buildAssistantWrites(season, assistant)),
    ...season.players.flatMap((player) => buildRosterWrites(season, player)),
    ...season.drills.flatMap((drill) => buildDrillWrites(season, drill)),
    ...season.workouts.flatMap((workout) => buildWorkoutWrites(season, workout)),
  ];
}
