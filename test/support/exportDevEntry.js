// Writes a minified web export of the dev entry to build/web.
import path from 'node:path';
import { execa } from 'execa';
import { OFFLINE_ENVIRONMENT } from '../../dev/launcher/offlineEnvironment.js';
import { DEV_DIRECTORY } from '../../dev/launcher/paths.js';

const outputDirectory = path.join(DEV_DIRECTORY, 'build/web');

await execa('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory], {
  cwd: DEV_DIRECTORY,
  env: OFFLINE_ENVIRONMENT,
  preferLocal: true,
  stdio: 'inherit',
});
