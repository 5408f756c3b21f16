import { findRecords } from '../../support/fixtures/records.js';
import { addRosterPlayer, createDrill } from '../../support/fixtures/teams.js';
import { chooseAssignedItem, pickDate } from '../support/actions.js';
import { getDeviceTime } from '../support/days.js';
import {
  getButton,
  getCheckbox,
  getField,
  getHeading,
  getRadio,
  getRow,
  getText,
} from '../support/locators.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('a weekly series goes to the chosen players at the picked time', async ({ page, team }) => {
  const firstDueTime = getDeviceTime(10).set({ hour: 7, minute: 30 }).startOf('minute');
  await addRosterPlayer(team);
  const chosenPlayer = await addRosterPlayer(team, { displayName: 'Zoe Park' });
  await createDrill(team);
  await openTeamScreen(page, team, 'assign');

  await chooseAssignedItem(page, 'Elbow jumpers');
  await pickDate(page, 'Due date', firstDueTime);
  await getRow(page, 'Due time').tap();
  for (const option of ['7', '30', 'AM']) await getRadio(page, option).tap();
  await getButton(page, 'Done').tap();
  await getRadio(page, 'Weekly').tap();
  await getField(page, 'Number of times').fill('3');
  await getRadio(page, 'Choose players').tap();
  await getCheckbox(page, 'Zoe Park').tap();
  await getButton(page, 'Assign').tap();

  await expect
    .poll(() => findRecords('assignmentTargets', { teamId: team.id }))
    .toMatchObject(Array(3).fill({ playerId: chosenPlayer.id }));
  for (const weeks of [0, 1, 2]) {
    const dayLabel = firstDueTime.plus({ weeks }).toFormat('EEEE, MMMM d');
    await expect(getRadio(page, `${dayLabel}, 1 assignment`)).toBeChecked();
    await expect(getRow(page, 'Elbow jumpers 7:30 AM · 1 player Scheduled')).toBeVisible();
    await getButton(page, 'Next week').tap();
  }
  await expect(getHeading(page, 'Nothing due this week')).toBeVisible();
});

test('a due time that has passed is refused inline', async ({ page, team }) => {
  await addRosterPlayer(team);
  await createDrill(team);
  await openTeamScreen(page, team, 'assign');

  await chooseAssignedItem(page, 'Elbow jumpers');
  await getRow(page, 'Due time').tap();
  await getRadio(page, 'AM').tap();
  await getButton(page, 'Done').tap();
  await getButton(page, 'Assign').tap();

  await expect(page.getByRole('alert')).toHaveText('Choose a due time that hasn’t passed.');
});

test('an invalid field outside the viewport scrolls into it', async ({ page, team }) => {
  await addRosterPlayer(team);
  await createDrill(team);
  await page.setViewportSize({ width: 320, height: 480 });
  await openTeamScreen(page, team, 'assign');
  await getRadio(page, 'Choose players').tap();
  await getCheckbox(page, 'Maya Chen').scrollIntoViewIfNeeded();

  await getButton(page, 'Assign').tap();
  await expect(getText(page, 'Choose a workout or a drill.')).toBeInViewport({ ratio: 1 });

  await chooseAssignedItem(page, 'Elbow jumpers');
  await getButton(page, 'Assign').tap();
  await expect(getText(page, 'Choose at least one player.')).toBeInViewport({ ratio: 1 });
});
