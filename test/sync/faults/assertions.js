import { getItemDrillIds } from '../support/library.js';
import { getDeviceState, listLibraryItems } from './deviceState.js';
import { getExpectedState } from './model/expectations.js';

const ITEM_FIELDS = ['name', 'zone', 'drillIds', 'version', 'archived'];

/** Maps each row's id to its `fields`, so a comparison ignores order and other fields. */
function indexRows(rows, fields) {
  const pickFields = (row) => Object.fromEntries(fields.map((field) => [field, row[field]]));
  return Object.fromEntries(rows.map((row) => [row.id, pickFields(row)]));
}

function normalizeState({ items, players, playerCount, assignments, targets, events, stats }) {
  return {
    items: indexRows(items, ITEM_FIELDS),
    players: indexRows(players, ['isRemoved']),
    playerCount,
    assignments: indexRows(assignments, ['name', 'workoutVersion', 'drills', 'dueAt', 'status']),
    targets: indexRows(targets, ['status', 'setCount']),
    events: [...events].sort(),
    stats: indexRows(stats, ['fg', 'two', 'three', 'shots', 'completion']),
  };
}

/** Retries `assertion` until it passes. After the timeout it throws the assertion's own error. */
async function waitForAssertion(device, assertion) {
  await device
    .waitForSnapshot(() => {
      try {
        assertion();
        return true;
      } catch {
        return false;
      }
    })
    .catch(assertion);
}

export function expectLibrary(device, modelState) {
  const expectedItems = indexRows(Object.values(modelState.items), ITEM_FIELDS);
  return waitForAssertion(device, () =>
    expect(indexRows(listLibraryItems(device), ITEM_FIELDS)).toEqual(expectedItems),
  );
}

export function expectTeamState(device, modelState) {
  const expectedState = normalizeState(getExpectedState(modelState));
  return waitForAssertion(device, () =>
    expect(normalizeState(getDeviceState(device))).toEqual(expectedState),
  );
}

export async function expectWorkoutItems(modelState) {
  for (const { id, kind, drillIds } of Object.values(modelState.items)) {
    if (kind === 'workout') expect(await getItemDrillIds(id)).toEqual(drillIds);
  }
}

/** A restart between a toast and the dequeue repeats the toast, so the names are deduplicated. */
export function expectNotices({ device, refusedIds, overwritingNames }) {
  const getSubjectId = ({ edit: { payload } }) =>
    payload.drillId ??
    payload.workoutId ??
    payload.assignmentId ??
    payload.occurrences?.[0].assignmentId;
  expect(device.getOutboxEntries().map(getSubjectId)).toEqual(refusedIds);

  const winningNames = device.conflicts.filter(({ didWin }) => didWin).map(({ name }) => name);
  expect([...new Set(winningNames)]).toEqual(overwritingNames);
}
