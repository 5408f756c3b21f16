import { getRecord } from '../../support/fixtures/records.js';
import { createDrill } from '../../support/fixtures/teams.js';
import { getButton, getHeading, getRow } from '../support/locators.js';
import { createAssignedWorkout, createThreeDrillWorkout } from '../support/scenarios.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('a drill in a workout cannot be deleted, and the reason names the workout', async ({
  page,
  team,
}) => {
  const { drills } = await createThreeDrillWorkout(team);
  await openTeamScreen(page, team, `drill/${drills[0].id}`);

  await getButton(page, 'Delete drill').tap();

  await expect(page.getByRole('dialog')).toContainText('This drill is in “Morning shooting”.');
  await expect(getButton(page, 'Delete')).toBeHidden();
});

test('a workout with an open assignment cannot be deleted', async ({ page, team }) => {
  const { workout } = await createAssignedWorkout(team);
  await openTeamScreen(page, team, `workout/${workout.id}`);

  await getButton(page, 'Delete workout').tap();

  await expect(page.getByRole('dialog')).toContainText('The open assignment “Morning shooting”');
  await expect(getButton(page, 'Delete')).toBeHidden();
});

test('an unused drill is archived', async ({ page, team }) => {
  const drill = await createDrill(team);
  await openTeamScreen(page, team, 'library?segment=drills');

  await getRow(page, 'Elbow jumpers').tap();
  await getButton(page, 'Delete drill').tap();
  await getButton(page, 'Delete').tap();

  await expect(getHeading(page, 'No drills yet')).toBeVisible();
  await expect.poll(() => getRecord('drills', drill.id)).toMatchObject({ archived: true });
});
