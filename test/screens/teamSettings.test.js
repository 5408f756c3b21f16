import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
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

describe('the message of a sent invite', () => {
  beforeEach(async () => {
    await fillField('Assistant’s email', createUniqueEmail());
    await pressButton('Invite');
  });

  test('goes to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

    await pressButton('Share message');

    expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/^Join Varsity/) });
  });

  test('can be selected', async () => {
    expect(await screen.findByText(/^Join Varsity/)).toHaveStyle({ userSelect: 'text' });
  });
});

test('an address typed while an invite is being sent is kept', async () => {
  await fillField('Assistant’s email', createUniqueEmail());
  await fireEventAsync.press(screen.getByRole('button', { name: 'Invite' }));

  fireEvent.changeText(screen.getByLabelText('Assistant’s email'), 'second@');
  await screen.findByRole('button', { name: 'Invite', busy: false });

  expect(screen.getByLabelText('Assistant’s email')).toHaveDisplayValue('second@');
});

test('deleting the team returns to Team Picker', async () => {
  await pressButton('Delete team');
  await fillField('Type the team’s name', 'Varsity');
  await pressButton('Delete for good');

  expect(await screen.findByText('Team deleted')).toBeVisible();
});
