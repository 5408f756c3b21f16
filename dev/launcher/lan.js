import { writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { EMULATOR_PORTS, SUITE_CONFIG } from '../emulators/settings.js';
import { ROOT_DIRECTORY } from './paths.js';

const LAN_CONFIG_FILE = 'firebase.lan.json';

/** Writes a config that binds the app's emulators to every interface, and returns its file name. */
export async function writeLanConfig() {
  const config = structuredClone(SUITE_CONFIG);
  for (const name of Object.keys(EMULATOR_PORTS)) config.emulators[name].host = '0.0.0.0';
  await writeFile(path.join(ROOT_DIRECTORY, LAN_CONFIG_FILE), JSON.stringify(config, null, 2));
  return LAN_CONFIG_FILE;
}

export function listLanAddresses() {
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}
