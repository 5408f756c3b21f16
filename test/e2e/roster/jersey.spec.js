import { findRecords } from '../../support/fixtures/records.js';
import { addRosterPlayer } from '../../support/fixtures/teams.js';
import { getButton, getField, getRow, getTab, getText } from '../support/locators.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('jersey 0 is saved and shown as a number', async ({ page, team }) => {
  const player = await addRosterPlayer(team);
  await openTeamScreen(page, team, `players/${player.id}/edit`);

  await getField(page, 'Jersey number').fill('0');
  await getButton(page, 'Save').tap();

  await expect
    .poll(() => findRecords('rosterEntries', { playerId: player.id }))
    .toMatchObject([{ jersey: 0 }]);
  await getTab(page, 'Roster').tap();
  await getRow(page, 'Maya Chen, number 0').tap();
  await expect(getText(page, '#0')).toBeVisible();
});
