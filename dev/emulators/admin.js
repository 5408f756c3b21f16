import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_ENVIRONMENT, PROJECT_ID } from './settings.js';

// Overwrites inherited values, so this connection cannot reach a real project.
Object.assign(process.env, EMULATOR_ENVIRONMENT);

const app = initializeApp({ projectId: PROJECT_ID }, 'emulator-admin');

export const auth = getAuth(app);
export const db = getFirestore(app);

export async function disconnectAdmin() {
  await db.terminate();
  await deleteApp(app);
}
