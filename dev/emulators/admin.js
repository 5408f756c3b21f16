import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_ENVIRONMENT, PROJECT_ID } from './settings.js';

// A test can select another project of the same emulators, in which no trigger fires.
const projectId = process.env.ARCBOOK_ADMIN_PROJECT_ID ?? PROJECT_ID;

// Overwrites inherited values, so this connection cannot reach a real project.
Object.assign(process.env, EMULATOR_ENVIRONMENT, { GCLOUD_PROJECT: projectId });

const app = initializeApp({ projectId }, 'emulator-admin');

export const auth = getAuth(app);
export const db = getFirestore(app);

export async function disconnectAdmin() {
  await db.terminate();
  await deleteApp(app);
}
