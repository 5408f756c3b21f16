import { DAY_MS, isOverdue } from './model/assignments.js';

const RECENT_ASSIGNMENT_COUNT = 6;
const INVALID_FIELDS = [
  { made: 12, attempted: 10 },
  { attempted: 1001 },
  { made: -1 },
  { drillId: 'unassigned-drill' },
];

/** Timely results spread over two ledger months. Only an overdue assignment can have a late one. */
function generateRecordedAt(random, assignment) {
  const isLate = isOverdue(assignment) && random.pickOne([true, false, false]);
  if (isLate) return assignment.dueAt + DAY_MS + random.pickInteger(1, DAY_MS);
  return assignment.dueAt - random.pickInteger(10 * DAY_MS, 45 * DAY_MS);
}

/** Returns one player's results for some drills of a recent assignment, a duplicate and an invalid one. */
export function generateResults(random, modelState) {
  const assignment = random.pickOne(
    Object.values(modelState.assignments).slice(-RECENT_ASSIGNMENT_COUNT),
  );
  const { playerId } = random.pickOne(assignment.targets);
  const results = random.pickSome(assignment.drills).map(({ drillId, zone }) => {
    const attempted = random.pickInteger(0, 30);
    return {
      assignmentId: assignment.id,
      playerId,
      drillId,
      zone,
      made: random.pickInteger(0, attempted),
      attempted,
      isThree: zone.endsWith('3'),
      recordedAt: generateRecordedAt(random, assignment),
    };
  });

  const recordedAt = generateRecordedAt(random, assignment);
  const invalidResult = { ...results[0], recordedAt, ...random.pickOne(INVALID_FIELDS) };
  return random.shuffle([...results, random.pickOne(results), invalidResult]);
}
