import { findRecords } from '../../support/fixtures/records.js';
import { getButton, getField, getHeading, getRadio } from '../support/locators.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test.beforeEach(async ({ page, team }) => {
  await openTeamScreen(page, team, 'library?segment=drills');
  await getButton(page, 'New drill').tap();
  await getField(page, 'Name').fill('Form shooting');
});

test('the free throw zone and shot type change together', async ({ page }) => {
  const zone = page.getByRole('radiogroup', { name: 'Zone' });
  const shotType = page.getByRole('radiogroup', { name: 'Shot type' });

  await getRadio(zone, 'Free throw').tap();
  await expect(getRadio(shotType, 'Free throw')).toBeChecked();

  await getRadio(shotType, 'Off the dribble').tap();
  await expect(getRadio(zone, 'Mid-range')).toBeChecked();
});

test('a double tap on Save creates one drill', async ({ page, team }) => {
  // Both presses land in one task, before the editor can close.
  await getButton(page, 'Save').evaluate((button) => {
    button.click();
    button.click();
  });

  await expect.poll(() => findRecords('drills', { teamId: team.id })).toHaveLength(1);
  await expect(getHeading(page, '1 drill')).toBeVisible();
});

const BACK_ACTIONS = {
  header: (page) => getButton(page, 'Back').tap(),
  browser: (page) => page.goBack(),
};

for (const [source, goBack] of Object.entries(BACK_ACTIONS)) {
  test(`${source} Back asks before discarding changes`, async ({ page }) => {
    await goBack(page);
    await getButton(page, 'Keep editing').tap();
    await expect(getField(page, 'Name')).toHaveValue('Form shooting');
    await expect(page).toHaveURL(/\/drill$/);

    await goBack(page);
    await getButton(page, 'Discard').tap();
    await expect(getHeading(page, 'No drills yet')).toBeVisible();
    await expect(page).toHaveURL(/\/library\?segment=drills$/);
  });
}
