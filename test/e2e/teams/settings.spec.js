import { getRecord } from '../../support/fixtures/records.js';
import { addAssistant } from '../../support/fixtures/teams.js';
import { getButton, getField, getHeading, getText } from '../support/locators.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('the head coach renames the team', async ({ page, team }) => {
  await openTeamScreen(page, team, 'settings');

  await getButton(page, 'Rename').tap();
  await getField(page, 'Team name').fill('Hornets');
  await getButton(page, 'Save').tap();

  await expect(getText(page, 'Hornets')).toBeVisible();
  await expect.poll(() => getRecord('teams', team.id)).toMatchObject({ name: 'Hornets' });
});

test('an assistant cannot reach the rename form by its URL', async ({ page, team }) => {
  await openTeamScreen(page, team, 'settings/rename', await addAssistant(team));

  await expect(getHeading(page, 'Activity')).toBeVisible();
  await expect(getField(page, 'Team name')).toBeHidden();
});

test('deleting the team requires its name', async ({ page, team }) => {
  await openTeamScreen(page, team, 'settings');
  await getButton(page, 'Delete team').tap();

  await getField(page, 'Type the team’s name').fill('Vars');
  await expect(getButton(page, 'Delete for good')).toBeDisabled();
  await getField(page, 'Type the team’s name').fill('Varsity');
  await getButton(page, 'Delete for good').tap();

  await expect(getText(page, 'Team deleted')).toBeVisible();
  await expect(getHeading(page, 'Create your first team')).toBeVisible();
});
