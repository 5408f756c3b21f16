import { CommandError } from '../CommandError.js';
import { fetchJson } from '../emulators/fetchJson.js';
import { HUB_URL } from '../emulators/settings.js';
import {
  createUsageError,
  OVERRIDE_OPTIONS,
  parseCommandArguments,
  parseOverrides,
  parseScore,
} from './arguments.js';
import { finishAssignment } from './commands/finish.js';
import { listAssignments, listPlayers } from './commands/list.js';
import { replayFile } from './commands/replay.js';
import { sendSingleResult } from './commands/send.js';
import { HELP_TEXT } from './helpText.js';

const COMMANDS = {
  list: {
    parameters: ['[CODE]'],
    run: ([code]) => (code === undefined ? listPlayers() : listAssignments(code)),
  },
  finish: {
    parameters: ['CODE', 'MADE/ATTEMPTED'],
    optionNames: ['assignment'],
    run: ([code, score], { assignment }) => finishAssignment(code, parseScore(score), assignment),
  },
  send: {
    parameters: ['CODE', '[MADE/ATTEMPTED]'],
    optionNames: Object.keys(OVERRIDE_OPTIONS),
    run: ([code, score = '14/20'], values) =>
      sendSingleResult(code, { ...parseScore(score), ...parseOverrides(values) }),
  },
  replay: {
    parameters: ['CODE', 'FILE'],
    optionNames: ['team'],
    run: ([code, filePath], { team }) => replayFile(code, filePath, team),
  },
};

async function assertEmulatorsAreRunning() {
  try {
    await fetchJson(`${HUB_URL}/emulators`);
  } catch {
    throw new CommandError('The emulators are not running: start them with `npm run dev`.');
  }
}

/** Runs one command line and yields its output lines. Throws CommandError for bad input. */
export async function* runCommand(args) {
  if (args.length === 0 || args.includes('--help') || args.includes('-h')) {
    yield HELP_TEXT;
    return;
  }
  const [name, ...commandArguments] = args;
  if (!Object.hasOwn(COMMANDS, name)) throw createUsageError(`Unknown command "${name}"`);

  const { positionals, values } = parseCommandArguments(commandArguments, COMMANDS[name]);
  await assertEmulatorsAreRunning();
  yield* COMMANDS[name].run(positionals, values);
}
