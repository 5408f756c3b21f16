import { createDeferred } from './support/deferred.js';
import { buildEntry, openTestOutbox, rejectAsOffline } from './support/outboxFixtures.js';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('outbox order', () => {
  test('sends entries in the order they were added, and deletes them', async () => {
    const { addEntries, getSentIds, getEntries, storage } = await openTestOutbox();
    await addEntries('c', 'a', 'b');
    expect(getSentIds()).toEqual(['c', 'a', 'b']);
    expect(getEntries()).toEqual([]);
    expect(storage.rows.size).toBe(0);
  });

  test('sends one entry at a time, however often it is flushed', async () => {
    const { addEntries, flushEntries, getSentIds } = await openTestOutbox({
      send: () => createDeferred().promise,
    });
    await addEntries('first', 'second');
    await flushEntries();
    expect(getSentIds()).toEqual(['first']);
  });

  test('an entry does not overtake an earlier one whose storage write is slower', async () => {
    const { outbox, storage, getSentIds, flushEntries } = await openTestOutbox();
    const slowWrite = createDeferred();
    jest.spyOn(storage, 'setItem').mockReturnValueOnce(slowWrite.promise);

    outbox.addEntry(buildEntry('first'));
    outbox.addEntry(buildEntry('second'));
    await flushEntries();
    slowWrite.resolve();
    await flushEntries();
    expect(getSentIds()).toEqual(['first', 'second']);
  });

  test('keeps the order across restarts when the clock is set back', async () => {
    const { storage, addEntries } = await openTestOutbox({ send: rejectAsOffline });
    await addEntries('c', 'b');
    jest.setSystemTime(Date.now() - 60_000);
    await (await openTestOutbox({ storage, send: rejectAsOffline })).addEntries('a');

    const reopened = await openTestOutbox({ storage });
    await reopened.flushEntries();
    expect(reopened.getSentIds()).toEqual(['c', 'b', 'a']);
  });
});

describe('outbox retries', () => {
  test('a failed entry holds back later ones until its retry succeeds', async () => {
    const { addEntries, sendEntry, getSentIds } = await openTestOutbox({ send: rejectAsOffline });
    await addEntries('first', 'second');
    expect(getSentIds()).not.toContain('second');

    sendEntry.mockReset();
    await jest.runOnlyPendingTimersAsync();
    expect(getSentIds()).toEqual(['first', 'second']);
  });

  test('doubles the delay from 1 s up to 30 s', async () => {
    const { addEntries } = await openTestOutbox({ send: rejectAsOffline });
    await addEntries('edit');

    const delays = [];
    while (delays.length < 7) {
      const startTime = Date.now();
      await jest.advanceTimersToNextTimerAsync();
      delays.push((Date.now() - startTime) / 1000);
    }
    expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  test('a success resets the delay for the next entry', async () => {
    const { addEntries, sendEntry, getEntries } = await openTestOutbox({ send: rejectAsOffline });
    await addEntries('first', 'second');
    await jest.advanceTimersByTimeAsync(60_000);

    sendEntry.mockReset().mockResolvedValueOnce().mockImplementationOnce(rejectAsOffline);
    await jest.advanceTimersToNextTimerAsync();
    await jest.advanceTimersByTimeAsync(1000);
    expect(getEntries()).toEqual([]);
  });

  test('reports a stall from the third failure until a success', async () => {
    const { outbox, addEntries, sendEntry } = await openTestOutbox({ send: rejectAsOffline });
    await addEntries('edit');
    expect(outbox.store.getState().isStalled).toBe(false);

    await jest.advanceTimersToNextTimerAsync(2);
    expect(outbox.store.getState().isStalled).toBe(true);

    sendEntry.mockReset();
    await jest.advanceTimersToNextTimerAsync();
    expect(outbox.store.getState().isStalled).toBe(false);
  });

  test('flush retries without waiting for the delay', async () => {
    const { addEntries, flushEntries, sendEntry, getEntries } = await openTestOutbox();
    sendEntry.mockImplementationOnce(rejectAsOffline);
    await addEntries('edit');
    await flushEntries();
    expect(getEntries()).toEqual([]);
  });

  test('close stops the retries and keeps the entry stored', async () => {
    const { outbox, storage, addEntries, getSentIds } = await openTestOutbox({
      send: rejectAsOffline,
    });
    await addEntries('edit');
    outbox.close();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(getSentIds()).toEqual(['edit']);
    expect(storage.rows.size).toBe(1);
  });
});
