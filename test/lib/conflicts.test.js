import { findOverwrittenRecords } from '../../src/lib/sync/conflicts.js';

const DRILL = { id: 'drill-1', name: 'Elbow jumpers' };
const OVERWRITTEN_DRILL = { ...DRILL, overwrittenBy: { dana: 'winning-edit' } };

function findOverwrites(previousRecords, { coachId = 'dana', knownEditIds = [] } = {}) {
  const snapshot = { records: [OVERWRITTEN_DRILL], previousRecords };
  return findOverwrittenRecords(snapshot, coachId, new Set(knownEditIds));
}

test('reports a record whose edit was replaced since the previous snapshot', () => {
  expect(findOverwrites([DRILL])).toEqual([OVERWRITTEN_DRILL]);
});

test('reports a second overwrite of the same record', () => {
  const previousDrill = { ...DRILL, overwrittenBy: { dana: 'earlier-edit' } };
  expect(findOverwrites([previousDrill])).toEqual([OVERWRITTEN_DRILL]);
});

test('ignores an overwrite that the previous snapshot included', () => {
  expect(findOverwrites([OVERWRITTEN_DRILL])).toEqual([]);
});

test('ignores an overwrite of another coach’s edit', () => {
  expect(findOverwrites([DRILL], { coachId: 'luis' })).toEqual([]);
});

test('ignores an overwrite by an edit that this device knows', () => {
  expect(findOverwrites([DRILL], { knownEditIds: ['winning-edit'] })).toEqual([]);
});

test('ignores past overwrites in a device’s first snapshot', () => {
  expect(findOverwrites(undefined)).toEqual([]);
});
