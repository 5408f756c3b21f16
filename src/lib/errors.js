/** An error whose message is written for the coach. Repeating the action does not help. */
export class UserFacingError extends Error {}

export const NO_CONNECTION_MESSAGE = 'No connection. Check your network and try again.';

export function getErrorMessage(error) {
  if (error instanceof UserFacingError) return error.message;
  return 'That didn’t go through. Check your connection and try again.';
}
