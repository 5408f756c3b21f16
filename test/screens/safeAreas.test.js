import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createTeam } from '../support/fixtures/teams.js';
import { pressButton } from './support/actions.js';
import { launchTeamScreen } from './support/app.js';
import { SAFE_AREA_INSETS } from './support/device.js';

const PADDING_PROPERTIES = { top: 'paddingTop', bottom: 'paddingBottom' };

/** Sums the padding of the host views between `element` and the edge of its window. */
function sumAncestorPadding(element, edge) {
  let padding = 0;
  for (let view = element.parent; view && view.type !== 'Modal'; view = view.parent) {
    if (typeof view.type !== 'string') continue;
    padding += StyleSheet.flatten(view.props.style)?.[PADDING_PROPERTIES[edge]] ?? 0;
  }
  return padding;
}

async function expectSingleInset(label, edge) {
  const padding = sumAncestorPadding(await screen.findByLabelText(label), edge);
  expect(padding).toBeGreaterThanOrEqual(SAFE_AREA_INSETS[edge]);
  expect(padding).toBeLessThan(2 * SAFE_AREA_INSETS[edge]);
}

test('Home insets its header and tab bar', async () => {
  await launchTeamScreen(await createTeam(), 'feed');

  await expectSingleInset('Team settings', 'top');
  await expectSingleInset('Roster', 'bottom');
});

test('an editor insets its header and footer', async () => {
  await launchTeamScreen(await createTeam(), 'drill');

  await expectSingleInset('Save', 'bottom');
  await expectSingleInset('Back', 'top');
});

test('a sheet insets its header and footer', async () => {
  await launchTeamScreen(await createTeam(), 'feed');

  await pressButton(/switch team$/);

  await expectSingleInset('Close', 'top');
  await expectSingleInset('All teams and invites', 'bottom');
});
