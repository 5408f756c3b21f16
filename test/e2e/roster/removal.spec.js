import { getRecord } from '../../support/fixtures/records.js';
import { addRosterPlayer, applyEditAs, createDrill } from '../../support/fixtures/teams.js';
import { getDateDaysAgo } from '../support/days.js';
import { dragTouch, getPoint } from '../support/gestures.js';
import {
  getButton,
  getDialog,
  getFieldGoalFigure,
  getHeading,
  getRow,
  getText,
} from '../support/locators.js';
import { completeDrill } from '../support/scenarios.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

async function confirmRemoval(page, team) {
  await getButton(getDialog(page, 'Remove Maya Chen?'), 'Remove player').tap();
  await expect.poll(() => getRecord('teams', team.id)).toMatchObject({ playerCount: 0 });
}

test('a swipe removes a player after confirmation', async ({ page, team }) => {
  await addRosterPlayer(team);
  await openTeamScreen(page, team, 'roster');

  const row = getRow(page, 'Maya Chen');
  await dragTouch(page, await getPoint(row, 0.8), await getPoint(row, 0.3));
  await getButton(page, 'Remove Maya Chen').tap();
  await confirmRemoval(page, team);

  await expect(getHeading(page, '0 players')).toBeVisible();
});

test('a swipe with a mouse leaves the row open', async ({ page, team }) => {
  await addRosterPlayer(team);
  await openTeamScreen(page, team, 'roster');
  const row = getRow(page, 'Maya Chen');
  const start = await getPoint(row, 0.8);
  const end = await getPoint(row, 0.3);

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 12 });
  await page.mouse.up();
  await getButton(page, 'Remove Maya Chen').click();

  await expect(getDialog(page, 'Remove Maya Chen?')).toBeVisible();
});

test('a tap closes a swiped row', async ({ page, team }) => {
  await addRosterPlayer(team);
  await openTeamScreen(page, team, 'roster');
  const row = getRow(page, 'Maya Chen');
  const end = await getPoint(row, 0.3);
  await dragTouch(page, await getPoint(row, 0.8), end);
  await expect(getButton(page, 'Remove Maya Chen')).toBeVisible();

  await page.touchscreen.tap(end.x, end.y);

  await expect(getButton(page, 'Remove Maya Chen')).toBeHidden();
  await expect(getHeading(page, '1 player')).toBeVisible();
});

test('Edit player removes a player without a swipe', async ({ page, team }) => {
  const player = await addRosterPlayer(team);
  await openTeamScreen(page, team, `players/${player.id}`);

  await getButton(page, 'Edit player').tap();
  await getButton(page, 'Remove from roster').tap();
  await confirmRemoval(page, team);

  await expect(getText(page, 'Former player')).toBeVisible();
});

test('a former player keeps their history', async ({ page, team }) => {
  const player = await addRosterPlayer(team);
  await completeDrill(team, player, await createDrill(team), { recordedAt: getDateDaysAgo(40) });
  const payload = { playerId: player.id };
  await applyEditAs(team.head, { type: 'removePlayer', teamId: team.id, payload });
  await openTeamScreen(page, team, 'roster');

  await expect(getHeading(page, 'Former players')).toBeVisible();
  await getRow(page, 'Maya Chen').tap();

  await expect(getFieldGoalFigure(page)).toContainText('14/20');
});
