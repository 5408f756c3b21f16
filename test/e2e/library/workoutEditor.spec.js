import { getButton, getField, getNumberedDrills, getText } from '../support/locators.js';
import { createThreeDrillWorkout } from '../support/scenarios.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('a drill moves without a drag', async ({ page, team }) => {
  const { workout } = await createThreeDrillWorkout(team);
  await openTeamScreen(page, team, `workout/${workout.id}`);

  await getButton(page, 'Move or remove Floaters').tap();
  await getButton(page, 'Move up').tap();
  await expect(getText(page, 'Position 2 of 3')).toBeVisible();
  await getButton(page, 'Close').tap();

  await expect(getNumberedDrills(page)).toHaveText([
    '1. Elbow jumpers',
    '2. Floaters',
    '3. Corner threes',
  ]);
});

test('a workout without drills is not saved', async ({ page, team }) => {
  await openTeamScreen(page, team, 'workout');

  await getField(page, 'Name').fill('Warm-up');
  await getButton(page, 'Save').tap();

  await expect(page.getByRole('alert')).toHaveText('Add at least one drill.');
});
