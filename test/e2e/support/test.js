import { test as baseTest, expect } from '@playwright/test';
import { createTeam } from '../../support/fixtures/teams.js';
import { DEVICE_TIME_ZONE } from './days.js';
import { trackFirestoreChannels } from './firestoreChannels.js';
import { guardContext } from './guards.js';

export { expect };

export const test = baseTest.extend({
  timezoneId: DEVICE_TIME_ZONE,

  /** A RegExp for the console errors that a test causes on purpose. */
  expectedConsoleError: [null, { option: true }],

  /** Returns a page that shares no storage or network state with any other. */
  openDevice: async ({ browser, expectedConsoleError }, provide) => {
    const failures = [];
    const devices = [];
    await provide(async () => {
      const context = await browser.newContext();
      devices.push({ context, closeChannels: trackFirestoreChannels(context) });
      await guardContext(context, { expectedConsoleError, failures });
      return context.newPage();
    });

    for (const { context, closeChannels } of devices) {
      await context.close();
      await closeChannels();
    }
    expect(failures).toEqual([]);
  },

  page: async ({ openDevice }, provide) => provide(await openDevice()),
  secondPage: async ({ openDevice }, provide) => provide(await openDevice()),

  teamName: ['Varsity', { option: true }],

  /** An empty team with a head coach of its own. */
  team: async ({ teamName }, provide) => provide(await createTeam({ name: teamName })),
});
