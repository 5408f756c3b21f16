import { screen, userEvent } from '@testing-library/react-native';
import { addRosterPlayer } from '../support/fixtures/teams.js';
import { pressButton, pressControl } from './support/actions.js';
import { launchTeamScreen } from './support/app.js';
import { createTeamWithResults } from './support/scenarios.js';

let team;

function listRowNames() {
  const rows = screen.getAllByRole('button', { name: /; FG% / });
  return rows.map((row) => row.props.accessibilityLabel.split(';')[0]);
}

beforeAll(async () => {
  ({ team } = await createTeamWithResults());
  await addRosterPlayer(team, { displayName: 'Ana Silva' });
});

beforeEach(async () => {
  await launchTeamScreen(team, 'feed');
  await userEvent.press(await screen.findByLabelText('Stats'));
  await screen.findByLabelText(/^Maya Chen; FG% 60.0 percent/);
});

test('sorting by name reorders the rows', async () => {
  expect(listRowNames()).toEqual(['Maya Chen', 'Ana Silva']);

  await pressButton('Sort by name');

  expect(listRowNames()).toEqual(['Ana Silva', 'Maya Chen']);
});

test('a row opens Player Detail in the same time frame', async () => {
  await pressControl('radio', 'Season');
  await pressButton(/^Maya Chen/);

  await screen.findByText('By zone');
  expect(screen.getByRole('radio', { name: 'Season' })).toBeChecked();
});
