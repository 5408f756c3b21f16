import { screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import { addRosterPlayer, createDrill, createTeam } from '../support/fixtures/teams.js';
import { pressButton, pressControl } from './support/actions.js';
import { launchTeamScreen } from './support/app.js';
import { expectTeamRecord } from './support/records.js';
import { createAssignedTeam } from './support/scenarios.js';

test('Assign schedules a drill at the picked date and time', async () => {
  const team = await createTeam();
  await addRosterPlayer(team);
  await createDrill(team);
  const expectedDue = DateTime.now().plus({ months: 1 }).set({ day: 15, hour: 19 }).startOf('hour');
  await launchTeamScreen(team, `schedule?day=${expectedDue.startOf('month').toISODate()}`);

  await pressButton('Assign');
  await pressButton(/^Workout or drill/);
  await pressButton(/Elbow jumpers/);
  await pressButton(/^Due date/);
  await pressButton('15');
  await pressButton(/^Due time/);
  await pressControl('radio', '7');
  await pressButton('Done');
  await pressButton('Assign');

  expect(await screen.findByText('7:00 PM · 1 player')).toBeVisible();
  await expectTeamRecord(team, 'assignments', { dueAt: expectedDue.toMillis() });
});

describe('Assignment Detail', () => {
  let team;

  beforeEach(async () => {
    const scenario = await createAssignedTeam();
    team = scenario.team;
    await launchTeamScreen(team, `assignments/${scenario.assignment.id}`);
  });

  test('leads through a Result to Player Detail', async () => {
    await pressButton(/Maya Chen/);
    await pressButton('Player stats');

    expect(await screen.findByText('No field goals to chart')).toBeVisible();
  });

  test('cancels the assignment', async () => {
    await pressButton('Cancel assignment');
    await pressButton('Yes, cancel it');

    await expectTeamRecord(team, 'assignments', { status: 'cancelled' });
  });
});
