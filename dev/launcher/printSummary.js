import { VARSITY_PLAYERS } from '../demo/players.js';
import { ASSISTANT_COACH, HEAD_COACH } from '../testLogins.js';
import { listLanAddresses } from './lan.js';
import { EXPO_PORT } from './startExpo.js';

export function printSummary({ isLan }) {
  const lanAddresses = isLan ? listLanAddresses() : [];
  const rows = [
    ['Browser', `http://localhost:${EXPO_PORT}`],
    ...lanAddresses.map((address) => ['Expo Go', `exp://${address}:${EXPO_PORT}`]),
    ['Head coach', `${HEAD_COACH.email} / ${HEAD_COACH.password}`],
    ['Assistant', `${ASSISTANT_COACH.email} / ${ASSISTANT_COACH.password}`],
    ['Player app', `npm run player -- finish ${VARSITY_PLAYERS[0].playerCode} 14/20`],
  ];

  console.log('\nArcbook is running.\n');
  for (const [label, value] of rows) console.log(`  ${label.padEnd(12)}${value}`);
  if (isLan) console.log('\nAnyone on this network can read and change the emulator data.');
  console.log('\nEmailed links appear here. Ctrl-C saves the data and stops everything.\n');
}
