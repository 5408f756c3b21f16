import {
  applyHeadEdit,
  createScenario,
  db,
  getSeasonTotals,
  getTarget,
  services,
  storeResult,
  submitResult,
} from './scenario.js';
import { warn } from 'firebase-functions/logger';
import { DAY_MS } from '../../functions/domain/days.js';
import { processShotResult } from '../../functions/results/processShotResult.js';
import { findRecords, getRecord } from '../support/fixtures/records.js';
import { addRosterPlayer } from '../support/fixtures/teams.js';

describe('an invalid result is logged, kept apart and never counted', () => {
  let scenario;
  beforeAll(async () => {
    scenario = await createScenario();
  });

  test.each([
    ['12 made of 10', { made: 12, attempted: 10 }, 'made-exceeds-attempted'],
    ['1001 attempts', { attempted: 1001 }, 'too-many-attempts'],
    ['a negative count', { made: -1 }, 'invalid-count'],
    ['a fractional count', { made: 1.5 }, 'invalid-count'],
    ['a count as text', { made: '14' }, 'invalid-count'],
    ['a count as a document reference', { made: db.doc('players/any') }, 'invalid-count'],
    ['a count as bytes', { made: Buffer.from('14') }, 'invalid-count'],
    ['an unknown zone', { zone: 'logo' }, 'unknown-zone'],
    ['a zone of 1 MB', { zone: '🏀'.repeat(250_000) }, 'unknown-zone'],
    ['a midrange three', { isThree: true }, 'is-three-contradicts-zone'],
    ['an unknown assignment', { assignmentId: 'missing' }, 'unknown-assignment'],
    ['a path as the assignment id', { assignmentId: 'a/b' }, 'unknown-assignment'],
    ['a drill outside the assignment', { drillId: 'other' }, 'drill-not-assigned'],
    ['a map as the drill id', { drillId: { id: 1 } }, 'drill-not-assigned'],
    ['a time two days ahead', { recordedAt: new Date(Date.now() + 2 * DAY_MS) }, 'time-in-future'],
    ['a time without an offset', { recordedAt: '2026-01-12T03:30:00' }, 'ambiguous-time'],
    ['a time without a date', { recordedAt: '080000-0600' }, 'invalid-time'],
    ['a null time', { recordedAt: null }, 'invalid-time'],
  ])('%s', async (_, overrides, reason) => {
    const { team, assignment, player } = scenario;
    const resultId = await storeResult(assignment, player, overrides);

    await processShotResult(services, resultId);

    expect(warn).toHaveBeenLastCalledWith(
      expect.stringContaining(`resultId=${resultId} reason=${reason}`),
      expect.anything(),
    );
    expect(await getRecord('rejectedResults', resultId)).toMatchObject({
      reason,
      playerId: player.id,
    });
    expect(await getRecord('shotResults', resultId)).toBeNull();
    expect(await findRecords('ledgers', { teamId: team.id })).toEqual([]);
    expect(await getTarget(assignment, player)).toMatchObject({ status: 'pending', sets: [] });
  });
});

test('rejects a result from a player who joined after the assignment was made', async () => {
  const { team, assignment } = await createScenario();
  expect(await submitResult(assignment, await addRosterPlayer(team))).toBe(
    'rejected: player-not-assigned',
  );
});

test('rejects a result with a path as the player id', async () => {
  const { assignment } = await createScenario();
  expect(await submitResult(assignment, { id: 'a/b' })).toBe('rejected: player-not-assigned');
});

test('rejects a result for a cancelled assignment', async () => {
  const { team, assignment, player } = await createScenario();
  await applyHeadEdit(team, 'cancelAssignment', { assignmentId: assignment.id });
  expect(await submitResult(assignment, player)).toBe('rejected: cancelled-assignment');
});

test('rejects the 51st set of a drill', async () => {
  const { team, assignment, player } = await createScenario();
  const firstSetAt = Date.now();
  const verdicts = [];
  for (let index = 0; index < 51; index += 1) {
    verdicts.push(
      await submitResult(assignment, player, { recordedAt: new Date(firstSetAt + index) }),
    );
  }

  expect(verdicts).toEqual([...Array(50).fill('accepted'), 'rejected: too-many-sets']);
  expect((await getSeasonTotals(team)).fg).toEqual({ made: 700, attempted: 1000 });
});

test('rejects a player’s 3,001st result of a month', async () => {
  const { team, assignment, player } = await createScenario();
  const submitOnDay = (day) => submitResult(assignment, player, { recordedAt: `${day}T12:00Z` });
  await submitOnDay('2026-01-10');
  const [ledger] = await findRecords('ledgers', { teamId: team.id, month: '2026-01' });
  const entries = JSON.parse(ledger.packed);
  entries.earlier = [
    'workout',
    Date.UTC(2026, 0, 5),
    null,
    null,
    Array(2998).fill([0, 0, 0, 0, 0]),
  ];
  await db.doc(`ledgers/${ledger.id}`).update({ packed: JSON.stringify(entries) });

  expect(await submitOnDay('2026-01-11')).toBe('accepted');
  expect(await submitOnDay('2026-01-12')).toBe('rejected: monthly-limit');
  expect(await submitOnDay('2026-02-01')).toBe('accepted');
  expect((await getSeasonTotals(team)).fg).toEqual({ made: 42, attempted: 60 });
});
