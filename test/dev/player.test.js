import { setLogLevel } from 'firebase/firestore';
import { DAY_MS } from '../../functions/domain/days.js';
import {
  addRosterPlayer,
  createAssignment,
  createDrill,
  createTeam,
  createWorkout,
} from '../support/fixtures/teams.js';
import { getLedgerTally, getTargetStatuses, runPlayerCommand } from './playerCommands.js';

// The SDK would log the write that the rules are expected to deny.
setLogLevel('error');

let team;
let library;

beforeAll(async () => {
  team = await createTeam();
  const drills = [await createDrill(team), await createDrill(team, { zone: 'corner3' })];
  library = { drills, workout: await createWorkout(team, { drills }) };
});

async function createAssignedPlayer() {
  const player = await addRosterPlayer(team);
  const assignment = await createAssignment(team, { ...library, players: [player] });
  return { player, assignment, code: player.playerCode };
}

function createLaterAssignment(player) {
  return createAssignment(team, { ...library, players: [player], dueAt: Date.now() + 3 * DAY_MS });
}

describe('list', () => {
  test('prints a player with their code and team', async () => {
    const { playerCode } = await addRosterPlayer(team, { displayName: 'Zoë Marchetti' });

    expect(await runPlayerCommand('list')).toContainEqual(
      expect.stringMatching(`^${playerCode} +Zoë Marchetti +Varsity$`),
    );
  });

  test('prints the assignments of the player with the given code', async () => {
    const { code, assignment } = await createAssignedPlayer();

    const [, row] = await runPlayerCommand('list', code.toLowerCase());

    expect(row).toContain(`pending  Morning shooting  ${assignment.id}`);
  });
});

describe('finish', () => {
  test('completes the unfinished assignment that is due first', async () => {
    const { player, code, assignment } = await createAssignedPlayer();
    const laterAssignment = await createLaterAssignment(player);

    await runPlayerCommand('finish', code, '14/20');

    expect(await getTargetStatuses({ assignmentId: assignment.id })).toEqual(['completed']);
    expect(await getTargetStatuses({ assignmentId: laterAssignment.id })).toEqual(['pending']);
  });

  test('completes the assignment that --assignment names', async () => {
    const { player, code } = await createAssignedPlayer();
    const { id: assignmentId } = await createLaterAssignment(player);

    await runPlayerCommand('finish', code, '14/20', '--assignment', assignmentId);

    expect(await getTargetStatuses({ assignmentId })).toEqual(['completed']);
  });

  test('skips a drill that already has a result', async () => {
    const { player, code } = await createAssignedPlayer();
    await runPlayerCommand('send', code, '1/10');

    await runPlayerCommand('finish', code, '14/20');

    expect(await getLedgerTally(player)).toEqual({ made: 15, attempted: 30 });
  });

  test('reports a player with nothing to finish', async () => {
    const { playerCode } = await addRosterPlayer(team);

    await expect(runPlayerCommand('finish', playerCode, '14/20')).rejects.toThrow(
      'has no unfinished assignment',
    );
  });
});

describe('send', () => {
  test('prints "duplicate" for a repeated result', async () => {
    const { code } = await createAssignedPlayer();
    const options = ['--drill', library.drills[0].id, '--recorded-at', new Date().toISOString()];
    await runPlayerCommand('send', code, ...options);

    const lines = await runPlayerCommand('send', code, ...options);

    expect(lines.at(-1)).toContain('14/20 duplicate');
  });

  test.each([
    ['12/10', 'made-exceeds-attempted'],
    ['--made=-1', 'invalid-count'],
    ['--attempted=1001', 'too-many-attempts'],
    ['--zone=halfcourt', 'unknown-zone'],
    ['--is-three=true', 'is-three-contradicts-zone'],
    ['--recorded-at=2025-01-11T18:00', 'ambiguous-time'],
    ['--assignment=unknown', 'unknown-assignment'],
    ['--drill=unknown', 'drill-not-assigned'],
    ['--player=another-player', 'permission-denied'],
  ])('with %s prints the rejection reason %s', async (argument, reason) => {
    const { code } = await createAssignedPlayer();

    const lines = await runPlayerCommand('send', code, argument);

    expect(lines.at(-1)).toContain(`rejected: ${reason}`);
  });
});

test.each([
  ['shoot', 'Unknown command "shoot"'],
  ['list --all', "Unknown option '--all'"],
  ['list NOBODY00', 'No player has the code "NOBODY00"'],
  ['finish NOBODY00', 'Expected CODE MADE/ATTEMPTED'],
  ['finish NOBODY00 14-20', 'such as 14/20, received "14-20"'],
])('the command line "%s" fails with its cause', async (commandLine, message) => {
  await expect(runPlayerCommand(...commandLine.split(' '))).rejects.toThrow(message);
});
