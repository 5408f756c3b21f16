import { getDay } from '../../functions/domain/days.js';
import { useWeekAssignments } from '../../src/features/schedule/services.js';
import { useAssignment } from '../../src/features/schedule/useAssignment.js';
import {
  buildAssignment,
  buildResult,
  buildTarget,
  buildTargetLedgers,
} from '../domain/builders.js';
import { renderOfflineHook } from './support/offlineHooks.js';

const NOW = Date.now();
const ASSIGNMENT = buildAssignment({ teamId: 'team', dueAt: NOW, hasTargets: true });
const SETS = [buildResult(14, 20, { recordedAt: NOW })];

test('a week shows an active assignment that its own snapshot predates', async () => {
  const { result } = await renderOfflineHook(() => useWeekAssignments(getDay(NOW)), {
    getStoredRecords: ({ range }) => (range ? [] : [ASSIGNMENT]),
  });

  expect(result.current.assignments).toEqual([ASSIGNMENT]);
});

test.each([
  ['before a result', 'unavailable', { targetSets: [], ledgerSets: SETS }],
  ['before a miss', 'unavailable', { targetSets: [], ledgerSets: [] }],
  ['after the last result', 'ready', { targetSets: SETS, ledgerSets: SETS }],
])('targets saved %s are %s', async (_time, expectedStatus, { targetSets, ledgerSets }) => {
  const snapshots = {
    assignments: [ASSIGNMENT],
    assignmentTargets: [buildTarget(ASSIGNMENT, targetSets, { now: NOW })],
    ledgers: buildTargetLedgers(ASSIGNMENT, ledgerSets),
  };

  const { result } = await renderOfflineHook(() => useAssignment(ASSIGNMENT.id), {
    ledgerMonths: snapshots.ledgers.map(({ month }) => month),
    getStoredRecords: ({ collection }) => snapshots[collection],
  });

  expect(result.current.targetsStatus).toBe(expectedStatus);
});
