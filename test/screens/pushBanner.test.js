import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTeam } from '../support/fixtures/teams.js';
import { pressButton } from './support/actions.js';
import { launchTeamScreen } from './support/app.js';
import { changeAppState } from './support/device.js';

const BANNER_TITLE = 'Notifications aren’t reaching you';

async function launchFeed(pushGateway) {
  await launchTeamScreen(await createTeam(), 'feed', { pushGateway });
  await screen.findByText('No activity yet');
}

test('with permission denied, the banner opens the system settings', async () => {
  await launchFeed({ registerDevice: async () => null });

  await pressButton('Settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the banner is removed on returning with permission granted', async () => {
  const registerDevice = jest.fn().mockResolvedValue(null);
  await launchFeed({ registerDevice });
  await screen.findByText(BANNER_TITLE);

  await changeAppState('background');
  registerDevice.mockResolvedValue('device-token');
  await changeAppState('active');

  expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
});

test('without a gateway, the Feed shows no banner', async () => {
  await launchFeed(undefined);

  expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
});
