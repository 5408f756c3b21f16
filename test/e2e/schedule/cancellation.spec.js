import { getRecord } from '../../support/fixtures/records.js';
import { recordResult } from '../../support/fixtures/results.js';
import { getButton, getRow } from '../support/locators.js';
import { createAssignedWorkout } from '../support/scenarios.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('an assignment without results is cancelled', async ({ page, team }) => {
  const { assignment } = await createAssignedWorkout(team);
  await openTeamScreen(page, team, `assignments/${assignment.id}`);

  await getButton(page, 'Cancel assignment').tap();
  await getButton(page, 'Yes, cancel it').tap();

  await expect(getRow(page, 'Maya Chen')).toContainText('Cancelled');
  await expect
    .poll(() => getRecord('assignments', assignment.id))
    .toMatchObject({ status: 'cancelled' });
});

test('the first result removes the Cancel button', async ({ page, team }) => {
  const { assignment, player } = await createAssignedWorkout(team);
  await openTeamScreen(page, team, `assignments/${assignment.id}`);
  await expect(getButton(page, 'Cancel assignment')).toBeVisible();

  await recordResult(assignment, player);

  await expect(getRow(page, 'Maya Chen')).toContainText('In progress');
  await expect(getButton(page, 'Cancel assignment')).toBeHidden();
});
