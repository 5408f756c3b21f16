import { parseArgs } from 'node:util';
import { CommandError } from '../CommandError.js';

const FLAG = { type: 'boolean', default: false };

export function parseOptions() {
  try {
    const { values } = parseArgs({ options: { lan: FLAG, reset: FLAG } });
    return { isLan: values.lan, shouldReset: values.reset };
  } catch (error) {
    throw new CommandError(`${error.message}. Usage: npm run dev -- [--lan] [--reset]`);
  }
}
