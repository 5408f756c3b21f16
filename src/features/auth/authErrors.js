import { NO_CONNECTION_MESSAGE, UserFacingError } from '../../lib/errors.js';

const WRONG_CREDENTIALS_MESSAGE = 'Wrong email or password.';
const EXPIRED_LINK_MESSAGE = 'This link has expired or was already used. Ask for a new one.';

const MESSAGES_BY_CODE = {
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/expired-action-code': EXPIRED_LINK_MESSAGE,
  'auth/invalid-action-code': EXPIRED_LINK_MESSAGE,
  'auth/invalid-email': 'That isn’t the right email address. Check it and try again.',
  'auth/email-already-in-use': 'That email already has an account. Sign in instead.',
  'auth/weak-password': 'Choose a stronger password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/user-disabled': 'This account has been turned off.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes and try again.',
  'auth/quota-exceeded': 'We can’t send more emails right now. Try again later.',
  'auth/network-request-failed': NO_CONNECTION_MESSAGE,
};

export function rethrowAuthError(cause) {
  const message = MESSAGES_BY_CODE[cause.code] ?? `That didn’t work (${cause.code}). Try again.`;
  throw new UserFacingError(message, { cause });
}
