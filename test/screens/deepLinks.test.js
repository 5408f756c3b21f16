import { screen } from '@testing-library/react-native';
import { addRosterPlayer, createTeam } from '../support/fixtures/teams.js';
import { pressButton } from './support/actions.js';
import { getTeamUrl, launchTeamScreen } from './support/app.js';
import { receiveUrl } from './support/device.js';

let team;

beforeEach(async () => {
  team = await createTeam();
  await launchTeamScreen(team, 'settings');
  await screen.findByText('Coaches');
});

test('a link that launches the app puts Home beneath its screen', async () => {
  await pressButton('Back');

  expect(await screen.findByText('No activity yet')).toBeVisible();
});

test('a link that reaches the running app opens a screen of another team', async () => {
  const otherTeam = await createTeam({ name: 'Freshmen', head: team.head });
  const player = await addRosterPlayer(otherTeam);

  await receiveUrl(getTeamUrl(otherTeam, `players/${player.id}`));

  expect(await screen.findByRole('heading', { name: 'Maya Chen' })).toBeVisible();
});

test('a link to a team of another coach shows No access', async () => {
  await receiveUrl(getTeamUrl(await createTeam(), 'roster'));

  await screen.findByText('Your teams');
  expect(screen.getByText('No access')).toBeVisible();
});
