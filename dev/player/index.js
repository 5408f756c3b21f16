import { setLogLevel } from 'firebase/firestore';
import { CommandError } from '../CommandError.js';
import { disconnectAdmin } from '../emulators/admin.js';
import { runCommand } from './runCommand.js';

// The SDK logs a write that the rules deny, which the verdict already reports.
setLogLevel('silent');

// npm runs scripts in the package root, but a file argument is relative to the caller's directory.
process.chdir(process.env.INIT_CWD ?? '.');

try {
  for await (const line of runCommand(process.argv.slice(2))) console.log(line);
} catch (error) {
  console.error(error instanceof CommandError ? error.message : error);
  process.exitCode = 1;
} finally {
  await disconnectAdmin();
}
