import { auth } from '../emulators/admin.js';
import { ASSISTANT_COACH, HEAD_COACH } from '../testLogins.js';

function createAccount({ id, email, password, displayName }) {
  return auth.createUser({ uid: id, email, password, displayName, emailVerified: true });
}

/** Fills empty emulators. The caller disables background triggers for the duration. */
export async function loadDemoData() {
  await Promise.all([HEAD_COACH, ASSISTANT_COACH].map(createAccount));
}
