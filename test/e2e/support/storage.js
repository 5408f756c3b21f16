import { expect } from '@playwright/test';

/** Returns everything that the device keeps in localStorage and IndexedDB, as one string. */
export async function readDeviceStorage(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** Waits until the device has stored a team's snapshot of each of `collections`. */
export async function waitForStoredQueries(page, collections) {
  async function readStoredCollections() {
    const { origins } = await page.context().storageState({ indexedDB: true });
    return origins
      .flatMap((origin) => origin.indexedDB)
      .flatMap((database) => database.stores)
      .flatMap((store) => store.records)
      .map((record) => /"collection":"(\w+)","teamId"/.exec(record.key)?.[1]);
  }
  await expect.poll(readStoredCollections).toEqual(expect.arrayContaining(collections));
}
