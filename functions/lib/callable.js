import { HttpsError, onCall } from 'firebase-functions/https';

/**
 * Returns the error for a request that must not be retried. `message` is shown to the coach.
 * `details.refusal` tells it apart from infrastructure errors that share the same status code.
 */
export function createRefusal(code, message) {
  return new HttpsError(code, message, { refusal: message });
}

export function parseRequest(schema, data) {
  const result = schema.safeParse(data);
  if (!result.success) throw createRefusal('invalid-argument', result.error.issues[0].message);
  return result.data;
}

/** Wraps `handler(db, caller, data)`, where caller is {id, email, isEmailVerified}. */
export function defineCallable(db, handler) {
  return onCall(({ auth, data }) => {
    if (!auth?.token.email) throw new HttpsError('unauthenticated', 'Sign in to continue.');
    const caller = {
      id: auth.uid,
      email: auth.token.email.toLowerCase(),
      isEmailVerified: auth.token.email_verified === true,
    };
    return handler(db, caller, data);
  });
}
