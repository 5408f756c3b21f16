import { db } from '../../../dev/emulators/admin.js';
import { buildRosterEvent } from '../../../functions/domain/feedEvents.js';
import { addAssistant, addRosterPlayer, createDrill } from '../../support/fixtures/teams.js';
import { getDateDaysAgo } from '../support/days.js';
import { getButton, getHeading, getRow } from '../support/locators.js';
import { completeDrill } from '../support/scenarios.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('each kind of event opens its subject', async ({ page, team }) => {
  await completeDrill(team, await addRosterPlayer(team), await createDrill(team));
  await addAssistant(team);
  await openTeamScreen(page, team, 'feed');
  const expectedHeadings = {
    'Maya Chen completed Elbow jumpers, 14/20 · 70.0%': 'Drills',
    'Dana Whitfield assigned Elbow jumpers': 'Players',
    'Maya Chen joined roster': 'By zone',
    'Luis Ortega added as assistant': 'Coaches',
  };

  for (const [eventText, heading] of Object.entries(expectedHeadings)) {
    await getRow(page, eventText).tap();
    await expect(getHeading(page, heading)).toBeVisible();
    await getButton(page, 'Back').tap();
  }
});

test('scrolling loads older pages, newest first', async ({ page, team }) => {
  const batch = db.batch();
  for (let age = 1; age <= 60; age += 1) {
    const entry = { teamId: team.id, playerId: `player-${age}`, displayName: `Player ${age}` };
    const event = {
      ...buildRosterEvent('roster_add', entry),
      createdAt: getDateDaysAgo(age),
      readBy: [],
    };
    batch.create(db.collection('feedEvents').doc(), event);
  }
  await batch.commit();
  await openTeamScreen(page, team, 'feed');
  const rows = getRow(page, 'joined roster');
  await expect(rows.first()).toContainText('Player 1 joined');
  await expect(getButton(page, 'Mark 25 as read')).toBeVisible();

  await expect
    .poll(async () => {
      await rows.last().scrollIntoViewIfNeeded();
      return rows.last().innerText();
    })
    .toContain('Player 60 joined');
});
