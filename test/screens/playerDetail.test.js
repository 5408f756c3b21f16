import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from './support/actions.js';
import { launchTeamScreen } from './support/app.js';
import { dragElement } from './support/gestures.js';
import { createTeamWithResults } from './support/scenarios.js';

let team;
let player;

beforeAll(async () => {
  ({ team, player } = await createTeamWithResults());
});

beforeEach(() => launchTeamScreen(team, `players/${player.id}`));

test('the headline and the zone table sum the results', async () => {
  expect(await screen.findByLabelText('FG%, 60.0 percent, 24 of 40')).toBeVisible();
  expect(await screen.findByLabelText('Shooting by zone')).toHaveTextContent(
    /Mid-range24\/4060\.0/,
  );
});

test('dragging across the chart reads out the nearest day', async () => {
  const chart = await screen.findByLabelText(/^FG% by day/);
  expect(screen.getByText('70.0 FG% · 14/20')).toBeVisible();

  await dragElement(chart, { x: 40 });

  expect(screen.getByText('50.0 FG% · 10/20')).toBeVisible();
});

test('a headline figure selects what is charted', async () => {
  await pressControl('radio', /^3PT%/);

  expect(await screen.findByText('No threes to chart')).toBeVisible();
});

test('a workout row turns its filter on', async () => {
  await pressButton(/Last completed/);

  expect(await screen.findByText('Only Elbow jumpers')).toBeVisible();
});

test('the selected day opens its Result', async () => {
  await pressButton(/^Result of Elbow jumpers/);

  expect(await screen.findByText('40 of 20 shots')).toBeVisible();
});
