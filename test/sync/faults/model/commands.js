import { getAssignmentStatus, hasOutcome, isOverdue, listTargets } from './assignments.js';

/** A command is one coach action, {type, id, ...}. Each save gives its item a unique name. */

export function createModelState(playerIds) {
  return {
    items: {},
    assignments: {},
    players: Object.fromEntries(playerIds.map((id) => [id, { id, isRemoved: false }])),
    rosterEvents: playerIds.map((id) => `roster_add ${id}`),
  };
}

function listUnfinishedTargets(state, playerId) {
  return listTargets(state).filter(
    ({ assignment, target }) =>
      target.playerId === playerId && !assignment.isCancelled && !hasOutcome(assignment, target),
  );
}

const EFFECTS = {
  saveItem({ items }, { id, kind, fields }) {
    const version = kind === 'workout' ? (items[id]?.version ?? 0) + 1 : undefined;
    items[id] = { id, kind, ...fields, version, archived: false };
  },
  deleteItem({ items }, { id }) {
    items[id].archived = true;
  },
  assignItem({ assignments, players }, { id, playerIds, content }) {
    const targets = playerIds.map((playerId) => ({
      playerId,
      sets: [],
      isExcused: players[playerId].isRemoved,
    }));
    assignments[id] = { id, ...content, targets, isCancelled: false };
  },
  cancelAssignment({ assignments }, { id }) {
    assignments[id].isCancelled = true;
  },
  removePlayer(state, { id }) {
    if (state.players[id].isRemoved) return;
    state.players[id].isRemoved = true;
    state.rosterEvents.push(`roster_remove ${id}`);
    for (const { target } of listUnfinishedTargets(state, id)) target.isExcused = true;
  },
  returnPlayer(state, { id }) {
    state.players[id].isRemoved = false;
    state.rosterEvents.push(`roster_add ${id}`);
    for (const { assignment, target } of listUnfinishedTargets(state, id)) {
      if (!isOverdue(assignment)) target.isExcused = false;
    }
  },
};

function isItemInUse({ items, assignments }, { id }) {
  const isInWorkout = (item) => !item.archived && item.drillIds?.includes(id);
  const isInAssignment = (assignment) =>
    ['scheduled', 'open'].includes(getAssignmentStatus(assignment)) &&
    (assignment.itemId === id || assignment.drills.some(({ drillId }) => drillId === id));
  return Object.values(items).some(isInWorkout) || Object.values(assignments).some(isInAssignment);
}

const REFUSAL_CONDITIONS = {
  saveItem: ({ items }, { id }) => items[id]?.archived,
  deleteItem: isItemInUse,
  assignItem: ({ items }, { content }) => items[content.itemId].archived,
  cancelAssignment: ({ assignments }, { id }) =>
    getAssignmentStatus(assignments[id]) === 'closed' ||
    assignments[id].targets.some(({ sets }) => sets.length > 0),
};

/** Applies `command` unchecked, as an offline device shows it. */
export function applyCommand(state, command) {
  EFFECTS[command.type](state, command);
}

/** Applies `command` as the server should, and returns 'applied', 'overwrote' or 'refused'. */
export function commitCommand(state, command) {
  if (REFUSAL_CONDITIONS[command.type]?.(state, command)) return 'refused';
  const isOverwrite = command.baseName && command.baseName !== state.items[command.id].name;
  applyCommand(state, command);
  return isOverwrite ? 'overwrote' : 'applied';
}
