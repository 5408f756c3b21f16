import { screen } from '@testing-library/react-native';
import { createDrill, createTeam, createWorkout } from '../support/fixtures/teams.js';
import { fillField, pressButton, pressControl } from './support/actions.js';
import { launchTeamScreen } from './support/app.js';
import { expectTeamRecord } from './support/records.js';

let team;

beforeEach(async () => {
  team = await createTeam();
});

test('Drill Editor saves a new drill', async () => {
  await launchTeamScreen(team, 'library');

  await pressControl('radio', 'Drills');
  await pressButton('New drill');
  await fillField('Name', 'Corner threes');
  await pressControl('radio', 'Corner 3');
  await pressButton('Save');

  await expectTeamRecord(team, 'drills', { name: 'Corner threes', zone: 'corner3' });
});

test('Workout Editor saves a new workout from the picked drills', async () => {
  await createDrill(team);
  await launchTeamScreen(team, 'library');

  await pressButton('New workout');
  await fillField('Name', 'Warm-up');
  await pressButton('Add drills');
  await pressButton('Add Elbow jumpers');
  await pressButton('Done');
  await pressButton('Save');

  expect(await screen.findByText('1 drill · 20 shots · v1')).toBeVisible();
});

test('moving a drill saves the order as a new version', async () => {
  const layups = await createDrill(team, { name: 'Layups' });
  const floaters = await createDrill(team, { name: 'Floaters' });
  const workout = await createWorkout(team, { drills: [layups, floaters] });
  await launchTeamScreen(team, `workout/${workout.id}`);

  await pressButton('Move or remove Floaters');
  await pressButton('Move up');
  await pressButton('Close');
  await pressButton('Save');

  await expectTeamRecord(team, 'workouts', { drillIds: [floaters.id, layups.id], version: 2 });
});
