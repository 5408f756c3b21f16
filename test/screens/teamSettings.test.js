import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createUniqueEmail } from '../support/fixtures/accounts.js';
import { createTeam } from '../support/fixtures/teams.js';
import { fillField, pressButton } from './support/actions.js';
import { launchTeamScreen } from './support/app.js';

beforeEach(async () => {
  await launchTeamScreen(await createTeam({ name: 'Varsity' }), 'settings');
});

test('renaming the team shows the new name', async () => {
  await pressButton('Rename');
  await fillField('Team name', 'Seniors');
  await pressButton('Save');

  expect(await screen.findByText('Seniors')).toBeVisible();
});

test('an invite opens the share sheet with its message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const email = createUniqueEmail();

  await fillField('Assistant’s email', email);
  await pressButton('Invite');
  await pressButton('Share message');

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`Sign in with ${email}`) });
});

test('deleting the team returns to Team Picker', async () => {
  await pressButton('Delete team');
  await fillField('Type the team’s name', 'Varsity');
  await pressButton('Delete for good');

  expect(await screen.findByText('Team deleted')).toBeVisible();
});
