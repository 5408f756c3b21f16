import { execa } from 'execa';
import { OFFLINE_ENVIRONMENT } from './offlineEnvironment.js';
import { DEV_DIRECTORY } from './paths.js';

/** Writes a minified web export of the dev entry, with source maps. `options` go to execa. */
export function exportWebBuild(outputDirectory, options) {
  const flags = ['--platform', 'web', '--source-maps', '--output-dir', outputDirectory];
  return execa('expo', ['export', ...flags], {
    cwd: DEV_DIRECTORY,
    env: OFFLINE_ENVIRONMENT,
    preferLocal: true,
    ...options,
  });
}
