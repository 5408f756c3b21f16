import { pickDate } from '../support/actions.js';
import { getDateDaysAgo, getDeviceTime } from '../support/days.js';
import { getFieldGoalFigure, getRadio } from '../support/locators.js';
import { createPlayerWithResults } from '../support/scenarios.js';
import { openTeamScreen } from '../support/session.js';
import { expect, test } from '../support/test.js';

test('each time frame counts its own days', async ({ page, team }) => {
  const player = await createPlayerWithResults(team, [
    { made: 14, recordedAt: getDateDaysAgo(6) },
    { made: 10, recordedAt: getDateDaysAgo(7) },
    { made: 3, recordedAt: getDateDaysAgo(30) },
  ]);
  await openTeamScreen(page, team, `players/${player.id}`);
  await expect(getFieldGoalFigure(page)).toHaveAccessibleName(/60\.0 percent, 24 of 40/);

  await getRadio(page, '7 days').tap();
  await expect(getFieldGoalFigure(page)).toHaveAccessibleName(/70\.0 percent, 14 of 20, up 20\.0/);

  await getRadio(page, 'Season').tap();
  await expect(getFieldGoalFigure(page)).toHaveAccessibleName(/45\.0 percent, 27 of 60$/);
});

test('a reversed custom range is refused inline', async ({ page, team }) => {
  const player = await createPlayerWithResults(team, [{ made: 14 }]);
  await openTeamScreen(page, team, `players/${player.id}?frame=7d`);
  await getRadio(page, 'Custom').tap();

  await pickDate(page, 'To', getDeviceTime(-7));

  await expect(page.getByRole('alert')).toHaveText(/^The start is after the end/);
  await expect(getFieldGoalFigure(page)).toContainText('14/20');
});

test('an open frame rolls over at midnight', async ({ page, team }) => {
  const player = await createPlayerWithResults(team, [
    { made: 14 },
    { made: 4, recordedAt: getDateDaysAgo(7) },
  ]);
  await page.clock.install({ time: getDeviceTime(-1).set({ hour: 23, minute: 50 }).toJSDate() });
  await openTeamScreen(page, team, `players/${player.id}?frame=7d`);
  await expect(getFieldGoalFigure(page)).toHaveAccessibleName(/20\.0 percent, 4 of 20/);

  await page.clock.fastForward('10:00');

  await expect(getFieldGoalFigure(page)).toHaveAccessibleName(/70\.0 percent, 14 of 20/);
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a custom range covers the picked local day', async ({ page, team }) => {
      const day = getDeviceTime(-3).setZone(timezoneId).startOf('day');
      const player = await createPlayerWithResults(team, [
        { made: 1, recordedAt: day.minus({ minutes: 30 }).toJSDate() },
        { made: 2, recordedAt: day.toJSDate() },
        { made: 4, recordedAt: day.set({ hour: 23, minute: 30 }).toJSDate() },
        { made: 8, recordedAt: day.plus({ days: 1 }).toJSDate() },
      ]);
      await openTeamScreen(page, team, `players/${player.id}`);

      await getRadio(page, 'Custom').tap();
      await pickDate(page, 'From', day);
      await pickDate(page, 'To', day);

      await expect(getFieldGoalFigure(page)).toHaveAccessibleName(/15\.0 percent, 6 of 40/);
    });
  });
}
