import { parseArgs } from 'node:util';
import { CommandError } from '../CommandError.js';

export function createUsageError(problem) {
  return new CommandError(`${problem}. See \`npm run player -- --help\`.`);
}

/** Returns {positionals, values}. In `parameters`, brackets mark an optional positional. */
export function parseCommandArguments(args, { parameters, optionNames = [] }) {
  const options = Object.fromEntries(optionNames.map((name) => [name, { type: 'string' }]));
  let parsedArguments;
  try {
    parsedArguments = parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    const [firstSentence] = error.message.split(/\.\s/);
    throw createUsageError(firstSentence);
  }

  const { positionals } = parsedArguments;
  const requiredCount = parameters.filter((parameter) => !parameter.startsWith('[')).length;
  if (positionals.length < requiredCount || positionals.length > parameters.length) {
    throw createUsageError(`Expected ${parameters.join(' ')}, received "${positionals.join(' ')}"`);
  }
  return parsedArguments;
}

export function parseScore(text) {
  const match = /^(\d+)\/(\d+)$/.exec(text);
  if (!match) throw createUsageError(`Expected MADE/ATTEMPTED such as 14/20, received "${text}"`);
  return { made: Number(match[1]), attempted: Number(match[2]) };
}

/** Text that is not JSON stays text, so that a value of the wrong type can be sent. */
function parseJsonOrText(text) {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

export const OVERRIDE_OPTIONS = {
  assignment: { field: 'assignmentId', parseValue: String },
  drill: { field: 'drillId', parseValue: String },
  player: { field: 'playerId', parseValue: String },
  zone: { field: 'zone', parseValue: String },
  made: { field: 'made', parseValue: parseJsonOrText },
  attempted: { field: 'attempted', parseValue: parseJsonOrText },
  'is-three': { field: 'isThree', parseValue: parseJsonOrText },
  'recorded-at': { field: 'recordedAt', parseValue: String },
};

/** Converts the values of OVERRIDE_OPTIONS to shot result fields. */
export function parseOverrides(values) {
  return Object.fromEntries(
    Object.entries(values).map(([name, text]) => {
      const { field, parseValue } = OVERRIDE_OPTIONS[name];
      return [field, parseValue(text)];
    }),
  );
}
