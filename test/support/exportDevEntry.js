// Writes a minified web export of the dev entry to build/web.
import path from 'node:path';
import { execa } from 'execa';
import { OFFLINE_ENVIRONMENT } from '../../dev/launcher/offlineEnvironment.js';
import { ROOT_DIRECTORY } from '../../dev/launcher/paths.js';

const outputDirectory = path.join(ROOT_DIRECTORY, 'build/web');

await execa('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'], {
  cwd: ROOT_DIRECTORY,
  env: OFFLINE_ENVIRONMENT,
  preferLocal: true,
  stdio: 'inherit',
});
