import { auth, db } from '../../emulators/admin.js';
import { getPlayerLogin } from '../../testLogins.js';

export async function createCoachAccount({ id, email, password, displayName }) {
  await auth.createUser({ uid: id, email, password, displayName, emailVerified: true });
  await db.doc(`coaches/${id}`).set({ email, displayName, createdAt: new Date() });
}

export async function createPlayerAccount({ id, playerCode, displayName }) {
  await auth.createUser({ uid: id, ...getPlayerLogin(playerCode), displayName });
  await db.doc(`players/${id}`).set({ playerCode, displayName });
}
