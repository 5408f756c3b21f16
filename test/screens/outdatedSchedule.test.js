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
const PENDING_TARGET = buildTarget(ASSIGNMENT, [], { now: NOW });
const SETS = [buildResult(14, 20, { recordedAt: NOW })];

test('a week shows an active assignment that its own snapshot predates', async () => {
  const { result } = await renderOfflineHook(() => useWeekAssignments(getDay(NOW)), {
    getStoredRecords: ({ range }) => (range ? [] : [ASSIGNMENT]),
  });

  expect(result.current.assignments).toEqual([ASSIGNMENT]);
});

async function loadAssignment({ targets, ledgerSets }) {
  const snapshots = {
    assignments: [ASSIGNMENT],
    assignmentTargets: targets,
    ledgers: buildTargetLedgers(ASSIGNMENT, ledgerSets),
  };
  const { result } = await renderOfflineHook(() => useAssignment(ASSIGNMENT.id), {
    ledgerMonths: snapshots.ledgers.map(({ month }) => month),
    getStoredRecords: ({ collection }) => snapshots[collection],
  });
  return result.current;
}

test.each([
  ['a result', SETS],
  ['a miss', []],
])('only the target that was saved before %s is left out', async (_event, ledgerSets) => {
  const otherTarget = { ...PENDING_TARGET, playerId: 'ana' };

  const assignment = await loadAssignment({ targets: [PENDING_TARGET, otherTarget], ledgerSets });

  expect(assignment).toMatchObject({ targetsStatus: 'unavailable', targets: [otherTarget] });
});

test('a target saved after its last result is shown', async () => {
  const targets = [buildTarget(ASSIGNMENT, SETS)];

  const assignment = await loadAssignment({ targets, ledgerSets: SETS });

  expect(assignment).toMatchObject({ targetsStatus: 'ready', targets });
});

test('results are known from the ledgers when no target was saved', async () => {
  const assignment = await loadAssignment({ targets: null, ledgerSets: SETS });

  expect(assignment.hasResults).toBe(true);
});
