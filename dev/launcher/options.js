import { parseArgs } from 'node:util';
import { LaunchError } from './LaunchError.js';

const FLAG = { type: 'boolean', default: false };

export function parseOptions() {
  try {
    const { values } = parseArgs({ options: { lan: FLAG, reset: FLAG } });
    return { isLan: values.lan, shouldReset: values.reset };
  } catch (error) {
    throw new LaunchError(`${error.message}. Usage: npm run dev -- [--lan] [--reset]`);
  }
}
