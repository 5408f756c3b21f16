import { DAY_MS } from '../../functions/domain/days.js';
import { getDrillResults } from '../../functions/domain/drillResults.js';
import {
  getActiveStatus,
  getTargetProgress,
  isFinishedLate,
  isInvitePending,
} from '../../functions/domain/statuses.js';
import { buildAssignment, buildResult, buildTarget, DUE_AT } from './builders.js';

const DEADLINE = DUE_AT + DAY_MS;
const assignment = buildAssignment({ drillIds: ['a', 'b'] });
const buildSet = (drillId, recordedAt = DUE_AT) => buildResult(2, 2, { drillId, recordedAt });

test.each([
  ['no results', 'pending', { sets: [] }, DEADLINE - 1],
  ['two sets of one drill', 'in_progress', { sets: [buildSet('a'), buildSet('a', 1)] }, DUE_AT],
  ['a short set for each drill', 'completed', { sets: [buildSet('a'), buildSet('b')] }, DUE_AT],
  ['0/0 as its last drill', 'completed', { sets: [buildSet('b'), buildResult(0, 0)] }, DUE_AT],
  ['a drill left at the deadline', 'missed', { sets: [buildSet('a')] }, DEADLINE],
  [
    'timely sets that synced after it was missed',
    'completed',
    { status: 'missed', sets: [buildSet('a'), buildSet('b', DEADLINE)] },
    DEADLINE + DAY_MS,
  ],
  ['a removed player past the deadline', 'pending', { sets: [], isExcused: true }, DEADLINE],
])('a target with %s is %s', (_, expectedStatus, target, now) => {
  expect(getTargetProgress(assignment, target, now).status).toBe(expectedStatus);
});

test('a target finished after the deadline is missed and finished late', () => {
  const target = buildTarget(assignment, [buildSet('b', DEADLINE + 1), buildSet('a')]);
  expect(target).toMatchObject({ status: 'missed', finishedAt: DEADLINE + 1 });
  expect(isFinishedLate(target)).toBe(true);
});

test('an extra set after the deadline does not undo a completion', () => {
  const target = buildTarget(assignment, [
    buildSet('b', DEADLINE + 1),
    buildSet('a'),
    buildSet('b'),
  ]);
  expect(target).toMatchObject({ status: 'completed', finishedAt: DUE_AT });
});

describe('a drill listed twice', () => {
  const repeated = buildAssignment({ drillIds: ['a', 'a'] });

  test('needs two results', () => {
    const getStatus = (sets) => buildTarget(repeated, sets, { now: DUE_AT }).status;
    expect(getStatus([buildSet('a')])).toBe('in_progress');
    expect(getStatus([buildSet('a'), buildSet('a', DUE_AT + 1)])).toBe('completed');
  });

  test('takes its earliest set first and the extra sets last', () => {
    const sets = [3, 1, 2].map((made) => buildResult(made, 10, { recordedAt: DUE_AT + made }));
    expect(getDrillResults(repeated.drills, sets)).toMatchObject([
      { made: 1, attempted: 10 },
      { made: 5, attempted: 20 },
    ]);
  });
});

test('an assignment opens 7 days before it is due', () => {
  expect(getActiveStatus(DUE_AT, DUE_AT - 7 * DAY_MS - 1)).toBe('scheduled');
  expect(getActiveStatus(DUE_AT, DUE_AT - 7 * DAY_MS)).toBe('open');
});

test('an invite stops being pending at its expiry, before any job has run', () => {
  const invite = { status: 'pending', expiresAt: DUE_AT };
  expect(isInvitePending(invite, DUE_AT - 1)).toBe(true);
  expect(isInvitePending(invite, DUE_AT)).toBe(false);
});
