import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { addRosterPlayer, createTeam } from '../support/fixtures/teams.js';
import { pressButton } from './support/actions.js';
import { disconnectFirestore, launchTeamScreen } from './support/app.js';
import { expectTeamRecord } from './support/records.js';

let team;

beforeEach(async () => {
  team = await createTeam();
  await addRosterPlayer(team);
  await launchTeamScreen(team, 'feed');
  await screen.findByText('Activity');
});

test('an event opens its player and is marked read', async () => {
  await pressButton(/^Maya Chen joined.*unread$/);

  expect(await screen.findByRole('heading', { name: 'Maya Chen' })).toBeVisible();
  await expectTeamRecord(team, 'feedEvents', { readBy: [team.head.id] });
});

test('pull to refresh reconnects, and shows its spinner until then', async () => {
  await disconnectFirestore();
  const refreshControl = screen.UNSAFE_getByType(RefreshControl);

  fireEvent(refreshControl, 'refresh');

  expect(refreshControl.props.refreshing).toBe(true);
  await waitFor(() => {
    expect(refreshControl.props.refreshing).toBe(false);
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  });
});
