import {
  createScenario,
  findEvents,
  getPushes,
  getSeasonTotals,
  services,
  storeResult,
  submitResult,
} from './scenario.js';
import { warn } from 'firebase-functions/logger';
import { runStatusJob } from '../../functions/jobs/statusJob.js';
import { processShotResult } from '../../functions/results/processShotResult.js';
import {
  passThroughNextTransaction,
  retryAfterNextAbort,
  retryAfterNextCommit,
} from './transactionRetries.js';

const OVERDUE_AT = Date.now() - 25 * 60 * 60 * 1000;

let team;
let assignment;
let player;

afterEach(() => jest.restoreAllMocks());

async function expectOneEventAndPush(type) {
  expect(await findEvents(team, type)).toHaveLength(1);
  expect(getPushes(team.head)).toMatchObject([{ title: `Maya Chen ${type} Morning shooting` }]);
}

describe('a result that completes a workout', () => {
  beforeEach(async () => {
    ({ team, assignment, player } = await createScenario());
  });

  test('sends one push when its commit response is lost', async () => {
    retryAfterNextCommit();

    await submitResult(assignment, player);

    await expectOneEventAndPush('completed');
  });

  test('counts once when its commit response is lost', async () => {
    retryAfterNextCommit();

    expect(await submitResult(assignment, player)).toBe('accepted');
    expect((await getSeasonTotals(team)).fg).toEqual({ made: 14, attempted: 20 });
  });

  test('sends one push when another set updates the event before the retry', async () => {
    retryAfterNextCommit(() => submitResult(assignment, player));

    await submitResult(assignment, player);

    await expectOneEventAndPush('completed');
  });

  test('sends one push when its first attempt aborts', async () => {
    retryAfterNextAbort();

    await submitResult(assignment, player);

    await expectOneEventAndPush('completed');
  });

  describe.each([
    ['a lost commit response', retryAfterNextCommit],
    ['an abort', retryAfterNextAbort],
  ])('retried after %s', (_, retryNextTransaction) => {
    test('sends one push when a second delivery runs before the retry', async () => {
      const resultId = await storeResult(assignment, player);
      retryNextTransaction(() => processShotResult(services, resultId));

      await processShotResult(services, resultId);

      await expectOneEventAndPush('completed');
    });

    test('sends one push when a duplicate result arrives before the retry', async () => {
      const overrides = { recordedAt: new Date() };
      retryNextTransaction(() => submitResult(assignment, player, overrides));

      await submitResult(assignment, player, overrides);

      await expectOneEventAndPush('completed');
    });
  });
});

describe('the status job', () => {
  beforeEach(async () => {
    ({ team, assignment, player } = await createScenario({ dueAt: OVERDUE_AT }));
    // The job's first transaction is createTargets; its second records the miss.
    passThroughNextTransaction();
  });

  test('sends one push when its commit response is lost', async () => {
    retryAfterNextCommit();

    await runStatusJob(services);

    await expectOneEventAndPush('missed');
  });

  test('sends one push when it aborts and another run records the miss', async () => {
    retryAfterNextAbort(() => runStatusJob(services));

    await runStatusJob(services);

    await expectOneEventAndPush('missed');
  });
});

test('a rejected result is logged once when its commit response is lost', async () => {
  ({ assignment, player } = await createScenario());
  const resultId = await storeResult(assignment, player, { made: 12, attempted: 10 });
  retryAfterNextCommit();

  await processShotResult(services, resultId);

  expect(warn.mock.calls.filter(([message]) => message.includes(resultId))).toHaveLength(1);
});
