import { execa } from 'execa';
import { CommandError } from '../CommandError.js';

const PREREQUISITES = [
  {
    command: 'java',
    versionFlag: '-version',
    message: 'Java was not found: install Java 21 or later, which the Firestore emulator needs.',
  },
  {
    command: 'firebase',
    versionFlag: '--version',
    message: 'The Firebase CLI was not found: install it with `npm install -g firebase-tools`.',
  },
];

export async function assertPrerequisites(env) {
  for (const { command, versionFlag, message } of PREREQUISITES) {
    const { failed } = await execa(command, [versionFlag], { env, reject: false });
    if (failed) throw new CommandError(message);
  }
}
