import {
  expectAccessible,
  expectAccessibleDialog,
  expectAccessibleScreen,
} from '../support/accessibility.js';
import { getDeviceTime } from '../support/days.js';
import { getButton, getRadio, getRow } from '../support/locators.js';
import { createAssignedWorkout, createThreeDrillWorkout } from '../support/scenarios.js';
import { openTeamScreen } from '../support/session.js';
import { test } from '../support/test.js';

test('the Library and its editors pass axe', async ({ page, team }) => {
  await createThreeDrillWorkout(team);
  await openTeamScreen(page, team, 'library?segment=drills');
  await expectAccessible(page, '3 drills');
  await expectAccessibleScreen(getRow(page, 'Floaters'), 'Edit drill');

  await getRadio(page, 'Workouts').tap();
  await getRow(page, 'Morning shooting').tap();
  await expectAccessible(page, 'Edit workout');
  await expectAccessibleDialog(getButton(page, 'Add drills'), 'Add drills');
  await expectAccessibleDialog(getButton(page, 'Move or remove Floaters'), 'Floaters');
});

test('Schedule, Assignment Detail and Assign pass axe', async ({ page, team }) => {
  await createAssignedWorkout(team, { dueAt: getDeviceTime().set({ hour: 18 }).toMillis() });
  await openTeamScreen(page, team, 'schedule');
  await expectAccessible(page, getDeviceTime().toFormat('EEE, MMM d'));
  await expectAccessibleScreen(getRow(page, 'Morning shooting'), 'Players');

  await getButton(page, 'Assign').tap();
  await getRadio(page, 'Choose players').tap();
  await expectAccessible(page, 'Assign');
  for (const label of ['Workout or drill', 'Due date', 'Due time']) {
    await expectAccessibleDialog(getRow(page, label), label);
  }
});
