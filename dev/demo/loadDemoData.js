import { ASSISTANT_COACH, HEAD_COACH } from '../testLogins.js';
import { createCalendar } from './calendar.js';
import { JUNIOR_VARSITY_PLAYERS, UNROSTERED_PLAYERS, VARSITY_PLAYERS } from './players.js';
import { createCoachAccount, createPlayerAccount } from './season/accounts.js';
import { writeSeason } from './season/writeSeason.js';
import { buildJuniorVarsitySeason, buildVarsitySeason } from './seasons.js';

/** Fills empty emulators. The caller disables background triggers for the duration. */
export async function loadDemoData() {
  const calendar = createCalendar(Date.now());
  const players = [...VARSITY_PLAYERS, ...JUNIOR_VARSITY_PLAYERS, ...UNROSTERED_PLAYERS];
  await Promise.all([
    ...[HEAD_COACH, ASSISTANT_COACH].map(createCoachAccount),
    ...players.map(createPlayerAccount),
    writeSeason(buildVarsitySeason(calendar)),
    writeSeason(buildJuniorVarsitySeason(calendar)),
  ]);
}
