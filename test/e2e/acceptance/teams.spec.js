import { createCoach, createPlayer } from '../../support/fixtures/accounts.js';
import { findRecords } from '../../support/fixtures/records.js';
import { addAssistant, addRosterPlayer } from '../../support/fixtures/teams.js';
import { submitNewTeam, submitPlayerCode } from '../support/actions.js';
import {
  getButton,
  getField,
  getHeading,
  getRadio,
  getRow,
  getTab,
  getText,
} from '../support/locators.js';
import { openApp, openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('acceptance 1: a new coach creates a first team and lands on an empty Feed', async ({
  page,
}) => {
  await openApp(page, await createCoach());
  await expect(getHeading(page, 'Create your first team')).toBeVisible();

  await submitNewTeam(page, 'Varsity');

  await expect(getHeading(page, 'No activity yet')).toBeVisible();
  await expect(getButton(page, 'Varsity, switch team')).toBeVisible();
});

test('acceptance 2: an added player shows on the Roster and in the Feed', async ({
  page,
  team,
}) => {
  const player = await createPlayer();
  await openTeamScreen(page, team, 'roster');

  await getButton(page, 'Add player').tap();
  await submitPlayerCode(page, player.playerCode);
  await getButton(page, 'Add to roster').tap();

  await expect(getHeading(page, '1 player')).toBeVisible();
  await expect(getRow(page, 'Maya Chen')).toContainText('—');
  await getTab(page, /^Feed/).tap();
  await expect(getRow(page, 'Maya Chen joined roster')).toBeVisible();
});

test('acceptance 8: an assistant cannot delete or invite, but edits the roster', async ({
  page,
  team,
}) => {
  const player = await addRosterPlayer(team);
  await openTeamScreen(page, team, 'roster', await addAssistant(team));

  await getButton(page, 'Team settings').tap();
  await expect(getText(page, 'Luis Ortega')).toBeVisible();
  await expect(getButton(page, /Delete|Invite|Rename|Revoke/)).toHaveCount(0);

  await getButton(page, 'Back').tap();
  await getRow(page, 'Maya Chen').tap();
  await getButton(page, 'Edit player').tap();
  await getField(page, 'Jersey number').fill('23');
  await getRadio(page, 'Guard').tap();
  await getButton(page, 'Save').tap();

  await expect(getText(page, '#23 · Guard')).toBeVisible();
  await expect
    .poll(() => findRecords('rosterEntries', { playerId: player.id }))
    .toMatchObject([{ jersey: 23, position: 'G' }]);
});
