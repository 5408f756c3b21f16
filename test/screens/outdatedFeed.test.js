import { act } from '@testing-library/react-native';
import { useFeed } from '../../src/features/feed/services.js';
import { renderOfflineHook } from './support/offlineHooks.js';

/** Returns `count` events with consecutive times, from `newestTime` down. */
function buildEvents(newestTime, count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `event-${newestTime - index}`,
    createdAt: newestTime - index,
  }));
}

async function loadSecondPage(snapshotsByCount) {
  const { result } = await renderOfflineHook(useFeed, {
    getStoredRecords: ({ newest }) => snapshotsByCount[newest.count],
  });
  await act(async () => result.current.loadMore());
  return result.current;
}

test('an older snapshot that overlaps the newest events extends them', async () => {
  const feed = await loadSecondPage({ 25: buildEvents(100, 25), 50: buildEvents(90, 50) });

  expect(feed).toMatchObject({ status: 'ready', events: buildEvents(100, 60) });
});

test('an older snapshot that would leave a gap is unavailable', async () => {
  const feed = await loadSecondPage({ 25: buildEvents(100, 25), 50: buildEvents(60, 50) });

  expect(feed).toMatchObject({ status: 'unavailable', events: buildEvents(100, 25) });
});
