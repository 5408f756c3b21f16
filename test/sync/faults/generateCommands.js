import { randomUUID } from 'node:crypto';
import { DAY_MS } from './model/assignments.js';

/**
 * Each generator takes {random, view, name, queuedCommands}, where `view` is the model state that
 * the coach sees and `name` is unused so far. It returns a command, or null if none is possible.
 */

const ZONES = ['paint', 'midrange', 'corner3', 'top3', 'freethrow'];

function listItems(view, kind) {
  return Object.values(view.items).filter(
    (item) => !item.archived && (!kind || item.kind === kind),
  );
}

function buildSave(kind, original, fields) {
  return {
    type: 'saveItem',
    id: original?.id ?? randomUUID(),
    kind,
    fields,
    baseName: original?.name,
  };
}

function pickSubject(type, random, candidates) {
  return candidates.length > 0 ? { type, id: random.pickOne(candidates).id } : null;
}

export function generateDrillSave({ random, name }, original) {
  return buildSave('drill', original, { name, zone: random.pickOne(ZONES) });
}

export function generateWorkoutSave({ random, view, name }, original) {
  const drills = listItems(view, 'drill');
  if (drills.length === 0) return null;
  const drillIds = Array.from(
    { length: random.pickInteger(1, 3) },
    () => random.pickOne(drills).id,
  );
  return buildSave('workout', original, { name, drillIds });
}

/** Updates the oldest drill or workout, so that the two coaches often edit the same one. */
export function generateUpdate(context) {
  const [original] = listItems(context.view, context.random.pickOne(['drill', 'workout']));
  if (!original) return null;
  return (original.kind === 'drill' ? generateDrillSave : generateWorkoutSave)(context, original);
}

export function generateAssignment({ random, view }, dueInDays = random.pickOne([2, 10])) {
  const items = listItems(view);
  const players = Object.values(view.players).filter(({ isRemoved }) => !isRemoved);
  if (items.length === 0 || players.length === 0) return null;

  const item = random.pickOne(items);
  const drills = (item.drillIds ?? [item.id]).map((drillId) => {
    const { name, zone } = view.items[drillId];
    return { drillId, name, zone };
  });
  const dueAt = Date.now() + dueInDays * DAY_MS;
  return {
    type: 'assignItem',
    id: randomUUID(),
    playerIds: random.pickSome(players).map(({ id }) => id),
    content: {
      itemId: item.id,
      name: item.name,
      workoutVersion: item.version ?? null,
      drills,
      dueAt,
    },
  };
}

// A deletion or cancellation queued behind an assignment races that assignment's trigger. Both
// outcomes are valid and the model cannot predict one, so neither command is generated then.

export function generateDeletion({ random, view, queuedCommands }) {
  if (queuedCommands.some(({ type }) => type === 'assignItem')) return null;
  return pickSubject('deleteItem', random, listItems(view));
}

export function generateCancellation({ random, view, queuedCommands }) {
  const assignments = Object.values(view.assignments).filter(
    ({ id, isCancelled }) => !isCancelled && !queuedCommands.some((command) => command.id === id),
  );
  return pickSubject('cancelAssignment', random, assignments);
}

export function generateRemoval({ random, view }) {
  const players = Object.values(view.players).filter(({ isRemoved }) => !isRemoved);
  return pickSubject('removePlayer', random, players);
}

export function generateReturn({ random, view }) {
  const players = Object.values(view.players).filter(({ isRemoved }) => isRemoved);
  return pickSubject('returnPlayer', random, players);
}
