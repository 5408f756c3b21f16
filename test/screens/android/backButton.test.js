import { screen } from '@testing-library/react-native';
import { createTeam } from '../../support/fixtures/teams.js';
import { fillField, pressButton } from '../support/actions.js';
import { launchTeamScreen } from '../support/app.js';
import { pressAndroidBack } from '../support/device.js';

beforeEach(async () => {
  await launchTeamScreen(await createTeam(), 'library');
  await pressButton('New workout');
});

test('Back leaves an unchanged editor', async () => {
  await pressAndroidBack();

  expect(screen.getByText('No workouts yet')).toBeVisible();
});

test('Back closes a sheet and keeps its screen', async () => {
  await pressButton('Add drills');
  const sheetTitle = screen.getByRole('heading', { name: 'Add drills' });

  await pressAndroidBack();

  expect(sheetTitle).not.toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'New workout' })).toBeVisible();
});

describe('Back in an editor with unsaved changes', () => {
  beforeEach(async () => {
    await fillField('Name', 'Warm-up');
    await pressAndroidBack();
  });

  test('keeps the typed text on Keep editing', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Warm-up');
  });

  test('leaves on Discard', async () => {
    await pressButton('Discard');

    expect(await screen.findByText('No workouts yet')).toBeVisible();
  });
});
