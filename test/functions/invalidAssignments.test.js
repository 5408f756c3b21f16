import {
  applyHeadEdit,
  createScenario,
  db,
  getRefusal,
  services,
  submitResult,
} from './scenario.js';
import { createTargets } from '../../functions/assignments/createTargets.js';
import { DAY_MS } from '../../functions/domain/days.js';
import { runStatusJob } from '../../functions/jobs/statusJob.js';
import { findRecords, getRecord } from '../support/fixtures/records.js';
import { createDrill, DRILL_FIELDS } from '../support/fixtures/teams.js';

const DRILL_COPY = { drillId: 'drill', ...DRILL_FIELDS };
const CLEARED_ASSIGNMENT = {
  status: 'cancelled',
  cancelReason: expect.any(String),
  drills: [],
  playerIds: [],
};

let scenario;
beforeEach(async () => {
  scenario = await createScenario();
});

/** The rules let a coach store any items in `drills` and `playerIds`. Returns the new id. */
async function storeAssignment(overrides) {
  const { id, hasTargets, dueAt, ...fields } = scenario.assignment;
  return (
    await db.collection('assignments').add({ ...fields, dueAt: new Date(dueAt), ...overrides })
  ).id;
}

test.each([
  ['a null drill', { drills: [null] }],
  ['a map as a drill’s name', { drills: [{ ...DRILL_COPY, name: {} }] }],
  ['a drill with 0 target attempts', { drills: [{ ...DRILL_COPY, targetAttempts: 0 }] }],
  ['a path as a player id', { playerIds: ['a/b'] }],
  ['a number as a player id', { playerIds: [7] }],
  ['a player who is not on the roster', { playerIds: ['unknown-player'] }],
])('the trigger cancels and clears an assignment with %s', async (_, overrides) => {
  const assignmentId = await storeAssignment(overrides);

  await createTargets(db, assignmentId);

  expect(await getRecord('assignments', assignmentId)).toMatchObject(CLEARED_ASSIGNMENT);
  expect(await findRecords('assignmentTargets', { assignmentId })).toEqual([]);
  expect(await findRecords('feedEvents', { assignmentId })).toEqual([]);
});

test('the trigger clears a malformed assignment that was cancelled before it ran', async () => {
  const assignmentId = await storeAssignment({ drills: [null] });
  await applyHeadEdit(scenario.team, 'cancelAssignment', { assignmentId });

  await createTargets(db, assignmentId);

  expect(await getRecord('assignments', assignmentId)).toMatchObject(CLEARED_ASSIGNMENT);
});

test('the trigger creates no targets for a valid assignment that was cancelled before it ran', async () => {
  const assignmentId = await storeAssignment({ status: 'cancelled' });

  await createTargets(db, assignmentId);

  expect(await getRecord('assignments', assignmentId)).toMatchObject({
    status: 'cancelled',
    drills: scenario.assignment.drills,
  });
  expect(await findRecords('assignmentTargets', { assignmentId })).toEqual([]);
});

test('a retry of the trigger keeps the original reason', async () => {
  const assignmentId = await storeAssignment({ playerIds: ['unknown-player'] });

  await createTargets(db, assignmentId);
  await createTargets(db, assignmentId);

  const { cancelReason } = await getRecord('assignments', assignmentId);
  expect(cancelReason).toBe('One of its players is not on this team.');
});

test('the trigger drops padding that could fill the document and fail later updates', async () => {
  const padding = ' '.repeat(500_000);
  const assignmentId = await storeAssignment({
    drills: [{ ...DRILL_COPY, notes: padding, padding }],
  });

  await createTargets(db, assignmentId);

  const assignment = await getRecord('assignments', assignmentId);
  expect(JSON.stringify(assignment).length).toBeLessThan(1000);
  expect(assignment.drills).toEqual([DRILL_COPY]);
});

test('a result for an unchecked malformed assignment is rejected', async () => {
  const assignmentId = await storeAssignment({ drills: [null] });
  const verdict = await submitResult(scenario.assignment, scenario.player, { assignmentId });
  expect(verdict).toBe('rejected: cancelled-assignment');
});

test('the status job clears an unchecked malformed assignment', async () => {
  const assignmentId = await storeAssignment({
    drills: [null],
    dueAt: new Date(Date.now() - 2 * DAY_MS),
  });
  await runStatusJob(services);
  expect(await getRecord('assignments', assignmentId)).toMatchObject(CLEARED_ASSIGNMENT);
});

test('an unchecked malformed assignment does not fail a drill’s deletion', async () => {
  await storeAssignment({ drills: [null] });
  const { id: drillId } = await createDrill(scenario.team);
  expect(await getRefusal(applyHeadEdit(scenario.team, 'deleteDrill', { drillId }))).toBeNull();
});
