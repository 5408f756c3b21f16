import { db } from '../../../dev/emulators/admin.js';
import { createCoach } from '../../support/fixtures/accounts.js';
import { inviteEmail } from '../../support/fixtures/invites.js';
import { addAssistant } from '../../support/fixtures/teams.js';
import {
  expectAccessible,
  expectAccessibleDialog,
  expectAccessibleScreen,
} from '../support/accessibility.js';
import { getButton, getField } from '../support/locators.js';
import { openApp, openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('the signed-out screens pass axe', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').tap();
  await expect(page.getByRole('alert')).toHaveCount(2);

  await expectAccessible(page, 'Arcbook');
  await expectAccessibleScreen(getButton(page, 'Forgot password?'), 'Reset your password');
  await expectAccessibleScreen(getButton(page, 'Email me a link'), 'Sign in with a link');
  await expectAccessibleScreen(getButton(page, 'Create an account'), 'Arcbook');

  await page.goto('/?mode=signIn&oobCode=unused&apiKey=unused');
  await expectAccessible(page, 'Finish signing in');
});

test('the screens of a new coach pass axe', async ({ page, team }) => {
  const coach = await createCoach();
  await db.doc(`coaches/${coach.id}`).delete();
  await inviteEmail(team, coach.email);
  await openApp(page, coach);
  await expectAccessible(page, 'Welcome, coach');

  await getField(page, 'Your name').fill('Sam Reyes');
  await getButton(page, 'Continue').tap();
  await expect(getButton(page, 'Accept')).toBeVisible();
  await expectAccessible(page, 'Create your first team');
  await expectAccessibleScreen(getButton(page, 'New team'), 'New team');
});

test('Feed and Team Settings pass axe', async ({ page, team }) => {
  await addAssistant(team);
  await inviteEmail(team);
  await openTeamScreen(page, team, 'feed');
  await expectAccessible(page, 'Activity');
  await expectAccessibleDialog(getButton(page, 'Varsity, switch team'), 'Switch team');

  await getButton(page, 'Team settings').tap();
  await expectAccessible(page, 'Team settings');
  await expectAccessibleScreen(getButton(page, 'Rename'), 'Rename team');
  await expectAccessibleDialog(getButton(page, 'Delete team'), 'Delete Varsity?');
});
