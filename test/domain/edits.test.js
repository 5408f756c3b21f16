import {
  buildAssignmentContent,
  omitMalformedDrills,
} from '../../functions/domain/assignmentContent.js';
import { DAY_MS } from '../../functions/domain/days.js';
import { getDeletionBlocker, isTeamNameConfirmed } from '../../functions/domain/deletion.js';
import { buildEditWrites, editSchema } from '../../functions/domain/edits/edit.js';
import { DUE_AT } from './builders.js';

const DRILL = {
  id: 'a',
  name: 'Elbows',
  zone: 'midrange',
  shotType: 'catch',
  targetAttempts: 20,
  timeLimitMin: null,
  notes: '',
};
const WORKOUT = { id: 'w', name: 'Morning', description: '', version: 3, drillIds: ['a'] };
const CONTENT = buildAssignmentContent({ workout: WORKOUT, drills: [DRILL], playerIds: ['maya'] });

function parseEdit(type, payload) {
  return editSchema.safeParse({
    id: 'edit',
    type,
    teamId: 'team',
    coachId: 'coach',
    baseEditId: null,
    createdAt: DUE_AT - DAY_MS,
    payload,
  });
}

test('a series shares the id of its first assignment, and each has its own status', () => {
  const occurrences = [
    { assignmentId: 'first', dueAt: DUE_AT },
    { assignmentId: 'second', dueAt: DUE_AT + 7 * DAY_MS },
  ];
  const { data: edit } = parseEdit('createAssignments', { content: CONTENT, occurrences });

  expect(buildEditWrites(edit).map(({ data }) => data)).toMatchObject([
    { seriesId: 'first', seriesIndex: 0, status: 'open', workoutVersion: 3 },
    { seriesId: 'first', seriesIndex: 1, status: 'scheduled', workoutVersion: 3 },
  ]);
});

test.each([
  ['createDrill', (drillId) => ({ drillId, fields: DRILL })],
  ['createWorkout', (workoutId) => ({ workoutId, fields: WORKOUT })],
  [
    'createAssignments',
    (assignmentId) => ({ content: CONTENT, occurrences: [{ assignmentId, dueAt: DUE_AT }] }),
  ],
])('%s accepts only the ids that the rules accept', (type, buildPayload) => {
  const ids = ['new-1', '', 'a_b', 'a/b', 'a'.repeat(65)];
  expect(ids.filter((id) => parseEdit(type, buildPayload(id)).success)).toEqual(['new-1']);
});

describe('an assignment that the server has not checked', () => {
  test('keeps valid drills', () => {
    expect(omitMalformedDrills(CONTENT)).toBe(CONTENT);
  });

  test('loses malformed drills', () => {
    expect(omitMalformedDrills({ ...CONTENT, drills: [null] })).toEqual({ ...CONTENT, drills: [] });
  });
});

describe('deletion', () => {
  const activeAssignments = [{ ...CONTENT, status: 'open' }];

  test('of a drill names every workout that holds it', () => {
    const workouts = [WORKOUT, { ...WORKOUT, name: 'Evening' }];
    expect(getDeletionBlocker('a', { workouts, activeAssignments: [] })).toContain(
      '“Morning”, “Evening”',
    );
  });

  test.each(['a', 'w'])('of item %s is blocked by an assignment that uses it', (itemId) => {
    expect(getDeletionBlocker(itemId, { workouts: [], activeAssignments })).toContain(
      'The open assignment “Morning”',
    );
  });

  test('of an unused item is not blocked', () => {
    expect(getDeletionBlocker('unused', { workouts: [WORKOUT], activeAssignments })).toBeNull();
  });

  test('of a team accepts its name as a phone keyboard types it', () => {
    expect(isTeamNameConfirmed(' girls’  varsity ', "Girls' Varsity")).toBe(true);
    expect(isTeamNameConfirmed('Girls', "Girls' Varsity")).toBe(false);
  });
});
