import { httpsCallable } from 'firebase/functions';
import { UserFacingError } from '../errors.js';

const CALL_TIMEOUT_MS = 30_000;

/** Calls a Cloud Function. Throws UserFacingError if it refuses; any other error is retryable. */
export async function callFunction(functions, name, data) {
  const callable = httpsCallable(functions, `arcbook-${name}`, { timeout: CALL_TIMEOUT_MS });
  try {
    return (await callable(data)).data;
  } catch (error) {
    throw error.details?.refusal ? new UserFacingError(error.details.refusal) : error;
  }
}
