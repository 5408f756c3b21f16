import { DAY_MS } from '../../functions/domain/days.js';
import {
  getAssignmentRows,
  getPlayerStats,
  getWorkoutRows,
} from '../../functions/domain/playerStats.js';
import { getCompletion } from '../../functions/domain/sessions.js';
import { sumShots } from '../../functions/domain/shooting.js';
import { getFrameRange } from '../../functions/domain/timeFrames.js';
import { buildAssignment, buildResult, buildSessions, DUE_AT, SEASON } from './builders.js';

const WEEK = getFrameRange({ kind: '7d' }, '2027-01-12', 'UTC');
const WEEK_EARLIER = DUE_AT - 7 * DAY_MS;

const sessions = [
  ...buildSessions(buildAssignment({ workoutVersion: 2 }), [
    buildResult(14, 20),
    buildResult(8, 10, { zone: 'freethrow' }),
  ]),
  ...buildSessions(buildAssignment({ workoutVersion: 1, dueAt: WEEK_EARLIER }), [
    buildResult(5, 20, { recordedAt: WEEK_EARLIER }),
  ]),
  ...buildSessions(buildAssignment({ workoutId: null, drillId: 'a', shotType: 'offdribble' }), [
    buildResult(3, 9, { zone: 'top3', recordedAt: DUE_AT + 1 }),
  ]),
];

test('the zone table has all six zones and a total', () => {
  const empty = { made: 0, attempted: 0 };
  expect(getPlayerStats(sessions, WEEK, 'UTC').zones).toEqual({
    paint: empty,
    midrange: { made: 14, attempted: 20 },
    corner3: empty,
    wing3: empty,
    top3: { made: 3, attempted: 9 },
    freethrow: { made: 8, attempted: 10 },
    total: { made: 25, attempted: 39 },
  });
});

test('shot types split the field goals', () => {
  expect(getPlayerStats(sessions, WEEK, 'UTC').shotTypes).toEqual({
    catch: { made: 14, attempted: 20 },
    offdribble: { made: 3, attempted: 9 },
  });
});

test('a week is compared with the week before, and the season with nothing', () => {
  expect(getPlayerStats(sessions, WEEK, 'UTC').previousLine.fg).toEqual({ made: 5, attempted: 20 });
  expect(getPlayerStats(sessions, SEASON, 'UTC').previousLine).toBeNull();
});

test('versions of a workout share a row with its free throws, and a lone drill has its own', () => {
  expect(getWorkoutRows(sessions, SEASON)).toEqual([
    { sourceId: 'workout', made: 27, attempted: 50, lastCompletedAt: DUE_AT },
    { sourceId: 'a', made: 3, attempted: 9, lastCompletedAt: DUE_AT + 1 },
  ]);
});

test('the workout rows sum to the zone table’s total', () => {
  expect(sumShots(getWorkoutRows(sessions, WEEK))).toEqual(
    getPlayerStats(sessions, WEEK, 'UTC').zones.total,
  );
});

test('an unfinished workout has no last completed date', () => {
  const unfinished = buildSessions(buildAssignment({ drillIds: ['a', 'b'] }), [buildResult(1, 2)]);
  expect(getWorkoutRows(unfinished, SEASON)).toMatchObject([{ lastCompletedAt: null }]);
});

test('assignment rows are ordered by their first result', () => {
  expect(getAssignmentRows(sessions, SEASON).map((row) => row.startedAt)).toEqual([
    WEEK_EARLIER,
    DUE_AT,
    DUE_AT + 1,
  ]);
});

describe('completion', () => {
  test('three completed and one missed is 3 of 4', () => {
    const missed = buildSessions(buildAssignment(), []);
    expect(getCompletion([...sessions, ...missed], SEASON)).toEqual({ made: 3, attempted: 4 });
  });

  test('counts only targets due in the frame', () => {
    expect(getCompletion(sessions, WEEK)).toEqual({ made: 2, attempted: 2 });
  });

  test('ignores a target in progress', () => {
    const inProgress = buildSessions(
      buildAssignment({ drillIds: ['a', 'b'] }),
      [buildResult(1, 2)],
      { now: DUE_AT },
    );
    expect(getCompletion(inProgress, SEASON)).toEqual({ made: 0, attempted: 0 });
  });

  test('counts a target that spans two months once', () => {
    const twoMonths = buildSessions(buildAssignment({ dueAt: Date.UTC(2027, 1, 1) }), [
      buildResult(1, 2),
    ]);
    expect(twoMonths).toHaveLength(2);
    expect(getCompletion(twoMonths, SEASON)).toEqual({ made: 1, attempted: 1 });
  });
});
