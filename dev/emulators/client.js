import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { AUTH_URL, EMULATOR_HOST, EMULATOR_PORTS, FIREBASE_OPTIONS } from './settings.js';

/**
 * Connects a new signed-out client, subject to the security rules like any device.
 * An open connection keeps the process alive until `dispose` resolves.
 */
export function connectClient() {
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  const auth = getAuth(app);
  const db = getFirestore(app);
  const functions = getFunctions(app);

  connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true });
  connectFirestoreEmulator(db, EMULATOR_HOST, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(functions, EMULATOR_HOST, EMULATOR_PORTS.functions);

  return { auth, db, functions, dispose: () => deleteApp(app) };
}
