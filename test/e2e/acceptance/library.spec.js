import { findRecords, getRecord } from '../../support/fixtures/records.js';
import { dragTouch, getPoint } from '../support/gestures.js';
import {
  getButton,
  getField,
  getHeading,
  getNumberedDrills,
  getRow,
  getText,
} from '../support/locators.js';
import { createAssignedWorkout, createThreeDrillWorkout } from '../support/scenarios.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('acceptance 3: a drill with 0 target attempts is blocked with a range error', async ({
  page,
  team,
}) => {
  await openTeamScreen(page, team, 'drill');

  await getField(page, 'Name').fill('Form shooting');
  await getField(page, 'Target attempts').fill('0');
  await getButton(page, 'Save').tap();

  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 500.');
  await expect(getHeading(page, 'New drill')).toBeVisible();
  expect(await findRecords('drills', { teamId: team.id })).toEqual([]);
});

test('acceptance 4: a dragged order survives a restart and raises the version', async ({
  page,
  team,
}) => {
  const expectedOrder = ['1. Floaters', '2. Elbow jumpers', '3. Corner threes'];
  const { workout } = await createThreeDrillWorkout(team);
  await openTeamScreen(page, team, 'library');
  await getRow(page, 'Morning shooting').tap();

  const handles = page.getByTestId('drag-handle');
  await dragTouch(page, await getPoint(handles.nth(2)), await getPoint(handles.first()));
  await expect(getNumberedDrills(page)).toHaveText(expectedOrder);
  await getButton(page, 'Save').tap();
  await expect.poll(() => getRecord('workouts', workout.id)).toMatchObject({ version: 2 });

  await page.reload();
  await getRow(page, 'Morning shooting 3 drills · 60 shots · v2').tap();
  await expect(getNumberedDrills(page)).toHaveText(expectedOrder);
});

test('acceptance 11: an assignment keeps the workout version it was made with', async ({
  page,
  team,
}) => {
  const { workout } = await createAssignedWorkout(team);
  await openTeamScreen(page, team, `workout/${workout.id}`);

  await getButton(page, 'Move or remove Floaters').tap();
  await getButton(page, 'Remove from workout').tap();
  await getButton(page, 'Save').tap();
  await expect
    .poll(() => getRecord('workouts', workout.id))
    .toMatchObject({ version: 2, drillIds: workout.drillIds.slice(0, 2) });

  await getRow(page, 'assigned Morning shooting').tap();
  await expect(getText(page, 'Workout version 1')).toBeVisible();
  await expect(getNumberedDrills(page)).toHaveText([
    '1. Elbow jumpers',
    '2. Corner threes',
    '3. Floaters',
  ]);
});
