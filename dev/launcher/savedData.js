import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { DATA_DIRECTORY } from './paths.js';

export function hasSavedData() {
  return existsSync(path.join(DATA_DIRECTORY, 'firebase-export-metadata.json'));
}

export function discardSavedData() {
  return rm(DATA_DIRECTORY, { recursive: true, force: true });
}
