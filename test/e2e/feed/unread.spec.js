import { findRecords } from '../../support/fixtures/records.js';
import { addAssistant, addRosterPlayer } from '../../support/fixtures/teams.js';
import { getButton, getRow, getTab } from '../support/locators.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('opening an event clears only its own dot', async ({ page, team }) => {
  await addRosterPlayer(team);
  await addRosterPlayer(team, { displayName: 'Zoe Park' });
  await openTeamScreen(page, team, 'feed');
  await expect(getRow(page, 'unread')).toHaveCount(2);

  await getRow(page, 'Maya Chen').tap();
  await getButton(page, 'Back').tap();

  await expect(getRow(page, 'unread')).toHaveText([/^Zoe Park/]);
});

test('marking all as read clears the tab’s dot for that coach only', async ({ page, team }) => {
  await addAssistant(team);
  await openTeamScreen(page, team, 'feed');
  await expect(getTab(page, 'Feed, unread')).toBeVisible();

  await getButton(page, 'Mark 1 as read').tap();

  await expect(getTab(page, 'Feed')).toBeVisible();
  await expect
    .poll(() => findRecords('feedEvents', { teamId: team.id }))
    .toMatchObject([{ readBy: [team.head.id] }]);
});
