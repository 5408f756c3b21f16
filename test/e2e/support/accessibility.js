import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { getHeading } from './locators.js';

/** Waits for `heading` and for loading to end, then reports serious and critical axe violations. */
export async function expectAccessible(page, heading) {
  await expect(getHeading(page, heading)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  // The app has no frames, and the default mode opens an extra page for each scan.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const severeViolations = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }));
  expect.soft(severeViolations, `axe violations under "${heading}"`).toEqual([]);
}

/** Taps `control`, scans the screen that it opens, and goes back. */
export async function expectAccessibleScreen(control, heading) {
  await control.tap();
  await expectAccessible(control.page(), heading);
  await control.page().goBack();
}

/** Taps `control`, scans the sheet or dialog that it opens, and closes it. */
export async function expectAccessibleDialog(control, heading) {
  const page = control.page();
  await control.tap();
  await expectAccessible(page, heading);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}
