import { applyPendingEdits, selectPendingEdits } from '../../src/lib/sync/overlay.js';

const teamId = 'varsity';
const WORKOUTS_SPEC = { collection: 'workouts', teamId };
const WORKOUT = { id: 'workout-1', teamId, name: 'Morning', version: 1, editId: 'original' };

function buildEdit(id, type, payload) {
  return { id, type, teamId, coachId: 'dana', baseEditId: null, createdAt: 0, payload };
}

/** The edit's id is its workout name. */
function buildWorkoutEdit(type, name) {
  return buildEdit(name, type, { workoutId: WORKOUT.id, fields: { name, drillIds: ['drill-1'] } });
}

const creation = buildWorkoutEdit('createWorkout', 'Created');
const firstUpdate = buildWorkoutEdit('updateWorkout', 'First');
const secondUpdate = buildWorkoutEdit('updateWorkout', 'Second');

describe('selectPendingEdits', () => {
  test('leaves out refused edits', () => {
    const entries = [{ edit: firstUpdate, refusal: 'Deleted.' }, { edit: secondUpdate }];
    expect(selectPendingEdits(entries, 'workouts')).toEqual([secondUpdate]);
  });

  test('leaves out edits to other collections', () => {
    expect(selectPendingEdits([{ edit: firstUpdate }], 'drills')).toEqual([]);
  });
});

describe('applyPendingEdits', () => {
  test('returns the same array when nothing is pending', () => {
    const records = [WORKOUT];
    expect(applyPendingEdits(records, WORKOUTS_SPEC, [])).toBe(records);
  });

  test('applies a creation and its updates in order', () => {
    const records = applyPendingEdits([], WORKOUTS_SPEC, [creation, firstUpdate, secondUpdate]);
    expect(records).toMatchObject([{ name: 'Second', version: 3, isPending: true }]);
  });

  test('does not repeat a creation that the server has applied', () => {
    expect(applyPendingEdits([WORKOUT], WORKOUTS_SPEC, [creation])).toEqual([WORKOUT]);
  });

  test('does not repeat the version increment of an update that the server has applied', () => {
    const updatedWorkout = { ...WORKOUT, version: 2, editId: firstUpdate.id };
    const records = applyPendingEdits([updatedWorkout], WORKOUTS_SPEC, [firstUpdate, secondUpdate]);
    expect(records).toMatchObject([{ name: 'Second', version: 3 }]);
  });

  test('ignores an update to a record outside the query', () => {
    expect(applyPendingEdits([], WORKOUTS_SPEC, [firstUpdate])).toEqual([]);
  });

  test('keeps a creation out of another team’s query', () => {
    expect(applyPendingEdits([], { ...WORKOUTS_SPEC, teamId: 'junior' }, [creation])).toEqual([]);
  });

  test('keeps a creation out of another document’s query', () => {
    expect(applyPendingEdits([], { ...WORKOUTS_SPEC, id: 'workout-2' }, [creation])).toEqual([]);
  });

  test('adds only the occurrences inside the range, whose end is exclusive', () => {
    const occurrences = [99, 100, 199, 200].map((dueAt) => ({
      assignmentId: `at-${dueAt}`,
      dueAt,
    }));
    const edit = buildEdit('edit', 'createAssignments', { content: {}, occurrences });
    const range = { field: 'dueAt', start: 100, end: 200 };
    const records = applyPendingEdits([], { collection: 'assignments', teamId, range }, [edit]);
    expect(records.map(({ dueAt }) => dueAt)).toEqual([100, 199]);
  });

  test('removes a record that no longer matches the query', () => {
    const spec = { collection: 'assignments', teamId, oneOf: { status: ['open'] } };
    const edit = buildEdit('edit', 'cancelAssignment', { assignmentId: 'assignment-1' });
    const assignment = { id: 'assignment-1', teamId, status: 'open' };
    expect(applyPendingEdits([assignment], spec, [edit])).toEqual([]);
  });

  test('adds the coach to readBy once', () => {
    const edit = buildEdit('edit', 'markFeedRead', { eventIds: ['event-1'] });
    const events = [{ id: 'event-1', teamId, readBy: ['luis'] }];
    const [event] = applyPendingEdits(events, { collection: 'feedEvents', teamId }, [edit, edit]);
    expect(event.readBy).toEqual(['luis', 'dana']);
  });
});
