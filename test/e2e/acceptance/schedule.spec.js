import { db } from '../../../dev/emulators/admin.js';
import { runStatusJob } from '../../../functions/jobs/statusJob.js';
import { findRecords } from '../../support/fixtures/records.js';
import { addRosterPlayer } from '../../support/fixtures/teams.js';
import { chooseAssignedItem, pickDate } from '../support/actions.js';
import { getDeviceTime } from '../support/days.js';
import { getButton, getRadio, getRow } from '../support/locators.js';
import { createAssignedWorkout, createThreeDrillWorkout } from '../support/scenarios.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('acceptance 5: a workout assigned to all players has a pending target for each', async ({
  page,
  team,
}) => {
  const tomorrow = getDeviceTime(1);
  await addRosterPlayer(team);
  await addRosterPlayer(team, { displayName: 'Zoe Park' });
  await createThreeDrillWorkout(team);
  await openTeamScreen(page, team, 'schedule');

  await getButton(page, 'Assign').tap();
  await chooseAssignedItem(page, 'Morning shooting');
  await pickDate(page, 'Due date', tomorrow);
  await getButton(page, 'Assign').tap();

  await expect(getRadio(page, `${tomorrow.toFormat('EEEE, MMMM d')}, 1 assignment`)).toBeChecked();
  await expect
    .poll(() => findRecords('assignmentTargets', { teamId: team.id }))
    .toMatchObject([{ status: 'pending' }, { status: 'pending' }]);
  await getRow(page, 'Morning shooting 6:00 PM · 2 players Open').tap();
  await expect(getRow(page, 'Maya Chen')).toContainText('Pending');
  await expect(getRow(page, 'Zoe Park')).toContainText('Pending');
});

test('acceptance 7: the status job marks a target missed 25 hours after it was due', async ({
  page,
  team,
}) => {
  const { assignment } = await createAssignedWorkout(team);
  await openTeamScreen(page, team, `assignments/${assignment.id}`);
  await expect(getRow(page, 'Maya Chen')).toContainText('Pending');

  // The job covers every team, so the assignment becomes overdue only after "Pending" was seen.
  const dueAt = getDeviceTime().minus({ hours: 25 }).toJSDate();
  await db.doc(`assignments/${assignment.id}`).update({ dueAt });
  await runStatusJob({ db });

  await expect(getRow(page, 'Maya Chen')).toContainText('Missed');
  await getButton(page, 'Back').tap();
  await expect(getRow(page, 'Maya Chen missed Morning shooting')).toBeVisible();
});
