import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

function isResponding(url) {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

export async function waitForServer({ signal }, url) {
  while (!(await isResponding(url))) await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
}
