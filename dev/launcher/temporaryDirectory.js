import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns the path of a new directory that is deleted when `lifecycle` ends. */
export async function createTemporaryDirectory(lifecycle) {
  const directory = await mkdtemp(path.join(tmpdir(), 'arcbook-'));
  lifecycle.defer(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
