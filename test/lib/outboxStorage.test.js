import { buildEditWrites, editSchema } from '../../functions/domain/edits/edit.js';
import { createMemoryStorage } from './support/memoryStorage.js';
import { buildEntry, openTestOutbox, rejectAsOffline } from './support/outboxFixtures.js';

// Installed apps hold entries in this format. Add a literal for a new format; do not change this one.
const FORMAT_1_ROW = [
  'outbox/dana/edit-2',
  `{"formatVersion":1,"sequence":1799400000000,"isOwner":true,"refusal":null,
    "label":{"action":"Edit drill","name":"Corner threes"},
    "edit":{"id":"edit-2","type":"updateDrill","teamId":"varsity","coachId":"dana",
      "baseEditId":"edit-1","createdAt":1799400000000,
      "payload":{"drillId":"drill-1","fields":{"name":"Corner threes","zone":"corner3",
        "shotType":"catch","targetAttempts":25,"timeLimitMin":null,"notes":""}}}}`,
];

jest.useFakeTimers();
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('a format 1 entry opens, and is sent as a valid edit', async () => {
  const { flushEntries, sendEntry } = await openTestOutbox({
    storage: createMemoryStorage([FORMAT_1_ROW]),
  });
  await flushEntries();

  const [[{ edit }]] = sendEntry.mock.calls;
  expect(buildEditWrites(editSchema.parse(edit))).toMatchObject([
    { collection: 'drills', id: 'drill-1', data: { name: 'Corner threes', editId: 'edit-2' } },
  ]);
});

test.each([
  ['truncated JSON', '{"formatVersion":1,"seq'],
  ['a row deleted while the outbox opens', null],
  ['an unknown format', '{"formatVersion":99,"sequence":1}'],
])('%s is skipped and left in storage', async (_description, text) => {
  const unreadableRow = ['outbox/dana/edit-0', text];
  const storage = createMemoryStorage([unreadableRow, FORMAT_1_ROW]);
  const { flushEntries, getSentIds } = await openTestOutbox({ storage });
  await flushEntries();
  expect(getSentIds()).toEqual(['edit-2']);
  expect([...storage.rows]).toEqual([unreadableRow]);
});

test('full storage rejects a new entry, which is then never sent', async () => {
  const { outbox, storage, addEntries, getSentIds } = await openTestOutbox();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));

  await expect(outbox.addEntry(buildEntry('unsaved'))).rejects.toThrow('Disk is full');
  await addEntries('later');
  expect(getSentIds()).toEqual(['later']);
});

test('a sent entry that cannot be deleted does not block later entries', async () => {
  const { storage, addEntries, getSentIds } = await openTestOutbox();
  jest.spyOn(storage, 'removeItem').mockRejectedValue(new Error('Disk is full'));
  await addEntries('first', 'second');
  expect(getSentIds()).toEqual(['first', 'second']);
});

test('another coach’s entries are not loaded', async () => {
  const storage = createMemoryStorage([FORMAT_1_ROW]);
  const { getEntries } = await openTestOutbox({ storage, coachId: 'dan' });
  expect(getEntries()).toEqual([]);
});

test('clear deletes only this coach’s rows', async () => {
  const otherRows = [FORMAT_1_ROW, ['preferences', '{}']];
  const { outbox, storage, addEntries } = await openTestOutbox({
    storage: createMemoryStorage(otherRows),
    coachId: 'luis',
    send: rejectAsOffline,
  });
  await addEntries('edit');
  await outbox.clear();
  expect([...storage.rows]).toEqual(otherRows);
});

test('cleared entries are not sent', async () => {
  const { outbox, flushEntries, getSentIds } = await openTestOutbox({
    storage: createMemoryStorage([FORMAT_1_ROW]),
  });
  await outbox.clear();
  await flushEntries();
  expect(getSentIds()).toEqual([]);
});
