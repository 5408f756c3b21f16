import { screen, waitFor } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import { createTeam } from '../support/fixtures/teams.js';
import { disconnectFirestore, launchTeamScreen } from './support/app.js';
import { changeAppState } from './support/device.js';

beforeEach(async () => {
  await launchTeamScreen(await createTeam(), 'schedule');
  await screen.findByText('Nothing due this week');
  await changeAppState('background');
});

test('returning after midnight selects the new day', async () => {
  const tomorrow = DateTime.now().plus({ days: 1 }).setLocale('en-US');

  const clock = jest.spyOn(Date, 'now').mockReturnValue(tomorrow.toMillis());
  await changeAppState('active');
  clock.mockRestore();

  const name = `${tomorrow.toFormat('EEEE, MMMM d')}, 0 assignments`;
  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('returning restores a connection that was lost in the background', async () => {
  await disconnectFirestore();

  await changeAppState('active');

  await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());
});
