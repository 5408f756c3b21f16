import { screen } from '@testing-library/react-native';
import { createPlayer } from '../support/fixtures/accounts.js';
import { addRosterPlayer, createTeam } from '../support/fixtures/teams.js';
import { fillField, pressButton, pressControl } from './support/actions.js';
import { launchTeamScreen } from './support/app.js';
import { swipeRowLeft } from './support/gestures.js';

test('adding a player by code lists them without a percentage', async () => {
  const { playerCode } = await createPlayer();
  await launchTeamScreen(await createTeam(), 'roster');

  await pressButton('Add player');
  await fillField('Player code', playerCode);
  await pressButton('Find player');
  await pressButton('Add to roster');

  expect(await screen.findByLabelText('Maya Chen, 7-day FG% no shots')).toBeVisible();
});

describe('with a player on the roster', () => {
  beforeEach(async () => {
    const team = await createTeam();
    await addRosterPlayer(team);
    await launchTeamScreen(team, 'roster');
  });

  test('editing the player shows the new jersey and position', async () => {
    await pressButton(/^Maya Chen/);
    await pressButton('Edit player');
    await fillField('Jersey number', '0');
    await pressControl('radio', 'Guard');
    await pressButton('Save');

    expect(await screen.findByText('#0 · Guard')).toBeVisible();
  });

  test('swiping left and confirming moves the player to former players', async () => {
    await swipeRowLeft(await screen.findByText('Maya Chen'));
    await pressButton('Remove Maya Chen');
    await pressButton('Remove player');

    expect(await screen.findByText('Former players')).toBeVisible();
  });
});
