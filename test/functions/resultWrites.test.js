import { createScenario, submitResult } from './scenario.js';
import { Transaction } from 'firebase-admin/firestore';
import { getLedgerId } from '../../functions/domain/ids.js';

const DUE_AT = Date.UTC(2026, 1, 2);

/**
 * Returns a function that lists the ids written to a collection since this call. A document's
 * updateTime cannot show them, since a write of equal data keeps it.
 */
function spyOnWrites() {
  const spies = ['set', 'update'].map((method) => jest.spyOn(Transaction.prototype, method));
  return (collection) =>
    spies
      .flatMap((spy) => spy.mock.calls)
      .filter(([reference]) => reference.parent.id === collection)
      .map(([reference]) => reference.id);
}

afterEach(() => jest.restoreAllMocks());

test('a result does not write the ledger of a month whose entry is unchanged', async () => {
  const { team, assignment, player } = await createScenario({ dueAt: DUE_AT });
  await submitResult(assignment, player, { recordedAt: '2026-01-31T12:00Z' });
  const getWrittenIds = spyOnWrites();

  await submitResult(assignment, player, { recordedAt: '2026-02-01T12:00Z' });

  expect(getWrittenIds('ledgers')).toEqual([getLedgerId(team.id, player.id, '2026-02')]);
});

test('a new ledger does not write a team that already lists its month', async () => {
  const { assignment, players } = await createScenario({ playerCount: 2, dueAt: DUE_AT });
  await submitResult(assignment, players[0], { recordedAt: '2026-02-01T12:00Z' });
  const getWrittenIds = spyOnWrites();

  await submitResult(assignment, players[1], { recordedAt: '2026-02-01T12:00Z' });

  expect(getWrittenIds('ledgers')).toHaveLength(1);
  expect(getWrittenIds('teams')).toEqual([]);
});

test('an extra set of 0/0 does not write the feed event', async () => {
  const { assignment, player } = await createScenario({ dueAt: DUE_AT });
  await submitResult(assignment, player, { recordedAt: '2026-02-01T12:00Z' });
  const getWrittenIds = spyOnWrites();

  await submitResult(assignment, player, { made: 0, attempted: 0 });

  expect(getWrittenIds('assignmentTargets')).toHaveLength(1);
  expect(getWrittenIds('feedEvents')).toEqual([]);
});
