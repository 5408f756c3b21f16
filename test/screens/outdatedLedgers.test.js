import { getFrameRange } from '../../functions/domain/timeFrames.js';
import { usePlayerReport } from '../../src/features/results/usePlayerReport.js';
import { buildAssignment, buildResult, buildTargetLedgers, SEASON } from '../domain/builders.js';
import { renderOfflineHook } from './support/offlineHooks.js';

const ASSIGNMENT = buildAssignment();
const RESULTS = [
  buildResult(10, 20, { recordedAt: Date.parse('2026-11-20T12:00Z') }),
  buildResult(5, 20, { recordedAt: Date.parse('2026-12-27T12:00Z') }),
  buildResult(90, 100, { recordedAt: Date.parse('2026-12-30T12:00Z') }),
  buildResult(60, 100, { recordedAt: Date.parse('2027-01-06T12:00Z') }),
];

function buildLedgers(results) {
  return buildTargetLedgers(ASSIGNMENT, results).map((ledger) => ({ id: ledger.month, ...ledger }));
}

const CURRENT_LEDGERS = buildLedgers(RESULTS);
const OUTDATED_LEDGERS = buildLedgers(RESULTS.slice(0, 2));

async function getOfflineReport({ range, playerLedgers, teamLedgers }) {
  function getStoredRecords({ equals }) {
    if (equals.playerId) return playerLedgers;
    const ledger = teamLedgers.find(({ month }) => month === equals.month);
    return ledger ? [ledger] : null;
  }
  const { result } = await renderOfflineHook(() => usePlayerReport({ playerId: 'maya', range }), {
    ledgerMonths: CURRENT_LEDGERS.map(({ month }) => month),
    getStoredRecords,
  });
  return result.current;
}

describe('with an outdated snapshot of the player, and only the team’s recent months', () => {
  const snapshots = { playerLedgers: OUTDATED_LEDGERS, teamLedgers: CURRENT_LEDGERS.slice(1) };

  test('the season counts every result', async () => {
    const report = await getOfflineReport({ range: SEASON, ...snapshots });

    expect(report.line.fg).toEqual({ made: 165, attempted: 240 });
  });

  test('the 7 days before the frame count every result', async () => {
    const range = getFrameRange({ kind: '7d' }, '2027-01-08');

    const report = await getOfflineReport({ range, ...snapshots });

    expect(report.previousLine.fg).toEqual({ made: 95, attempted: 120 });
  });
});

test('with outdated snapshots of the team, the season counts every result', async () => {
  const report = await getOfflineReport({
    range: SEASON,
    playerLedgers: CURRENT_LEDGERS,
    teamLedgers: [...OUTDATED_LEDGERS, CURRENT_LEDGERS.at(-1)],
  });

  expect(report.line.fg).toEqual({ made: 165, attempted: 240 });
});
