import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { OFFLINE_ENVIRONMENT } from '../../dev/launcher/offlineEnvironment.js';

const EXPO_CLI = require.resolve('expo/bin/cli');
const EXPORT_FLAGS = ['--source-maps', '--no-bytecode', '--no-minify'];

async function readModules(sourceMapFile) {
  const { sources, sourcesContent } = JSON.parse(await readFile(sourceMapFile, 'utf8'));
  return sources.map((file, index) => ({ file, source: sourcesContent[index] }));
}

/**
 * Exports the production entry for `platform` and returns its modules, assets included, as
 * `{file, source}`. `file` starts at the project root, for example `/src/app/createApp.js`.
 */
export async function exportBundle(platform) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'arcbook-export-'));
  try {
    await promisify(execFile)(
      process.execPath,
      [
        EXPO_CLI,
        'export',
        '--platform',
        platform,
        '--output-dir',
        outputDirectory,
        ...EXPORT_FLAGS,
      ],
      { env: { ...process.env, ...OFFLINE_ENVIRONMENT, NODE_ENV: 'production' } },
    );
    const files = await readdir(outputDirectory, { recursive: true });
    const moduleLists = await Promise.all(
      files
        .filter((file) => file.endsWith('.js.map'))
        .map((file) => readModules(path.join(outputDirectory, file))),
    );
    return moduleLists.flat();
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
