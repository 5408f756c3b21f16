export const TEST_PASSWORD = 'nothing-but-net';

export const HEAD_COACH = {
  id: 'demo-head-coach',
  email: 'coach@arcbook.test',
  password: TEST_PASSWORD,
  displayName: 'Dana Whitfield',
};

export const ASSISTANT_COACH = {
  id: 'demo-assistant-coach',
  email: 'assistant@arcbook.test',
  password: TEST_PASSWORD,
  displayName: 'Luis Ortega',
};

/** Returns the login of a player account, which only the player stand-in uses. */
export function getPlayerLogin(playerCode) {
  return { email: `player-${playerCode.toLowerCase()}@arcbook.test`, password: TEST_PASSWORD };
}
