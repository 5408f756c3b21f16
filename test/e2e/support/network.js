import { expect } from '@playwright/test';
import { EMULATOR_PORTS } from '../../../dev/emulators/settings.js';
import { getText } from './locators.js';

/** Values for `expectedConsoleError`. Firestore requests cleardot.gif to test a failed connection. */
export const OFFLINE_ERROR =
  /ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore|cleardot\.gif/;
export const BAD_REQUEST_ERROR = /status of 400/;

const EMULATOR_URL = new RegExp(`:(${Object.values(EMULATOR_PORTS).join('|')})/`);

export async function disconnectDevice(page) {
  await page.context().setOffline(true);
  await expect(getText(page, 'Offline')).toBeVisible();
}

export async function reconnectDevice(page) {
  await page.context().setOffline(false);
  await expect(getText(page, 'Offline')).toBeHidden();
}

/** Blocks the backend only. The page still loads, as an installed app starts without a network. */
export function blockBackend(page) {
  return page.context().route(EMULATOR_URL, (route) => route.abort('internetdisconnected'));
}

export function unblockBackend(page) {
  return page.context().unroute(EMULATOR_URL);
}
