import { findLatestMailedLink } from '../../../dev/emulators/mailedLinks.js';
import { createCoach, createUniqueEmail } from '../../support/fixtures/accounts.js';
import { inviteEmail } from '../../support/fixtures/invites.js';
import { findRecords, getRecord } from '../../support/fixtures/records.js';
import { submitInvite } from '../support/actions.js';
import { getButton, getRow, getText } from '../support/locators.js';
import { BAD_REQUEST_ERROR } from '../support/network.js';
import { openApp, openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('an invited coach verifies their email and accepts', async ({
  page,
  secondPage,
  request,
  team,
}) => {
  const invitee = await createCoach({ displayName: 'Luis Ortega', isEmailVerified: false });
  await openTeamScreen(page, team, 'settings');
  await submitInvite(page, invitee.email.toUpperCase());
  await expect(getText(page, /^Join Varsity on Arcbook/)).toContainText(invitee.email);

  await openApp(secondPage, invitee);
  await getButton(secondPage, 'Send verification email').tap();
  await expect(getText(secondPage, /^Open the link we sent/)).toBeVisible();
  await request.get((await findLatestMailedLink(invitee.email)).oobLink);
  await getButton(secondPage, 'I’ve verified').tap();
  await getButton(secondPage, 'Accept').tap();

  await expect(getRow(secondPage, 'Varsity Assistant')).toBeVisible();
  await expect(getButton(page, 'Revoke Luis Ortega')).toBeVisible();
});

test('a declined invite disappears and grants no access', async ({ page, team }) => {
  const invitee = await createCoach();
  await inviteEmail(team, invitee.email);
  await openApp(page, invitee);

  await getButton(page, 'Decline').tap();

  await expect(getText(page, 'Varsity')).toBeHidden();
  expect(await findRecords('teamCoaches', { coachId: invitee.id })).toEqual([]);
});

test('the head coach revokes a pending invite', async ({ page, team }) => {
  const email = createUniqueEmail();
  const { inviteId } = await inviteEmail(team, email);
  await openTeamScreen(page, team, 'settings');

  await getButton(page, `Revoke invite for ${email}`).tap();

  await expect(getText(page, email)).toBeHidden();
  expect(await getRecord('invites', inviteId)).toMatchObject({ status: 'revoked' });
});

test.describe('an invite to a coach on the team', () => {
  test.use({ expectedConsoleError: BAD_REQUEST_ERROR });

  test('is refused inline', async ({ page, team }) => {
    await openTeamScreen(page, team, 'settings');

    await submitInvite(page, team.head.email);

    await expect(page.getByRole('alert')).toHaveText('That coach is already on this team.');
  });
});
