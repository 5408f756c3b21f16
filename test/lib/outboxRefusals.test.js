import { UserFacingError } from '../../src/lib/errors.js';
import { createDeferred } from './support/deferred.js';
import { buildEntry, openTestOutbox, rejectAsOffline } from './support/outboxFixtures.js';

const REASON = '“Elbow jumpers” has been deleted.';
const REFUSED_ENTRY = { edit: { id: 'refused' }, refusal: REASON };

async function sendOrRefuse({ edit }) {
  if (edit.id === 'refused') throw new UserFacingError(REASON);
}

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

test('a refused entry keeps its reason and does not block later entries', async () => {
  const { addEntries, getEntries, getSentIds } = await openTestOutbox({ send: sendOrRefuse });
  await addEntries('refused', 'later');
  expect(getSentIds()).toEqual(['refused', 'later']);
  expect(getEntries()).toMatchObject([REFUSED_ENTRY]);
});

test('a refused entry survives a restart and is not sent again', async () => {
  const { addEntries, storage } = await openTestOutbox({ send: sendOrRefuse });
  await addEntries('refused');

  const reopened = await openTestOutbox({ storage });
  await reopened.flushEntries();
  expect(reopened.getEntries()).toMatchObject([REFUSED_ENTRY]);
  expect(reopened.getSentIds()).toEqual([]);
});

test('dismissing a refused entry deletes it', async () => {
  const { outbox, storage, addEntries, getEntries } = await openTestOutbox({ send: sendOrRefuse });
  await addEntries('refused');
  await outbox.removeEntry('refused');
  expect(getEntries()).toEqual([]);
  expect(storage.rows.size).toBe(0);
});

test('a refused entry without a label is dropped', async () => {
  const { outbox, flushEntries, getEntries } = await openTestOutbox({ send: sendOrRefuse });
  await outbox.addEntry(buildEntry('refused', null));
  await flushEntries();
  expect(getEntries()).toEqual([]);
});

test('a refusal that full storage cannot record is shown and does not block', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { storage, sendEntry, addEntries, flushEntries, getEntries } = await openTestOutbox({
    send: rejectAsOffline,
  });
  await addEntries('refused', 'later');

  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk is full'));
  sendEntry.mockImplementation(sendOrRefuse);
  await flushEntries();
  expect(getEntries()).toMatchObject([REFUSED_ENTRY]);
});

test('a refusal that arrives after clear does not store the entry again', async () => {
  const response = createDeferred();
  const { outbox, storage, addEntries, flushEntries } = await openTestOutbox({
    send: () => response.promise,
  });
  await addEntries('refused');
  await outbox.clear();

  response.reject(new UserFacingError(REASON));
  await flushEntries();
  expect(storage.rows.size).toBe(0);
});
