import {
  applyHeadEdit,
  createScenario,
  db,
  findEvents,
  getAssignmentStatus,
  getRefusal,
  storeResult,
  submitResult,
} from './scenario.js';
import { randomUUID } from 'node:crypto';
import { createTargets } from '../../functions/assignments/createTargets.js';
import { DAY_MS } from '../../functions/domain/days.js';
import { MESSAGES } from '../../functions/domain/messages.js';
import { runStatusJob } from '../../functions/jobs/statusJob.js';
import { findRecords, getRecord } from '../support/fixtures/records.js';
import { createAssignment, createTeam, DRILL_FIELDS } from '../support/fixtures/teams.js';

function getCancelRefusal({ team, assignment }) {
  return getRefusal(applyHeadEdit(team, 'cancelAssignment', { assignmentId: assignment.id }));
}

test('12 occurrences for 30 players make 360 targets and one feed event', async () => {
  const { team, assignment: content } = await createScenario({ playerCount: 30 });
  const occurrences = Array.from({ length: 12 }, (_, index) => ({
    assignmentId: randomUUID(),
    dueAt: content.dueAt + index * 7 * DAY_MS,
  }));

  await applyHeadEdit(team, 'createAssignments', { content, occurrences });
  await Promise.all(occurrences.map(({ assignmentId }) => createTargets(db, assignmentId)));

  const isInSeries = ({ assignmentId }) => assignmentId !== content.id;
  const targets = await findRecords('assignmentTargets', { teamId: team.id, status: 'pending' });
  const events = await findEvents(team, 'assignment_created');
  expect(targets.filter(isInSeries)).toHaveLength(360);
  expect(events.filter(isInSeries)).toMatchObject([{ seriesLength: 12, playerCount: 30 }]);
});

test('editing a drill leaves an existing assignment unchanged', async () => {
  const { team, assignment, drills } = await createScenario();
  const fields = { ...DRILL_FIELDS, name: 'Corner threes', zone: 'corner3' };

  await applyHeadEdit(team, 'updateDrill', { drillId: drills[0].id, fields });

  expect(await getRecord('drills', drills[0].id)).toMatchObject(fields);
  expect(await getRecord('assignments', assignment.id)).toEqual(assignment);
});

test('an assignment on version 1 still takes results for a drill that version 2 dropped', async () => {
  const { team, assignment, player, drills, workout } = await createScenario({ drillCount: 2 });
  const fields = { ...workout, drillIds: [drills[0].id] };

  await applyHeadEdit(team, 'updateWorkout', { workoutId: workout.id, fields });

  expect((await getRecord('assignments', assignment.id)).workoutVersion).toBe(1);
  expect(await submitResult(assignment, player, { drillIndex: 1 })).toBe('accepted');
});

test('another team’s workout cannot be assigned', async () => {
  const scenario = await createScenario();
  const refusal = await getRefusal(createAssignment(await createTeam(), scenario));
  expect(refusal).toBe('“Morning shooting” is no longer in the library.');
});

test('an assignment whose only result was rejected can be cancelled', async () => {
  const scenario = await createScenario();
  await submitResult(scenario.assignment, scenario.player, { made: 12, attempted: 10 });

  expect(await getCancelRefusal(scenario)).toBeNull();
  expect(await getAssignmentStatus(scenario.assignment)).toBe('cancelled');
});

test.each([
  ['an accepted', submitResult],
  ['an unprocessed', storeResult],
])('%s result blocks a cancel', async (_, addResult) => {
  const scenario = await createScenario({ drillCount: 2 });
  await addResult(scenario.assignment, scenario.player);
  expect(await getCancelRefusal(scenario)).toBe(MESSAGES.cancelAfterResults);
});

test('a cancel is refused from the moment the status job records the first miss', async () => {
  const scenario = await createScenario({ playerCount: 2, dueAt: Date.now() - 2 * DAY_MS });
  const refusals = [];
  // The job sends a push between its transactions, which is where a cancel can interleave.
  const pushGateway = { send: async () => refusals.push(await getCancelRefusal(scenario)) };

  await runStatusJob({ db, pushGateway });

  expect(refusals).toEqual(Array(2).fill('This assignment has already closed.'));
  expect(await getAssignmentStatus(scenario.assignment)).toBe('closed');
});
