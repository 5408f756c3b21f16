import { screen } from '@testing-library/react-native';
import { db } from '../../dev/emulators/admin.js';
import { createInvite } from '../../functions/teams/invites.js';
import { createCoach } from '../support/fixtures/accounts.js';
import { createTeam } from '../support/fixtures/teams.js';
import { fillField, pressButton } from './support/actions.js';
import { launchAppAs, launchTeamScreen } from './support/app.js';

test('creating a team opens its empty Feed', async () => {
  await launchAppAs(await createCoach());

  await pressButton('New team');
  await fillField('Team name', 'Varsity');
  await pressButton('Create team');

  expect(await screen.findByText('No activity yet')).toBeVisible();
});

test('accepting an invite lists the team', async () => {
  const team = await createTeam();
  const coach = await createCoach();
  await createInvite(db, team.head, { teamId: team.id, email: coach.email });
  await launchAppAs(coach);

  await pressButton('Accept');

  expect(await screen.findByText(/^Assistant · 0 players/)).toBeVisible();
});

test('the team switcher opens another team', async () => {
  const team = await createTeam({ name: 'Varsity' });
  await createTeam({ name: 'Freshmen', head: team.head });
  await launchTeamScreen(team, 'feed');

  await pressButton('Varsity, switch team');
  await pressButton(/Freshmen/);

  expect(await screen.findByRole('button', { name: 'Freshmen, switch team' })).toBeVisible();
});
