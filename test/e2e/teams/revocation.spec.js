import { db } from '../../../dev/emulators/admin.js';
import { revokeAssistant } from '../../../functions/teams/revokeAssistant.js';
import { inviteEmail } from '../../support/fixtures/invites.js';
import { addAssistant, addRosterPlayer } from '../../support/fixtures/teams.js';
import { getButton, getField, getHeading, getRow } from '../support/locators.js';
import { openTeamScreen } from '../support/session.js';
import { readDeviceStorage } from '../support/storage.js';
import { expect, test } from '../support/test.js';

async function expectAccessEnded(page, team) {
  await expect(page.getByRole('alert')).toContainText('No access');
  await expect(getHeading(page, 'Your teams')).toBeVisible();
  await expect
    .poll(() => readDeviceStorage(page))
    .not.toMatch(new RegExp(`${team.id}|Varsity|Maya Chen`));
}

test('a revoked assistant returns to Team Picker and keeps nothing of the team', async ({
  page,
  secondPage,
  team,
}) => {
  await addRosterPlayer(team);
  await openTeamScreen(page, team, 'roster', await addAssistant(team));
  await expect.poll(() => readDeviceStorage(page)).toContain('Maya Chen');

  await openTeamScreen(secondPage, team, 'settings');
  await getButton(secondPage, 'Revoke Luis Ortega').tap();
  await getButton(secondPage, 'Revoke access').tap();

  await expectAccessEnded(page, team);
});

test('unsaved changes do not keep a revoked assistant in the editor', async ({ page, team }) => {
  const assistant = await addAssistant(team);
  await openTeamScreen(page, team, 'library', assistant);
  await getButton(page, 'New workout').tap();
  await getField(page, 'Name').fill('Unsaved workout');

  await revokeAssistant(db, team.head, { teamId: team.id, coachId: assistant.id });

  await expectAccessEnded(page, team);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an assistant who is invited again opens the team without a reload', async ({
  page,
  team,
}) => {
  const assistant = await addAssistant(team);
  await openTeamScreen(page, team, 'feed', assistant);
  await expect(getHeading(page, 'Activity')).toBeVisible();
  await revokeAssistant(db, team.head, { teamId: team.id, coachId: assistant.id });
  await inviteEmail(team, assistant.email);

  await getButton(page, 'Accept').tap();
  await getRow(page, 'Varsity Assistant').tap();

  await expect(getRow(page, 'Luis Ortega added as assistant')).toHaveCount(2);
});
