import {
  createScenario,
  findEvents,
  getAssignmentStatus,
  getPushes,
  getSeasonTotals,
  services,
  storeResult,
} from './scenario.js';
import { buildLedgerEntries, putLedgerEntry, unpackLedger } from '../../functions/domain/ledger.js';
import { processShotResult } from '../../functions/results/processShotResult.js';
import { findRecords } from '../support/fixtures/records.js';

function getSessionsByMonth(ledgers) {
  const sortResults = (session) => ({
    ...session,
    results: session.results.toSorted((a, b) => a.recordedAt - b.recordedAt),
  });
  return Object.fromEntries(
    ledgers.map((ledger) => [ledger.month, unpackLedger(ledger).map(sortResults)]),
  );
}

describe('180 concurrent handler calls, and then all of them again', () => {
  let team;
  let assignment;

  beforeAll(async () => {
    const scenario = await createScenario({ playerCount: 30, drillCount: 6 });
    ({ team, assignment } = scenario);
    const startedAt = Date.now();
    const resultIds = await Promise.all(
      scenario.players.flatMap((player) =>
        scenario.drills.map((_, drillIndex) =>
          storeResult(assignment, player, {
            drillIndex,
            made: 10 + drillIndex,
            recordedAt: new Date(startedAt + drillIndex),
          }),
        ),
      ),
    );
    const processAllResults = () =>
      Promise.all(resultIds.map((resultId) => processShotResult(services, resultId)));
    await processAllResults();
    await processAllResults();
  });

  test('leave exact totals', async () => {
    expect(await getSeasonTotals(team)).toMatchObject({
      fg: { made: 30 * (10 + 11 + 12 + 13 + 14 + 15), attempted: 180 * 20 },
      completion: { made: 30, attempted: 30 },
    });
  });

  test('write 30 feed events', async () => {
    const expectedEvents = Array(30).fill({ made: 75, attempted: 120 });
    expect(await findEvents(team, 'completed')).toMatchObject(expectedEvents);
  });

  test('send 30 pushes', () => {
    expect(getPushes(team.head)).toHaveLength(30);
  });

  test('close the assignment', async () => {
    expect(await getAssignmentStatus(assignment)).toBe('closed');
  });

  test('leave ledgers equal to those rebuilt from the accepted results and the targets', async () => {
    const targets = await findRecords('assignmentTargets', { teamId: team.id });
    expect(targets).toHaveLength(30);

    for (const target of targets) {
      const { playerId } = target;
      const sets = await findRecords('shotResults', { playerId, status: 'accepted' });
      const rebuiltLedgers = buildLedgerEntries(assignment, { ...target, sets }).map((monthEntry) =>
        putLedgerEntry(null, target, monthEntry),
      );
      const storedLedgers = await findRecords('ledgers', { playerId });
      expect(getSessionsByMonth(storedLedgers)).toEqual(getSessionsByMonth(rebuiltLedgers));
    }
  });
});
