import { LIMITS } from './limits.js';

/** Refusals that the app gives from its own data and the server gives with authority. */
export const MESSAGES = {
  noAccess: 'You no longer have access to this team.',
  teamLimit: `You can be on up to ${LIMITS.teamsPerCoach} teams.`,
  playerNotFound: 'No player found',
  playerOnRoster: 'Already on roster',
  cancelAfterResults: 'This assignment already has results, so it can’t be cancelled.',
};
