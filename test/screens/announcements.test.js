import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from './support/actions.js';
import { disconnectFirestore, launchTeamScreen } from './support/app.js';
import { createTeamWithResults } from './support/scenarios.js';

function expectAnnouncements(messages) {
  const { mock } = AccessibilityInfo.announceForAccessibility;
  return waitFor(() => expect(mock.calls.flat()).toEqual(messages));
}

beforeEach(async () => {
  const { team, player } = await createTeamWithResults();
  await launchTeamScreen(team, `players/${player.id}`);
  await screen.findByText('By zone');
  AccessibilityInfo.announceForAccessibility.mockClear();
});

test('going offline is announced once', async () => {
  await disconnectFirestore();

  await expectAnnouncements(['Offline. Showing what’s saved on this device.']);
});

test('another day of the chart is announced', async () => {
  await pressButton('Previous day');

  await expectAnnouncements([expect.stringContaining('50.0 FG% · 10/20')]);
});
