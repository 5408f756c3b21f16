import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { db } from '../../dev/emulators/admin.js';
import { DAY_MS } from '../../functions/domain/days.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { addPlayer } from '../../functions/roster/addPlayer.js';
import { buildShotResult } from '../support/fixtures/results.js';
import {
  addRosterPlayer,
  createAssignment,
  createDrill,
  createTeam,
} from '../support/fixtures/teams.js';
import { getLedgerTally, getTargetStatuses, runPlayerCommand } from './playerCommands.js';

const ROW = { zone: 'wing3', made: 4, attempted: 9, recordedAt: '2025-01-11T18:00:00Z' };

let temporaryDirectory;
let team;
let player;

beforeAll(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'arcbook-replay-'));
  team = await createTeam();
});

beforeEach(async () => {
  player = await addRosterPlayer(team);
});

afterAll(() => rm(temporaryDirectory, { recursive: true }));

async function replayText(text, ...options) {
  const filePath = path.join(temporaryDirectory, `${randomUUID()}.json`);
  await writeFile(filePath, text);
  return runPlayerCommand('replay', player.playerCode, filePath, ...options);
}

function replayRows(rows, ...options) {
  return replayText(JSON.stringify(rows), ...options);
}

test('prints a verdict for each row, then the totals', async () => {
  expect(await replayRows([ROW, ROW, { ...ROW, made: 10 }])).toEqual([
    'Row 1: wing3 4/9 accepted',
    'Row 2: wing3 4/9 duplicate',
    'Row 3: wing3 10/9 rejected: made-exceeds-attempted',
    '1 accepted, 1 duplicate, 1 rejected',
  ]);
});

test('a second replay counts only its new rows, in any order', async () => {
  const paintRow = { ...ROW, zone: 'paint' };
  const earlierRow = { ...ROW, recordedAt: '2024-12-01T18:00:00Z' };
  await replayRows([ROW, paintRow]);

  await replayRows([earlierRow, paintRow, ROW]);

  expect(await getLedgerTally(player)).toEqual({ made: 12, attempted: 27 });
});

test('rows past the set limit are accepted, and earlier ones stay duplicates', async () => {
  const rows = Array.from({ length: LIMITS.setsPerDrill + 1 }, (_, index) => ({
    ...ROW,
    recordedAt: new Date(Date.parse(ROW.recordedAt) + index * DAY_MS),
  }));

  const lines = await replayRows([...rows, rows[0], rows.at(-1)]);

  expect(lines.at(-1)).toBe(`${rows.length} accepted, 2 duplicate, 0 rejected`);
}, 600_000);

test('a rejected row leaves no assignment for the player to miss', async () => {
  await replayRows([{ ...ROW, zone: 'paint', made: 10 }, ROW]);

  expect(await getTargetStatuses({ playerId: player.id })).toEqual(['completed']);
});

test('a row with ids goes to the assignment that it names', async () => {
  const drills = [await createDrill(team)];
  const assignment = await createAssignment(team, { drills, players: [player] });

  await replayRows([buildShotResult(assignment, player)]);

  expect(await getTargetStatuses({ assignmentId: assignment.id })).toEqual(['completed']);
});

describe('for a player on two teams', () => {
  let secondTeam;

  beforeEach(async () => {
    secondTeam = await createTeam({ name: 'Summer league' });
    await addPlayer(db, secondTeam.head, { teamId: secondTeam.id, playerCode: player.playerCode });
  });

  test('--team is required', async () => {
    await expect(replayRows([ROW])).rejects.toThrow(`--team ${secondTeam.id} (Summer league)`);
  });

  test('--team selects the team', async () => {
    await replayRows([ROW], '--team', secondTeam.id);

    expect(await getTargetStatuses({ teamId: secondTeam.id })).toEqual(['completed']);
  });
});

test('reads a file that starts with a byte order mark', async () => {
  await replayText(`\uFEFF${JSON.stringify([ROW])}`);

  expect(await getLedgerTally(player)).toEqual({ made: 4, attempted: 9 });
});

test('refuses a file that is not JSON, in one line', async () => {
  await expect(replayText('zone,made\nwing3,4')).rejects.toThrow(/^Cannot read .* JSON: .*$/);
});

test.each([
  ['expected a JSON array of results', { results: [ROW] }],
  ['the array has no results', []],
  ['row 2: expected an object', [ROW, 7]],
  ['row 1: "made" is missing', [{ ...ROW, made: undefined }]],
  ['row 1: unknown field "assignment"', [{ ...ROW, assignment: 'a' }]],
  ['row 1: expected both assignmentId and drillId', [{ ...ROW, assignmentId: 'a' }]],
  ['Row 1 has playerId "another-player"', [{ ...ROW, playerId: 'another-player' }]],
])('refuses a malformed file with: %s', async (message, content) => {
  await expect(replayRows(content)).rejects.toThrow(message);
});
